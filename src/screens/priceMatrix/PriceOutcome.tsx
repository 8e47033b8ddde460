import { View } from 'react-native';

import { MoneyText } from '@/components/business/MoneyText';
import { Text } from '@/components/ui/Text';
import { calculateProfitAfterFixedCosts, type PriceBreakdown, type Projection } from '@/domain/costing';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import { MATRIX_METRICS } from './MatrixCell';

interface PriceOutcomeProps {
  /** Null while there is no valid price. */
  breakdown: PriceBreakdown | null;
  projection: Projection;
}

/** The matrix's three figures for a price that is being typed. */
export function PriceOutcome({ breakdown, projection }: PriceOutcomeProps) {
  const t = useText('channels');
  const format = useFormat();
  const profitAfterFixedCosts = breakdown && calculateProfitAfterFixedCosts(breakdown, projection);
  const figures = {
    profit: breakdown && <MoneyText amount={breakdown.unitProfit} isSigned variant="control" />,
    margin: breakdown?.marginPct && (
      <Text variant="control" weight="semibold" color={breakdown.isLoss ? 'loss' : 'text'} numberOfLines={1}>
        {format.percent(breakdown.marginPct)}
      </Text>
    ),
    afterFixed: profitAfterFixedCosts && (
      <MoneyText amount={profitAfterFixedCosts} isSigned variant="control" />
    ),
  };
  return (
    <View className={`flex-row rounded-control p-2 ${breakdown?.isLoss ? 'bg-loss-tint' : 'bg-background'}`}>
      {MATRIX_METRICS.map((metric) => (
        <View key={metric} accessible className="flex-1 items-center">
          <Text variant="compact" color="secondary" numberOfLines={1}>
            {t(`matrix.metrics.${metric}`)}
          </Text>
          {figures[metric] ?? (
            <Text variant="control" color="secondary">
              —
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
