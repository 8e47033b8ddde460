import { useState } from 'react';

import { useCostIssues } from '@/components/business/useCostIssues';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isSoldAtBasePriceOnly, getProfitFormula, type Cell, type ItemSummary } from '@/domain/costing';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PriceSheet } from '@/screens/priceMatrix/PriceSheet';
import { useCosting } from '@/stores/useCosting';

import { ItemActionsSheet } from '../ItemActionsSheet';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { useItemActions } from '../useItemActions';
import { UsersGroup } from '../UsersGroup';
import { BreakdownCard } from './BreakdownCard';
import { CostTreeCard } from './CostTreeCard';
import { FindPriceCard } from './FindPriceCard';
import { CostHero, ProfitHero } from './Hero';

const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_NAME_LENGTH = 12;

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const costing = useCosting();
  const { itemId, channelId } = route.params;
  const summary = costing.getItemSummary(itemId);
  if (!summary) return <MissingRecordScreen title={costing.records.deletedItems.get(itemId)?.name ?? ''} />;
  return <ItemDetail summary={summary} channelId={channelId} />;
}

function ItemDetail({ summary, channelId }: { summary: ItemSummary; channelId: string | undefined }) {
  const t = useText('items');
  const tCommon = useText('common');
  const navigation = useAppNavigation();
  const costing = useCosting();
  const { toggleArchived } = useItemActions();
  const [openSheet, setOpenSheet] = useState<'actions' | 'price' | null>(null);
  const { item, cost, cells } = summary;
  const { channels } = costing;

  const isForSale = !item.archived && (item.kind !== 'recipe' || cells.length > 0);
  const selectedChannel = channels.find(({ id }) => id === channelId) ?? cells[0]?.channel ?? channels[0];
  const channel = isForSale ? selectedChannel : undefined;
  const cell = channel ? summary.findCell(channel.id) : null;
  const formula = channel && (cell?.formula ?? getProfitFormula(costing, item, cost, channel));
  const channelOptions = {
    accessibilityLabel: tCommon('terms.channels'),
    options: channels.map(({ id, name }) => ({ value: id, label: name })),
    value: channel?.id ?? null,
    onChange: (id: string) => navigation.setParams({ channelId: id }),
  };
  const fitsSegments =
    channels.length <= MAX_SEGMENT_COUNT &&
    channels.every(({ name }) => name.length <= MAX_SEGMENT_NAME_LENGTH);

  function editPrice() {
    if (!isSoldAtBasePriceOnly(costing.records, item.id)) setOpenSheet('price');
    else navigation.push('ItemEditor', { itemId: item.id, focus: 'price' });
  }

  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={tCommon('edit')}
        onPress={() => navigation.push('ItemEditor', { itemId: item.id })}
      />
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={t('actions.more')}
        onPress={() => setOpenSheet('actions')}
      />
    </>
  );

  return (
    <Screen header={<Header title={item.name} actions={actions} />}>
      {item.archived && (
        <Banner
          tone="warning"
          icon="archive-outline"
          message={t('detail.archived')}
          action={{ label: t('actions.restore'), onPress: () => toggleArchived(item) }}
        />
      )}
      {channel &&
        channels.length > 1 &&
        (fitsSegments ? <SegmentedControl {...channelOptions} /> : <Chips {...channelOptions} />)}
      {cell ? <ProfitHero cell={cell} /> : <CostHero cost={cost} channel={channel} onSetPrice={editPrice} />}
      <IssueGroup summary={summary} />
      {cell && <BreakdownCard cell={cell} onEditPrice={editPrice} />}
      {/* A price step is far too coarse for the price of one gram or millilitre. */}
      {channel && formula && !cost.isIncomplete && item.yieldUnit === 'piece' && (
        <FindPriceCard key={channel.id} item={item} channel={channel} formula={formula} cell={cell} />
      )}
      <CostTreeCard cost={cost} usageFactor={formula?.terms.usageFactor} />
      {cell && <PlanningLinks cell={cell} />}
      <UsersGroup refType="item" refId={item.id} />
      {openSheet === 'actions' && (
        <ItemActionsSheet item={item} onClose={() => setOpenSheet(null)} onBeforeDelete={navigation.goBack} />
      )}
      {openSheet === 'price' && channel && (
        <PriceSheet itemId={item.id} channelId={channel.id} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}

function IssueGroup({ summary: { item, cost } }: { summary: ItemSummary }) {
  const t = useText('items');
  const { items } = useCosting().records;
  const { describeIssue, openIssueFix } = useCostIssues();
  if (!cost.isIncomplete) return null;
  return (
    <RowGroup>
      {cost.issues.map((issue) => (
        <Row
          key={issue.row?.id ?? issue.itemId}
          icon="alert-outline"
          tone="loss"
          title={describeIssue(issue)}
          titleColor="loss"
          subtitle={
            issue.itemId === item.id
              ? t('detail.fix')
              : t('detail.fixIn', { name: items.get(issue.itemId)?.name ?? '' })
          }
          hasChevron
          onPress={() => openIssueFix(issue)}
        />
      ))}
    </RowGroup>
  );
}

function PlanningLinks({ cell }: { cell: Cell }) {
  const t = useText('items');
  const tShell = useText('shell');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { basisMonth } = useCosting();
  const units = format.number(cell.expectedUnits, 1);
  const month = basisMonth ? format.month(basisMonth.monthId) : '';
  return (
    <RowGroup>
      <Row
        icon="counter"
        title={tShell('home.links.expectedSales')}
        subtitle={t(`detail.units.${cell.unitsSource}`, { units, month })}
        hasChevron
        onPress={() => navigation.navigate('ExpectedSales')}
      />
      <Row
        icon="scale-balance"
        title={tShell('home.links.breakEven')}
        subtitle={t('detail.breakEvenHint')}
        hasChevron
        onPress={() => navigation.navigate('BreakEven', { itemId: cell.item.id })}
      />
    </RowGroup>
  );
}
