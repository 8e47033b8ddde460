import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ChoiceRow } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { listCandidates, type DocType, type DraftRow } from '@/domain/scan';
import { filterByQuery, sortByName } from '@/domain/search';
import { useText } from '@/i18n/LocaleProvider';
import { useRecords } from '@/stores/useRecords';

interface MatchSheetProps {
  docType: DocType;
  row: DraftRow;
  /** Null to create a new record. */
  onChoose: (recordId: string | null) => void;
  onClose: () => void;
}

export function MatchSheet({ docType, row, onChoose, onClose }: MatchSheetProps) {
  const t = useText('scan');
  const tCommon = useText('common');
  const records = useRecords();
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () => sortByName(listCandidates(records, docType), (candidate) => candidate.name),
    [records, docType],
  );
  return (
    <Sheet hasList title={t('match.title')} subtitle={row.name} onClose={onClose}>
      <View className="gap-2 px-4 pt-1">
        <SearchField value={query} onChangeText={setQuery} />
        <Button
          variant="dashed"
          icon="plus"
          label={t(docType === 'invoice' ? 'match.newMaterial' : 'match.newItem')}
          onPress={() => onChoose(null)}
        />
      </View>
      <List
        data={filterByQuery(candidates, query, (candidate) => candidate.name)}
        keyExtractor={(candidate) => candidate.id}
        ListEmptyComponent={
          query === '' ? null : (
            <Text color="secondary" align="center" className="py-6">
              {tCommon('noMatches', { query })}
            </Text>
          )
        }
        renderItem={({ item }) => (
          <ChoiceRow
            title={item.name}
            isSelected={row.action === 'update' && item.id === row.recordId}
            onPress={() => onChoose(item.id)}
            className="px-0"
          />
        )}
      />
    </Sheet>
  );
}
