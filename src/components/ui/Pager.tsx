import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDirection } from '@/i18n/LocaleProvider';

import { IconButton } from './Button';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';

const ACTIVATION_DISTANCE = 16;

export interface Page {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  hasPrevious: boolean;
  hasNext: boolean;
  moveBy: (pageCount: 1 | -1) => void;
}

/** A window of `pageSize` columns out of `columnCount`. The last page overlaps the one before, so it is full. */
export function usePage(columnCount: number, pageSize: number, initialStartIndex = 0): Page {
  const [requestedIndex, setRequestedIndex] = useState(initialStartIndex);
  const maxStartIndex = Math.max(columnCount - pageSize, 0);
  const startIndex = Math.min(Math.max(requestedIndex, 0), maxStartIndex);
  return {
    startIndex,
    endIndex: Math.min(startIndex + pageSize, columnCount),
    hasPrevious: startIndex > 0,
    hasNext: startIndex < maxStartIndex,
    moveBy(pageCount) {
      playSelectionHaptic();
      setRequestedIndex(startIndex + pageCount * pageSize);
    },
  };
}

interface PagerProps {
  page: Pick<Page, 'hasPrevious' | 'hasNext' | 'moveBy'>;
  label: string;
  previousLabel: string;
  nextLabel: string;
}

/** Previous and next buttons around the name of the page. A single page shows nothing. */
export function Pager({ page, label, previousLabel, nextLabel }: PagerProps) {
  if (!page.hasPrevious && !page.hasNext) return null;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-left"
        color="primary"
        accessibilityLabel={previousLabel}
        isDisabled={!page.hasPrevious}
        onPress={() => page.moveBy(-1)}
      />
      <Text
        accessibilityLiveRegion="polite"
        variant="caption"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {label}
      </Text>
      <IconButton
        icon="chevron-right"
        color="primary"
        accessibilityLabel={nextLabel}
        isDisabled={!page.hasNext}
        onPress={() => page.moveBy(1)}
      />
    </View>
  );
}

interface PageSwipeAreaProps {
  page: Page;
  className?: string;
  children: ReactNode;
}

/** Turns the page on a horizontal swipe, and leaves vertical scrolling alone. */
export function PageSwipeArea({ page, className, children }: PageSwipeAreaProps) {
  const towardStart = useDirection() === 'rtl' ? 1 : -1;
  const swipe = Gesture.Pan()
    .enabled(page.hasPrevious || page.hasNext)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => page.moveBy(translationX * towardStart > 0 ? 1 : -1));
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className={className}>
        {children}
      </View>
    </GestureDetector>
  );
}
