import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NumberPad } from './numberPad/NumberPad';
import { useNumberPad } from './numberPad/NumberPadProvider';

interface BottomDockProps {
  footer?: ReactNode;
  /** A tab bar below the screen already keeps clear of the home indicator. */
  isAboveTabBar?: boolean;
  /** Lifts the footer with the keyboard, where the container does not move. */
  followsKeyboard?: boolean;
}

/** What sits below the scrolling content of a screen or sheet: its footer, the number pad and the safe area. */
export function BottomDock({ footer, isAboveTabBar = false, followsKeyboard = false }: BottomDockProps) {
  const insets = useSafeAreaInsets();
  const isPadOpen = useStore(useNumberPad().store, (state) => state.activeInput !== null);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <>
      {footer ? (
        <KeyboardStickyView enabled={followsKeyboard} offset={{ opened: insets.bottom }}>
          <View className={`gap-2 px-4 pb-3 pt-2 ${followsKeyboard ? 'bg-background' : 'bg-transparent'}`}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      {isPadOpen ? <NumberPad bottomInset={bottomInset} /> : <View style={{ height: bottomInset }} />}
    </>
  );
}
