import { Pressable, ScrollView, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { mergeClasses } from './mergeClasses';
import type { OptionGroupProps } from './SegmentedControl';
import { Text } from './Text';

interface ChipsProps<Value extends string> extends OptionGroupProps<Value> {
  /** Keeps the chips on one scrolling line; otherwise they wrap. */
  isScrollable?: boolean;
}

export function Chips<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isScrollable = false,
  className,
}: ChipsProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className={mergeClasses('flex-row gap-x-2', !isScrollable && 'flex-wrap', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="min-h-11 max-w-64 py-1 active:opacity-60"
          >
            <View
              className={`grow justify-center rounded-full px-4 ${isSelected ? 'bg-primary' : 'bg-track'}`}
            >
              <Text
                variant="control"
                weight="semibold"
                color={isSelected ? 'on-primary' : 'text'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
