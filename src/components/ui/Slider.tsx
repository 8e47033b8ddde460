import NativeSlider from '@react-native-community/slider';
import { getLocales } from 'expo-localization';
import { Platform, View } from 'react-native';

import type { Direction } from '@/i18n/bidi';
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

/** The wrapper's `direction` pins the control on Android. On iOS it follows the system's language. */
function getControlDirection(): Direction {
  return Platform.OS === 'ios' && getLocales()[0].languageCode === 'ar' ? 'rtl' : 'ltr';
}

export function Slider({ initialValue, minimumValue = 0, step = 1, onChange, ...props }: SliderProps) {
  const { colors } = useTheme();
  const direction = useDirection();
  return (
    <View style={{ direction: 'ltr' }}>
      <NativeSlider
        value={initialValue}
        minimumValue={minimumValue}
        step={step}
        onValueChange={onChange}
        inverted={direction !== getControlDirection()}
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
