import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/business/GroupedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ChoiceRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SwipeRow } from '@/components/ui/SwipeRow';
import {
  getItemGroup,
  sortItemSummaries,
  type ItemGroup,
  type ItemSortKey,
  type ItemSummary,
} from '@/domain/costing';
import { filterByQuery } from '@/domain/search';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useCosting } from '@/stores/useCosting';

import { ItemActionsSheet } from '../ItemActionsSheet';
import { useItemActions } from '../useItemActions';
import { ItemRow } from './ItemRow';

const GROUPS: ItemGroup[] = ['needsAttention', 'earning', 'unpriced', 'recipes', 'archived'];
const SORT_KEYS: ItemSortKey[] = ['profit', 'monthlyProfit', 'units', 'cost', 'name'];

const getItemId = (summary: ItemSummary) => summary.item.id;

interface ItemsSectionProps {
  query: string;
  sortKey: ItemSortKey;
  onSortKeyChange: (sortKey: ItemSortKey) => void;
}

export function ItemsSection({ query, sortKey, onSortKeyChange }: ItemsSectionProps) {
  const t = useText('items');
  const tCommon = useText('common');
  const { currencyLabel: currency } = useFormat();
  const costing = useCosting();
  const { addItem } = useItemActions();
  const deferredQuery = useDeferredValue(query);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const menuItem = menuItemId === null ? undefined : costing.records.items.get(menuItemId);

  const summaries = useMemo(
    () => sortItemSummaries(costing.listItemSummaries(), sortKey),
    [costing, sortKey],
  );
  const groups = useMemo(() => {
    const matches = filterByQuery(summaries, deferredQuery, (summary) => summary.item.name);
    return GROUPS.map((group) => ({
      title: t(`groups.${group}`),
      detail: t(group === 'needsAttention' || group === 'earning' ? 'list.profitColumn' : 'list.costColumn', {
        currency,
      }),
      values: matches.filter((summary) => getItemGroup(summary) === group),
    }));
  }, [summaries, deferredQuery, t, currency]);

  const renderRow = useCallback(
    (summary: ItemSummary) => <SwipeableItemRow summary={summary} onOpenMenu={setMenuItemId} />,
    [],
  );

  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="tag-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.add'), onPress: addItem }}
      />
    );
  }

  return (
    <>
      <GroupedList
        groups={groups}
        getKey={getItemId}
        renderRow={renderRow}
        header={
          <View className="-mx-2 -mt-2 flex-row justify-between">
            <Button
              variant="plain"
              icon="sort"
              className="shrink"
              label={t(`sort.${sortKey}`)}
              accessibilityLabel={t('sort.current', { order: t(`sort.${sortKey}`) })}
              onPress={() => setIsSortSheetOpen(true)}
            />
            <Button variant="plain" icon="plus" label={tCommon('add')} onPress={addItem} />
          </View>
        }
        emptyState={<EmptyState icon="magnify" title={tCommon('noMatches', { query: deferredQuery })} />}
        footer={
          <Button variant="dashed" icon="plus" label={t('list.add')} onPress={addItem} className="mt-3" />
        }
      />
      {isSortSheetOpen && (
        <Sheet title={t('sort.title')} onClose={() => setIsSortSheetOpen(false)}>
          <View className="-mx-4">
            {SORT_KEYS.map((key) => (
              <ChoiceRow
                key={key}
                title={t(`sort.${key}`)}
                isSelected={key === sortKey}
                onPress={() => {
                  onSortKeyChange(key);
                  setIsSortSheetOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
      {menuItem && <ItemActionsSheet item={menuItem} onClose={() => setMenuItemId(null)} />}
    </>
  );
}

interface SwipeableItemRowProps {
  summary: ItemSummary;
  onOpenMenu: (itemId: string) => void;
}

const SwipeableItemRow = memo(function SwipeableItemRow({ summary, onOpenMenu }: SwipeableItemRowProps) {
  const t = useText('items');
  const tCommon = useText('common');
  const { duplicateItem, toggleArchived, deleteItem } = useItemActions();
  const { item } = summary;
  return (
    <SwipeRow
      key={item.id}
      actions={[
        {
          label: t('actions.duplicate'),
          icon: 'content-copy',
          tone: 'primary',
          onPress: () => duplicateItem(item),
        },
        {
          label: t(item.archived ? 'actions.restore' : 'actions.archive'),
          icon: item.archived ? 'archive-arrow-up-outline' : 'archive-outline',
          tone: 'warning',
          onPress: () => toggleArchived(item),
        },
        {
          label: tCommon('delete'),
          icon: 'trash-can-outline',
          tone: 'loss',
          onPress: () => void deleteItem(item),
        },
      ]}
    >
      <ItemRow summary={summary} onLongPress={() => onOpenMenu(item.id)} />
    </SwipeRow>
  );
});
