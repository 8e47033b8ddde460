import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { MoneyText } from '@/components/business/MoneyText';
import { MIN_SEARCHABLE_ROW_COUNT } from '@/components/forms/AmountGridRow';
import { EditorHeader } from '@/components/forms/EditorHeader';
import { Banner } from '@/components/ui/Banner';
import { RowGroup, RowGroupSlice, SectionLabel } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { filterByQuery } from '@/domain/search';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useOpenTab } from '@/navigation/useAppNavigation';
import { NoItemsState } from '@/screens/channels/NoItemsState';
import { useSellableItems } from '@/screens/channels/useSellableItems';
import { useCosting } from '@/stores/useCosting';

import { EstimateRow, type EntryMode } from './EstimateRow';
import { SplitSheet } from './SplitSheet';
import { useSplitSettings } from './useSplitSettings';

export function ExpectedSalesScreen() {
  const t = useText('sales');
  const tCommon = useText('common');
  const format = useFormat();
  const openTab = useOpenTab();
  const costing = useCosting();
  const sellableItems = useSellableItems();
  const hasManyChannels = costing.channels.length > 1;
  const modes: EntryMode[] = hasManyChannels ? ['cell', 'month', 'day'] : ['month', 'day'];
  const [mode, setMode] = useState<EntryMode>(hasManyChannels ? 'cell' : 'month');
  const [query, setQuery] = useState('');
  const [isSplitSheetOpen, setIsSplitSheetOpen] = useState(false);
  const { split, saveSplit } = useSplitSettings();
  const matches = useMemo(
    () => filterByQuery(sellableItems, query, (item) => item.name),
    [sellableItems, query],
  );
  const summaries = matches
    .flatMap((item) => costing.getItemSummary(item.id) ?? [])
    .filter((summary) => summary.cells.length > 0);
  const { basisMonthId, projectedNetProfit, hasExpectedSales, incompletePricedItemCount } =
    costing.getProjection();
  const header = <EditorHeader title={t('title')} />;

  if (costing.listCells().length === 0) {
    return (
      <Screen header={header}>
        <NoItemsState icon="counter" message={t('empty')} />
      </Screen>
    );
  }

  const splitText = format.details([
    ...(mode === 'day' ? [t('split.openDaysValue', { days: format.number(split.openDayCount) })] : []),
    ...(hasManyChannels ? costing.channels : []).map(({ id, name }) =>
      t('split.share', { name, share: format.percent(split.shares[id] ?? 0) }),
    ),
  ]);

  const listHeader = (
    <View className="gap-3 pb-2">
      {basisMonthId !== null && (
        <Banner
          icon="calendar-check-outline"
          title={t('basis.title', { month: format.monthName(basisMonthId) })}
          message={t('basis.message')}
          action={{
            label: t('basis.open', { month: format.monthName(basisMonthId) }),
            onPress: () => openTab('Months', { monthId: basisMonthId }),
          }}
        />
      )}
      <SegmentedControl
        accessibilityLabel={t('mode')}
        options={modes.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode !== 'cell' && splitText !== '' && (
        <RowGroup>
          <Row
            icon={hasManyChannels ? 'call-split' : 'calendar-blank-outline'}
            title={t(hasManyChannels ? 'split.title' : 'split.openDays')}
            subtitle={splitText}
            hasChevron
            onPress={() => setIsSplitSheetOpen(true)}
          />
        </RowGroup>
      )}
      {sellableItems.length >= MIN_SEARCHABLE_ROW_COUNT && (
        <SearchField value={query} onChangeText={setQuery} />
      )}
      <SectionLabel title={t(mode === 'day' ? 'perDay' : 'perMonth')} detail={t('autoSave')} />
    </View>
  );

  const footer = hasExpectedSales && (
    <View accessible className="-mb-1 flex-row items-center gap-3">
      <Text variant="control" color="secondary" className="flex-1">
        {t(incompletePricedItemCount > 0 ? 'expectedNetAtMost' : 'expectedNet')}
      </Text>
      <MoneyText
        testID="expected-net"
        variant="control"
        amount={projectedNetProfit}
        isSigned
        color={incompletePricedItemCount > 0 ? 'warning' : undefined}
      />
    </View>
  );

  return (
    <Screen hasList header={header} footer={footer}>
      <List
        data={summaries}
        keyExtractor={(summary) => summary.item.id}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<EmptyState icon="magnify" title={tCommon('noMatches', { query })} />}
        renderItem={({ item: summary, index }) => (
          <RowGroupSlice isFirst={index === 0} isLast={index === summaries.length - 1}>
            {/* The mode is in the key, so a number still being typed is saved in the mode it was typed in. */}
            <EstimateRow key={`${mode}:${summary.item.id}`} summary={summary} mode={mode} split={split} />
          </RowGroupSlice>
        )}
      />
      {isSplitSheetOpen && (
        <SplitSheet split={split} onSave={saveSplit} onClose={() => setIsSplitSheetOpen(false)} />
      )}
    </Screen>
  );
}
