import { useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PAGE_MARGIN } from '@/theme/tokens';

import { useInputReveal } from './numberPad/useInputReveal';

const CONTENT_STYLE = { flexGrow: 1, gap: 12, padding: PAGE_MARGIN, paddingTop: 8 };
// Room for the field's error, and for a footer that rides on the keyboard.
const KEYBOARD_CLEARANCE = 140;

interface ScrollBodyProps {
  /** A sheet takes its content's height, and moves above the keyboard as a whole. */
  isInSheet?: boolean;
  children: ReactNode;
}

/** Scrolling content with page margins, which keeps the focused field above the keyboard or the number pad. */
export function ScrollBody({ isInSheet = false, children }: ScrollBodyProps) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToOffset = useCallback((y: number) => scrollRef.current?.scrollTo({ y, animated: false }), []);
  const { viewportProps, scrollProps } = useInputReveal(scrollToOffset);
  return (
    <View className={isInSheet ? 'shrink' : 'flex-1'} {...viewportProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        enabled={!isInSheet}
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={CONTENT_STYLE}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}
