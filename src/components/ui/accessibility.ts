import { useEffect } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const LARGE_FONT_SCALE = 1.5;

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Whether the system's text size is so large that decoration must give way to words. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
