import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { IncludesVatSwitch } from '@/components/business/IncludesVatSwitch';
import { MoneyLine } from '@/components/business/MoneyLine';
import { MIN_SEARCHABLE_ROW_COUNT } from '@/components/forms/AmountGridRow';
import { Card, Divider, RowGroupSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isZero, toBig } from '@/domain/decimal';
import { getMonthData, listPurchaseEntries, sumPurchaseAmounts } from '@/domain/months';
import { filterByQuery } from '@/domain/search';
import { useText } from '@/i18n/LocaleProvider';
import { useRecords } from '@/stores/useRecords';

import { MaterialPurchaseRow, PurchaseTotalField } from './PurchaseRow';
import { StepIntro } from './StepParts';
import { usePurchaseAmounts } from './usePurchaseAmounts';

const MODES = ['total', 'materials'] as const;

export function PurchasesStep({ monthId }: { monthId: string }) {
  const t = useText('months');
  const tCommon = useText('common');
  const records = useRecords();
  const amounts = usePurchaseAmounts();
  const entries = useMemo(() => listPurchaseEntries(records, monthId), [records, monthId]);
  const materialRows = entries.flatMap((entry) =>
    entry.material ? [{ entry, material: entry.material }] : [],
  );
  const hasItemizedLines = materialRows.some(({ entry }) => entry.line !== null);
  const [mode, setMode] = useState<(typeof MODES)[number]>(hasItemizedLines ? 'materials' : 'total');
  const [query, setQuery] = useState('');
  const isItemizing = mode === 'materials';
  const matches = isItemizing ? filterByQuery(materialRows, query, ({ material }) => material.name) : [];
  // An amount entered in the other mode stays in view, since it counts too.
  const totalEntries = entries.filter(({ material, line }) => !material && (!isItemizing || line));
  const isTotalAdditional = isItemizing || hasItemizedLines;
  const isRegistered = !isZero(toBig(records.business.vatRate));

  const header = (
    <View className="gap-3 pb-3">
      <StepIntro title={t('purchases.title')} message={t('purchases.message')} />
      {materialRows.length > 0 && (
        <SegmentedControl
          accessibilityLabel={t('purchases.title')}
          options={MODES.map((value) => ({ value, label: t(`purchases.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      <Card>
        <IncludesVatSwitch
          value={amounts.includesVat}
          onChange={(value) => void amounts.changeIncludesVat(value)}
        />
        {totalEntries.map((entry) => (
          <PurchaseTotalField
            key={entry.key}
            entry={entry}
            amounts={amounts}
            label={t(isTotalAdditional ? 'purchases.other' : 'purchases.oneTotal')}
            hint={isTotalAdditional ? t('purchases.otherHint') : undefined}
          />
        ))}
        {(isRegistered || totalEntries.length > 0) && <Divider />}
        <MoneyLine
          label={t(isRegistered ? 'purchases.totalWithoutVat' : 'total')}
          amount={sumPurchaseAmounts(getMonthData(records, monthId).purchaseLines.values())}
          isTotal
        />
      </Card>
      {isItemizing && materialRows.length >= MIN_SEARCHABLE_ROW_COUNT && (
        <SearchField value={query} onChangeText={setQuery} />
      )}
    </View>
  );

  return (
    <List
      data={matches}
      keyExtractor={({ entry }) => entry.key}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isItemizing ? <EmptyState icon="magnify" title={tCommon('noMatches', { query })} /> : null
      }
      renderItem={({ item: row, index }) => (
        <RowGroupSlice isFirst={index === 0} isLast={index === matches.length - 1}>
          <MaterialPurchaseRow key={row.entry.key} {...row} amounts={amounts} />
        </RowGroupSlice>
      )}
    />
  );
}
