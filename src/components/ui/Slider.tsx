import NativeSlider from '@react-native-community/slider';
import { View } from 'react-native';

import { useDirection } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';

interface SliderProps {
  /** Where the thumb starts. Passing each change back would make the thumb stutter. */
  initialValue: number;
  minimumValue?: number;
  maximumValue: number;
  step?: number;
  onChange: (value: number) => void;
  accessibilityLabel: string;
}

export function Slider({ initialValue, minimumValue = 0, step = 1, onChange, ...props }: SliderProps) {
  const { colors } = useTheme();
  const direction = useDirection();
  // The native control takes its own direction at launch, so it is pinned and then inverted.
  return (
    <View style={{ direction: 'ltr' }}>
      <NativeSlider
        value={initialValue}
        minimumValue={minimumValue}
        step={step}
        onValueChange={onChange}
        inverted={direction === 'rtl'}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={{ height: 44 }}
        {...props}
      />
    </View>
  );
}
