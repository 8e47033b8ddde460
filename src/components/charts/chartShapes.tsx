import { Path, type PathProps } from 'react-native-svg';
import { Area, Curve, NativeHelpers, Point } from 'victory-native';

/** Victory's own path gives each shape accessibility props. A chart has one text alternative, on its frame. */
export function DecorativePath({ d, style }: { d?: string; style?: PathProps }) {
  return <Path d={d} {...NativeHelpers.getStyle(style)} />;
}

// Values for the `dataComponent` prop of a Victory series.
export const AREA_SHAPE = <Area pathComponent={<DecorativePath />} />;
export const LINE_SHAPE = <Curve pathComponent={<DecorativePath />} />;
export const DOT_SHAPE = <Point pathComponent={<DecorativePath />} />;
