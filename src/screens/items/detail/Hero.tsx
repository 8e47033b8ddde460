import { HeadlineFigure } from '@/components/business/HeadlineFigure';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getProfitFormula, type Cell, type ItemCost } from '@/domain/costing';
import { calculateUnitCosts } from '@/domain/costing/profitFormula';
import { ZERO } from '@/domain/decimal';
import { getCellId, type Channel } from '@/domain/records';
import { toDisplayCost } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useCosting } from '@/stores/useCosting';

export function ProfitHero({ cell }: { cell: Cell }) {
  const t = useText('items');
  const format = useFormat();
  const { unitProfit, marginPct, isLoss, isIncomplete } = cell;
  const { yieldUnit } = cell.item;
  const tone = isLoss || isIncomplete ? 'loss' : 'profit';
  const keepKey = isIncomplete ? 'detail.keepAtMost' : 'detail.keep';
  return (
    <HeadlineFigure
      label={t(isLoss ? 'detail.lose' : keepKey)}
      testID="unit-profit"
      amount={unitProfit}
      suffix={yieldUnit === 'piece' ? undefined : `${format.currencyLabel} ${t(`perUnit.${yieldUnit}`)}`}
      color={tone}
    >
      {isIncomplete && <IncompleteBadge />}
      {!isIncomplete && marginPct && (
        <Badge
          tone={tone}
          className="self-center"
          label={t('detail.margin', { percent: format.percent(marginPct) })}
        />
      )}
    </HeadlineFigure>
  );
}

interface CostHeroProps {
  cost: ItemCost;
  /** Undefined for an item that is not for sale. */
  channel: Channel | undefined;
  onSetPrice: () => void;
}

/** Leads with the cost where there is no profit to show. */
export function CostHero({ cost, channel, onSetPrice }: CostHeroProps) {
  const t = useText('items');
  const format = useFormat();
  const costing = useCosting();
  const { item, isIncomplete } = cost;
  const unitCost = channel
    ? calculateUnitCosts(getProfitFormula(costing, item, cost, channel))
    : cost.unitCost;
  // An item for sale is priced per yield unit, so its cost is not scaled to a kg or a litre.
  const { amount, unit } = channel
    ? { amount: unitCost, unit: item.yieldUnit }
    : toDisplayCost(unitCost, item.yieldUnit);
  const hasFees = channel !== undefined && !(ZERO.eq(channel.packagingCost) && ZERO.eq(channel.fixedFee));
  const label = t(item.kind === 'service' ? 'costPer.job' : `costPer.${unit}`);
  const isOffered = channel && costing.records.channelPrices.get(getCellId(item.id, channel.id))?.isOffered;

  return (
    <HeadlineFigure
      label={hasFees ? t('detail.costWithFees', { label }) : label}
      testID="unit-cost"
      amount={amount}
      color={isIncomplete ? 'loss' : 'text'}
      suffix={isIncomplete ? t('editor.soFar', { currency: format.currencyLabel }) : undefined}
    >
      {isIncomplete && <IncompleteBadge />}
      {!ZERO.eq(item.commissionPerJob) && (
        <Text variant="caption" color="secondary" align="center">
          {t('detail.withCommission', { amount: format.money(item.commissionPerJob) })}
        </Text>
      )}
      {!ZERO.eq(item.jobCommissionPct) && (
        <Text variant="caption" color="secondary" align="center">
          {t('editor.plusCommission', { percent: format.percent(item.jobCommissionPct) })}
        </Text>
      )}
      {channel && (
        <>
          <Text color="secondary" align="center" className="py-2">
            {isOffered === false ? t('detail.notOffered', { name: channel.name }) : t('detail.noPrice')}
          </Text>
          <Button variant="tinted" icon="tag-outline" label={t('detail.setPrice')} onPress={onSetPrice} />
        </>
      )}
    </HeadlineFigure>
  );
}

function IncompleteBadge() {
  const tShell = useText('shell');
  return (
    <Badge tone="loss" icon="alert-outline" className="self-center" label={tShell('home.incompleteCount')} />
  );
}
