import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { List } from '@/components/ui/List';
import { ChoiceRow } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { filterByQuery, sortByName } from '@/domain/search';
import { useText } from '@/i18n/LocaleProvider';

interface ScopeSheetProps {
  title: string;
  role: 'radio' | 'checkbox';
  options: readonly { id: string; name: string }[];
  /** The label of the first row, which stands for every option. */
  allLabel: string;
  /** Empty when the first row is selected. */
  selectedIds: ReadonlySet<string>;
  /** Receives null for the first row. */
  onSelect: (id: string | null) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Chooses what a calculation covers: all records, or some by name. */
export function ScopeSheet({
  role,
  options,
  allLabel,
  selectedIds,
  onSelect,
  ...sheetProps
}: ScopeSheetProps) {
  const t = useText('common');
  const [query, setQuery] = useState('');
  const sortedOptions = useMemo(() => sortByName(options, (option) => option.name), [options]);
  const allOption = { id: null, name: allLabel };
  const matches = filterByQuery(sortedOptions, query, (option) => option.name);
  return (
    <Sheet hasList {...sheetProps}>
      <View className="px-4 pt-1">
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <List<{ id: string | null; name: string }>
        data={query === '' ? [allOption, ...matches] : matches}
        keyExtractor={(option) => option.id ?? ''}
        renderItem={({ item: { id, name } }) => (
          <ChoiceRow
            role={role}
            title={name}
            titleColor={id === null ? 'primary' : 'text'}
            isSelected={id === null ? selectedIds.size === 0 : selectedIds.has(id)}
            onPress={() => onSelect(id)}
            className="px-0"
          />
        )}
        ListEmptyComponent={
          <Text color="secondary" align="center" className="py-8">
            {t('noMatches', { query })}
          </Text>
        }
      />
    </Sheet>
  );
}
