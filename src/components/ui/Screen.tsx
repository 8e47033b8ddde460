import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';

import { BottomDock } from './BottomDock';
import { NumberPadProvider } from './numberPad/NumberPadProvider';
import { ScrollBody } from './ScrollBody';

interface ScreenProps {
  /** Stays above the content: a Header or a TabHeader, and any controls that do not scroll. */
  header?: ReactNode;
  /** Leaves scrolling and margins to the content, such as a List. */
  hasList?: boolean;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, hasList = false, footer, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    // A list shrinks above the keyboard. Other content scrolls its focused field into view.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={hasList}
      style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}
    >
      <NumberPadProvider>
        {header}
        {hasList ? <View className="flex-1">{children}</View> : <ScrollBody>{children}</ScrollBody>}
        <BottomDock footer={footer} isAboveTabBar={isAboveTabBar} followsKeyboard={!hasList} />
      </NumberPadProvider>
    </KeyboardAvoidingView>
  );
}
