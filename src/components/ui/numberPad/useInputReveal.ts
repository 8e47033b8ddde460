import { useCallback, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native';

import { useNumberPad } from './NumberPadProvider';

// Room for the input's label above it, and for its error or the next row below it.
const MARGIN_ABOVE = 32;
const MARGIN_BELOW = 56;

/**
 * Keeps the pad's input inside a scrolling viewport. Put `viewportProps` on a view that wraps the scroll
 * view, and `scrollProps` on the scroll view.
 */
export function useInputReveal(scrollToOffset: (offset: number) => void) {
  const { store } = useNumberPad();
  const viewportRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  const revealActiveInput = useCallback(() => {
    const input = store.getState().activeInput?.getBoundingClientRect();
    const viewport = viewportRef.current?.getBoundingClientRect();
    if (!input || !viewport) return;
    const spaceAbove = input.top - MARGIN_ABOVE - viewport.top;
    const overflowBelow = input.bottom + MARGIN_BELOW - viewport.bottom;
    const distance = Math.min(spaceAbove, Math.max(overflowBelow, 0));
    if (distance !== 0) scrollToOffset(Math.max(scrollOffset.current + distance, 0));
  }, [store, scrollToOffset]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.activeInput !== previousState.activeInput) revealActiveInput();
      }),
    [store, revealActiveInput],
  );

  const onScroll = useCallback((event: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  }, []);

  return {
    viewportProps: { ref: viewportRef, onLayout: revealActiveInput, collapsable: false },
    scrollProps: { onScroll, scrollEventThrottle: 16, keyboardShouldPersistTaps: 'handled' as const },
  };
}
