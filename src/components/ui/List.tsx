import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { PAGE_MARGIN } from '@/theme/tokens';

import { useInputReveal } from './numberPad/useInputReveal';

const CONTENT_STYLE = { padding: PAGE_MARGIN, paddingTop: 8 };
// The pad's Next key moves to a mounted input, so rows stay mounted well past the viewport.
const DRAW_DISTANCE = 500;
// FlashList would otherwise follow a row that a sort or an insertion moves, and hide the new first row.
const NO_POSITION_TRACKING = { disabled: true };

/** A virtualized list with page margins. Rows are recycled: give an input in a row the row's id as `key`. */
export function List<Row>(props: FlashListProps<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const scrollToOffset = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({ offset, animated: false }),
    [],
  );
  const { viewportProps, scrollProps } = useInputReveal(scrollToOffset);
  return (
    <View className="flex-1" {...viewportProps}>
      <FlashList
        ref={listRef}
        contentContainerStyle={CONTENT_STYLE}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={NO_POSITION_TRACKING}
        onScrollBeginDrag={Keyboard.dismiss}
        {...scrollProps}
        {...props}
      />
    </View>
  );
}
