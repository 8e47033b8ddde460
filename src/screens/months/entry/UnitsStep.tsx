import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useSave } from '@/components/business/useSave';
import { MIN_SEARCHABLE_ROW_COUNT } from '@/components/forms/AmountGridRow';
import { Button } from '@/components/ui/Button';
import { RowGroupSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { groupBy } from '@/domain/collections';
import {
  createCopyUnitsChanges,
  createIncomeResetChanges,
  findPreviousSalesMonthId,
  listSaleEntries,
} from '@/domain/months';
import { filterByQuery } from '@/domain/search';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { NoItemsState } from '@/screens/channels/NoItemsState';
import { useStores } from '@/stores/StoresProvider';
import { useCosting } from '@/stores/useCosting';

import { StepIntro } from './StepParts';
import { UnitsRow } from './UnitsRow';

/** Fills the empty inputs from the latest month with sales, or else from the estimates. */
function CopyUnitsButton({ monthId }: { monthId: string }) {
  const t = useText('months');
  const format = useFormat();
  const save = useSave();
  const { getCosting } = useStores();
  const costing = useCosting();
  const sourceMonthId = findPreviousSalesMonthId(costing.records, monthId);
  const hasUnitsToCopy = useMemo(
    () => createCopyUnitsChanges(costing, monthId, sourceMonthId).length > 0,
    [costing, monthId, sourceMonthId],
  );
  if (!hasUnitsToCopy) return null;

  function copyUnits() {
    void save(
      (records) => [
        ...createCopyUnitsChanges(getCosting(records), monthId, sourceMonthId),
        ...createIncomeResetChanges(records, monthId, [...records.channels.keys()]),
      ],
      { message: t('units.copied'), hasUndo: true },
    );
  }

  const label = sourceMonthId
    ? t('units.copyMonth', { month: format.monthName(sourceMonthId) })
    : t('units.copyEstimates');
  return <Button variant="tinted" icon="content-copy" label={label} onPress={copyUnits} />;
}

export function UnitsStep({ monthId }: { monthId: string }) {
  const t = useText('months');
  const tCommon = useText('common');
  const costing = useCosting();
  const [query, setQuery] = useState('');
  const saleEntries = useMemo(() => listSaleEntries(costing, monthId), [costing, monthId]);
  const rows = Array.from(
    groupBy(saleEntries, (entry) => entry.itemId),
    ([itemId, entries]) => ({ itemId, itemName: entries[0]?.itemName ?? '', entries }),
  );
  const matches = filterByQuery(rows, query, (row) => row.itemName);
  const channelCount = new Set(saleEntries.map((entry) => entry.channelId)).size;

  const header = (
    <View className="gap-3 pb-3">
      <StepIntro title={t('units.title')} message={t('units.message')} />
      <CopyUnitsButton monthId={monthId} />
      {rows.length >= MIN_SEARCHABLE_ROW_COUNT && <SearchField value={query} onChangeText={setQuery} />}
    </View>
  );

  return (
    <List
      data={matches}
      keyExtractor={(row) => row.itemId}
      ListHeaderComponent={header}
      ListEmptyComponent={
        rows.length === 0 ? (
          <NoItemsState icon="counter" message={t('units.empty')} />
        ) : (
          <EmptyState icon="magnify" title={tCommon('noMatches', { query })} />
        )
      }
      renderItem={({ item: row, index }) => (
        <RowGroupSlice isFirst={index === 0} isLast={index === matches.length - 1}>
          <UnitsRow key={row.itemId} monthId={monthId} entries={row.entries} channelCount={channelCount} />
        </RowGroupSlice>
      )}
    />
  );
}
