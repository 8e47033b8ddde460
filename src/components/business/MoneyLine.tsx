import { View } from 'react-native';

import { useIsLargeText } from '@/components/ui/accessibility';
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
  // At large text, an amount that does not fit beside its label moves to the next line.
  const isLargeText = useIsLargeText();
  const weight = isTotal ? 'semibold' : 'regular';
  return (
    <View accessible className={`flex-row items-center gap-x-3 ${isLargeText ? 'flex-wrap' : ''}`}>
      {markerColor !== undefined && (
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: markerColor }} />
      )}
      <Text weight={weight} color={color} className={isLargeText ? 'max-w-[90%] grow' : 'flex-1'}>
        {label}
      </Text>
      <MoneyText
        amount={amount}
        weight={weight}
        isSigned={isSigned}
        color={color}
        align="end"
        className={isLargeText ? 'max-w-full grow' : 'max-w-[60%]'}
      />
    </View>
  );
}
