import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { mergeClasses } from './mergeClasses';
import type { OptionGroupProps } from './SegmentedControl';
import { Text } from './Text';

/** The options wrap, so the selected one is always in view. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  className,
}: OptionGroupProps<Value>) {
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className={mergeClasses('flex-row flex-wrap gap-x-2', className)}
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
}
