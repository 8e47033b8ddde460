import { View } from 'react-native';

import { Text, type TextColor } from '@/components/ui/Text';
import type { Decimal } from '@/domain/decimal';

import { MoneyText } from './MoneyText';

interface MoneyLineProps {
  label: string;
  amount: Decimal;
  /** The colour of this line's part in a chart. */
  markerColor?: string;
  isTotal?: boolean;
  isSigned?: boolean;
  color?: TextColor;
}

/** One line of a breakdown: a label and its amount. */
export function MoneyLine({ label, amount, markerColor, isTotal = false, isSigned, color }: MoneyLineProps) {
  const weight = isTotal ? 'semibold' : 'regular';
  return (
    <View accessible className="flex-row items-center gap-3">
      {markerColor !== undefined && (
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: markerColor }} />
      )}
      <Text weight={weight} color={color} className="flex-1">
        {label}
      </Text>
      <MoneyText amount={amount} weight={weight} isSigned={isSigned} color={color} className="max-w-[60%]" />
    </View>
  );
}
