import { Pressable, View } from 'react-native';

import { TAB_ROLE } from './accessibility';
import { playSelectionHaptic } from './haptics';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  className?: string;
}

/** Two to five short options. For more, or for names that users write, use Chips. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  className,
}: OptionGroupProps<Value>) {
  return (
    <View
      role="tablist"
      accessibilityLabel={accessibilityLabel}
      className={mergeClasses('flex-row rounded-control bg-track px-0.5', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="min-h-11 min-w-11 shrink grow px-0.5 py-1 active:opacity-60"
          >
            <View
              className={`grow justify-center rounded-[9px] px-1 ${isSelected ? 'bg-thumb' : 'bg-transparent'}`}
            >
              <Text
                variant="control"
                weight="semibold"
                color={isSelected ? 'text' : 'secondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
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
