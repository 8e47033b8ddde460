import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text, type TextColor, type TextProps } from '@/components/ui/Text';
import type { Decimal } from '@/domain/decimal';
import { getMoneySign } from '@/domain/money';
import { useFormat } from '@/i18n/FormatProvider';

const SIGN_COLORS = { [-1]: 'loss', 0: 'text', 1: 'profit' } as const;
// Longer amounts than this do not fit a small phone at the display size.
const MAX_DISPLAY_LENGTH = 11;

interface MoneyTextProps extends Omit<TextProps, 'children'> {
  amount: Decimal;
  /** Adds + to a gain and colours the amount by its sign. */
  isSigned?: boolean;
}

export function MoneyText({ amount, isSigned = false, color, ...props }: MoneyTextProps) {
  const format = useFormat();
  return (
    <Text
      weight="semibold"
      color={color ?? (isSigned ? SIGN_COLORS[getMoneySign(amount, format.currency)] : 'text')}
      numberOfLines={1}
      adjustsFontSizeToFit
      accessibilityLabel={format.spokenMoney(amount)}
      {...props}
    >
      {isSigned ? format.signedMoney(amount) : format.money(amount)}
    </Text>
  );
}

interface MoneyFigureProps {
  amount: Decimal;
  variant?: 'display' | 'title';
  color?: TextColor;
  /** Replaces the currency label, as in "BHD so far". */
  suffix?: string;
  className?: string;
  testID?: string;
}

/** The one large figure of a screen or card, with its currency. */
export function MoneyFigure({
  amount,
  variant = 'display',
  color = 'text',
  suffix,
  className,
  testID,
}: MoneyFigureProps) {
  const format = useFormat();
  const isLong = format.money(amount).length > MAX_DISPLAY_LENGTH;
  return (
    <View className={mergeClasses('flex-row flex-wrap items-baseline gap-x-2', className)}>
      <MoneyText
        amount={amount}
        variant={isLong ? 'title' : variant}
        weight="bold"
        color={color}
        testID={testID}
      />
      <Text variant="heading" color={color} aria-hidden={suffix === undefined}>
        {suffix ?? format.currencyLabel}
      </Text>
    </View>
  );
}
