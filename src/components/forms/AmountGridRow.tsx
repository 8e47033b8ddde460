import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { DecimalRule } from '@/domain/validation';

import { AmountInput } from './AmountField';
import { useAutoSaveAmount } from './useAutoSaveAmount';

/** A list of these rows gets a search field from this length on. */
export const MIN_SEARCHABLE_ROW_COUNT = 9;

const THREE_COLUMN_MIN_WIDTH = 360;

export interface GridAmount {
  id: string;
  /** Names the input for screen readers and in the pad's header. */
  label: string;
  /** Shown above the input. A row's only input has none, and sits beside the title. */
  caption?: string;
  /** Shown under the input. */
  note?: string;
  savedText: string;
  /** The value that counts while the input is empty. */
  placeholder?: string;
  rule: DecimalRule;
  onSave: (value: string | null) => Promise<boolean>;
}

interface AmountGridRowProps {
  title: string;
  subtitle?: string;
  amounts: readonly GridAmount[];
  /** The most inputs that any row of the list has, so that all rows get the same columns. */
  maxAmountCount?: number;
  /** Shown under the inputs. */
  children?: ReactNode;
}

function GridInput({ amount, className }: { amount: GridAmount; className: string }) {
  const { inputProps, errorText } = useAutoSaveAmount(amount);
  return (
    <View className={`gap-0.5 px-1 ${className}`}>
      {amount.caption !== undefined && (
        <Text aria-hidden variant="compact" color="secondary" numberOfLines={1}>
          {amount.caption}
        </Text>
      )}
      <AmountInput label={amount.label} placeholder={amount.placeholder ?? '–'} {...inputProps} />
      {errorText !== undefined && <FieldError message={errorText} />}
      {amount.note !== undefined && (
        <Text variant="compact" weight="semibold" color="primary">
          {amount.note}
        </Text>
      )}
    </View>
  );
}

/** One record's row in a list of numbers that save as they are typed. Inputs wrap, so nothing scrolls sideways. */
export function AmountGridRow({
  title,
  subtitle,
  amounts,
  maxAmountCount = amounts.length,
  children,
}: AmountGridRowProps) {
  const hasThreeColumns =
    useWindowDimensions().width >= THREE_COLUMN_MIN_WIDTH && (maxAmountCount === 3 || maxAmountCount > 4);
  const isInline = amounts.length === 1 && amounts[0]?.caption === undefined;
  const columnClassName = hasThreeColumns ? 'w-1/3' : 'w-1/2';
  return (
    <View className="gap-2 px-3 py-3">
      <View className={isInline ? 'flex-row items-center gap-2' : 'gap-1'}>
        <View
          className={`px-1 ${isInline ? 'flex-1' : 'flex-row flex-wrap items-baseline justify-between gap-x-3'}`}
        >
          <Text weight="semibold" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondary" className="shrink">
              {subtitle}
            </Text>
          )}
        </View>
        <View className={isInline ? 'w-32' : 'flex-row flex-wrap gap-y-2'}>
          {amounts.map((amount) => (
            <GridInput key={amount.id} amount={amount} className={isInline ? 'w-full' : columnClassName} />
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}
