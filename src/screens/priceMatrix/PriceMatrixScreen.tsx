import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Pager, PageSwipeArea, usePage } from '@/components/ui/Pager';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { findHighestPrice } from '@/domain/costing';
import { filterByQuery } from '@/domain/search';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { NoItemsState } from '@/screens/channels/NoItemsState';
import { useSellableItems } from '@/screens/channels/useSellableItems';
import { useCosting } from '@/stores/useCosting';
import { PAGE_MARGIN } from '@/theme/tokens';

import { LossSummaryRow } from './LossSummaryRow';
import { MATRIX_METRICS, type MatrixMetric } from './MatrixCell';
import { countVisibleColumns, MatrixHeader, MatrixRow } from './MatrixRow';
import { PriceSheet } from './PriceSheet';

const LIST_CONTENT_STYLE = { paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN };

/**
 * The header sits outside the list and channels turn by the page, so item names and channel names are always
 * in view, in either direction, and only the visible cells are rendered.
 */
export function PriceMatrixScreen({ navigation }: ScreenProps<'PriceMatrix'>) {
  const t = useText('channels');
  const tCommon = useText('common');
  const costing = useCosting();
  const items = useSellableItems();
  const [metric, setMetric] = useState<MatrixMetric>('profit');
  const [query, setQuery] = useState<string | null>(null);
  const [editedCell, setEditedCell] = useState<{ itemId: string; channelId: string } | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const format = useFormat();
  const priceLength = useMemo(() => format.money(findHighestPrice(costing)).length, [format, costing]);
  const page = usePage(costing.channels.length, countVisibleColumns(width, fontScale, priceLength));
  const channels = costing.channels.slice(page.startIndex, page.endIndex);
  const matches = useMemo(() => filterByQuery(items, query ?? '', (item) => item.name), [items, query]);
  const editCell = useCallback(
    (itemId: string, channelId: string) => setEditedCell({ itemId, channelId }),
    [],
  );

  if (items.length === 0) {
    return (
      <Screen header={<Header title={t('matrix.title')} />}>
        <NoItemsState icon="table" message={t('matrix.empty')} />
      </Screen>
    );
  }

  const searchButton = (
    <IconButton
      icon={query === null ? 'magnify' : 'close'}
      accessibilityLabel={tCommon(query === null ? 'search' : 'close')}
      onPress={() => setQuery(query === null ? '' : null)}
    />
  );

  return (
    <Screen hasList header={<Header title={t('matrix.title')} actions={searchButton} />}>
      <View className="gap-3 px-4 pb-3 pt-1">
        {query !== null && <SearchField value={query} onChangeText={setQuery} autoFocus />}
        <SegmentedControl
          accessibilityLabel={t('matrix.metric')}
          options={MATRIX_METRICS.map((value) => ({ value, label: t(`matrix.metrics.${value}`) }))}
          value={metric}
          onChange={setMetric}
        />
        {metric === 'afterFixed' && costing.getProjection().fixedCostRate === null && (
          <Banner
            message={t('matrix.needsSales')}
            action={{ label: t('matrix.enterSales'), onPress: () => navigation.navigate('ExpectedSales') }}
          />
        )}
      </View>
      <PageSwipeArea page={page} className="flex-1">
        <View className="mx-4 rounded-t-card border-b border-border bg-card">
          <Pager
            page={page}
            label={t('matrix.page', {
              first: page.startIndex + 1,
              last: page.endIndex,
              total: costing.channels.length,
            })}
            previousLabel={t('matrix.previousPage')}
            nextLabel={t('matrix.nextPage')}
          />
          <MatrixHeader channels={channels} />
        </View>
        <List
          data={matches}
          keyExtractor={(item) => item.id}
          contentContainerStyle={LIST_CONTENT_STYLE}
          ListEmptyComponent={<EmptyState icon="magnify" title={tCommon('noMatches', { query })} />}
          ListFooterComponent={<LossSummaryRow />}
          renderItem={({ item, index }) => (
            <MatrixRow
              item={item}
              costing={costing}
              channels={channels}
              metric={metric}
              isLast={index === matches.length - 1}
              onCellPress={editCell}
            />
          )}
        />
      </PageSwipeArea>
      {editedCell && <PriceSheet {...editedCell} onClose={() => setEditedCell(null)} />}
    </Screen>
  );
}
