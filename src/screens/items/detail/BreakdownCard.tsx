import { Pressable, View } from 'react-native';

import { MoneyLine } from '@/components/business/MoneyLine';
import { MoneyText } from '@/components/business/MoneyText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TINT_CLASSES } from '@/components/ui/tones';
import { calculatePriceBreakdown, calculateProfitAfterFixedCosts, type Cell } from '@/domain/costing';
import { getSign, isZero } from '@/domain/decimal';
import { getMoneySign } from '@/domain/money';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useCosting } from '@/stores/useCosting';
import { SERIES_COLORS } from '@/theme/tokens';

const PART_COLORS = {
  vat: SERIES_COLORS.grey,
  commission: SERIES_COLORS.violet,
  materialCost: SERIES_COLORS.amber,
  jobCommission: SERIES_COLORS.pink,
  packagingCost: SERIES_COLORS.blue,
  fixedFee: SERIES_COLORS.blue,
};
const PARTS = Object.keys(PART_COLORS) as (keyof typeof PART_COLORS)[];
// Flex factors that add up to less than 1 would leave part of the bar empty.
const FLEX_SCALE = 1000;

export function BreakdownCard({ cell, onEditPrice }: { cell: Cell; onEditPrice: () => void }) {
  const t = useText('items');
  const tCommon = useText('common');
  const format = useFormat();
  const { business } = useCosting().records;
  const breakdown = calculatePriceBreakdown(cell.formula, cell.price);
  const { unitProfit, roundingDifference, isLoss } = breakdown;
  const isHealthy = !isLoss && !cell.isIncomplete;

  const labels = {
    vat: t('breakdown.vat', { percent: format.percent(business.vatRate) }),
    commission: t('breakdown.commission', { percent: format.percent(cell.channel.commissionPct) }),
    materialCost: tCommon('terms.materials'),
    jobCommission: t('editor.jobCommission'),
    packagingCost: t('breakdown.packaging'),
    fixedFee: t('breakdown.fee'),
  };
  const parts = PARTS.filter((part) => part === 'materialCost' || getSign(breakdown[part]) !== 0).map(
    (part) => ({
      label: labels[part],
      amount: breakdown[part],
      markerColor: PART_COLORS[part],
    }),
  );
  const keepKey = cell.isIncomplete ? 'breakdown.keepAtMost' : 'breakdown.keep';
  const profitPart = {
    label: t(isLoss ? 'breakdown.lose' : keepKey),
    amount: unitProfit,
    markerColor: isHealthy ? SERIES_COLORS.green : SERIES_COLORS.red,
  };

  return (
    <Card className="gap-2.5 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading" className="shrink">
          {t('breakdown.title')}
        </Text>
        <Pressable
          role="button"
          accessibilityLabel={t('breakdown.editPrice', { price: format.spokenMoney(cell.price) })}
          onPress={onEditPrice}
          className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
        >
          <MoneyText amount={cell.price} variant="heading" color="primary" />
          <Icon name="pencil-outline" size={18} color="primary" />
        </Pressable>
      </View>
      <View aria-hidden className="mb-1 h-4 flex-row gap-0.5 overflow-hidden rounded-full">
        {[...parts, profitPart]
          .filter(({ amount }) => getSign(amount) > 0)
          .map(({ label, amount, markerColor }) => (
            <View
              key={label}
              style={{ flex: amount.toNumber() * FLEX_SCALE, backgroundColor: markerColor }}
            />
          ))}
      </View>
      {parts.map((part) => (
        <MoneyLine key={part.label} {...part} />
      ))}
      {!isZero(roundingDifference) && (
        <MoneyLine
          label={tCommon('rounding')}
          amount={roundingDifference}
          markerColor="transparent"
          color="secondary"
        />
      )}
      <MoneyLine {...profitPart} isTotal color={isHealthy ? 'text' : 'loss'} />
      <AfterFixedCosts cell={cell} />
    </Card>
  );
}

function AfterFixedCosts({ cell }: { cell: Cell }) {
  const t = useText('items');
  const format = useFormat();
  const projection = useCosting().getProjection();
  const profit = calculateProfitAfterFixedCosts(cell, projection);
  if (!profit || isZero(projection.monthlyFixedCost)) {
    return (
      <Text variant="footnote" color="secondary">
        {t('breakdown.afterFixedUnknown')}
      </Text>
    );
  }
  const completeTone = getMoneySign(profit, format.currency) < 0 ? 'warning' : 'profit';
  const tone = cell.isIncomplete ? 'loss' : completeTone;
  return (
    <View className={`rounded-control px-3 py-2.5 ${TINT_CLASSES[tone]}`}>
      <MoneyLine
        label={t(cell.isIncomplete ? 'breakdown.afterFixedAtMost' : 'breakdown.afterFixed')}
        amount={profit}
        isSigned
        color={tone}
      />
    </View>
  );
}
