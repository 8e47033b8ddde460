import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDirection } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';

/** Applies the colour variables and the layout direction. The app and each Modal, a separate native root, need one. */
export function RootView({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const direction = useDirection();
  const colorVariables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]))),
    [colors],
  );
  return (
    <View className="flex-1" style={colorVariables}>
      <View style={{ flex: 1, direction }}>{children}</View>
    </View>
  );
}
