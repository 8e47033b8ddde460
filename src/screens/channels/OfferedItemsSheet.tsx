import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ChoiceRow } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { Item } from '@/domain/records';
import { filterByQuery } from '@/domain/search';
import { useText } from '@/i18n/LocaleProvider';

interface OfferedItemsSheetProps {
  items: readonly Item[];
  subtitle: string;
  excludedItemIds: readonly string[];
  onChange: (excludedItemIds: string[]) => void;
  onClose: () => void;
}

export function OfferedItemsSheet({
  items,
  subtitle,
  excludedItemIds,
  onChange,
  onClose,
}: OfferedItemsSheetProps) {
  const t = useText('channels');
  const tCommon = useText('common');
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByQuery(items, query, (item) => item.name), [items, query]);
  const excludedIds = new Set(excludedItemIds);

  function setOffered(changedItems: readonly Item[], isOffered: boolean) {
    const nextIds = new Set(excludedItemIds);
    for (const { id } of changedItems) {
      if (isOffered) nextIds.delete(id);
      else nextIds.add(id);
    }
    onChange([...nextIds]);
  }

  return (
    <Sheet
      hasList
      title={t('setup.items')}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button label={tCommon('done')} onPress={onClose} />}
    >
      <View className="px-4 pt-2">
        <SearchField value={query} onChangeText={setQuery} />
        <View className="flex-row justify-between">
          <Button variant="plain" label={t('setup.selectAll')} onPress={() => setOffered(matches, true)} />
          <Button variant="plain" label={t('setup.selectNone')} onPress={() => setOffered(matches, false)} />
        </View>
      </View>
      <List
        data={matches}
        keyExtractor={(item) => item.id}
        ListEmptyComponent={<EmptyState icon="magnify" title={tCommon('noMatches', { query })} />}
        renderItem={({ item }) => (
          <ChoiceRow
            role="checkbox"
            className="min-h-12 px-0 py-2"
            title={item.name}
            isSelected={!excludedIds.has(item.id)}
            onPress={() => setOffered([item], excludedIds.has(item.id))}
          />
        )}
      />
    </Sheet>
  );
}
