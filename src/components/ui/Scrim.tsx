import { Pressable, StyleSheet } from 'react-native';

import { SCRIM_COLOR } from '@/theme/tokens';

import { Entrance } from './Entrance';

/** Dims the screen behind a sheet or a dialog. Screen readers use the close button instead of this. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Entrance style={[StyleSheet.absoluteFill, { backgroundColor: SCRIM_COLOR }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()} className="flex-1" />
    </Entrance>
  );
}
