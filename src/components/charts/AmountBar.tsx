import { View } from 'react-native';

import { MoneyText } from '@/components/business/MoneyText';
import { Text } from '@/components/ui/Text';
import { calculatePercentage, type Decimal, toBig } from '@/domain/decimal';

interface AmountBarProps {
  label: string;
  detail?: string;
  amount: Decimal;
  /** The amount whose magnitude fills the track. */
  maxAmount: Decimal;
  color: string;
}

/** One line of a ranking: a name, its amount, and a bar in proportion to the largest. */
export function AmountBar({ label, detail, amount, maxAmount, color }: AmountBarProps) {
  const widthPct = calculatePercentage(toBig(amount).abs(), toBig(maxAmount).abs())?.toNumber() ?? 0;
  return (
    <View accessible className="gap-1">
      <View className="flex-row items-center gap-3">
        <Text numberOfLines={2} className="flex-1">
          {label}
        </Text>
        <MoneyText amount={amount} className="max-w-[60%]" />
      </View>
      <View className="h-1.5 flex-row overflow-hidden rounded-full bg-track">
        <View
          className="rounded-full"
          style={{ width: `${Math.min(widthPct, 100)}%`, backgroundColor: color }}
        />
      </View>
      {detail !== undefined && (
        <Text variant="footnote" color="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}
