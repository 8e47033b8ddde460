import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useDirection } from '@/i18n/LocaleProvider';
import { PAGE_MARGIN } from '@/theme/tokens';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };
const NO_PADDING = { top: 0, bottom: 0, left: 0, right: 0 };

export interface ChartDomain {
  x: [number, number];
  y: [number, number];
}

type ChartPadding = typeof NO_PADDING;

export interface Plot {
  width: number;
  height: number;
  /** The distance of a value from the frame's start edge. */
  scaleX(value: number): number;
  /** The distance of a value from the frame's top edge. */
  scaleY(value: number): number;
  /** Spread onto each Victory series, so that all share the frame's scales and its one Svg. */
  seriesProps: {
    standalone: false;
    width: number;
    height: number;
    domain: ChartDomain;
    padding: ChartPadding;
    groupComponent: ReactElement;
  };
}

function createPlot(width: number, height: number, domain: ChartDomain, padding: ChartPadding): Plot {
  const getFraction = (value: number, [min, max]: [number, number]) => (value - min) / (max - min);
  return {
    width,
    height,
    scaleX: (value) => padding.left + getFraction(value, domain.x) * (width - padding.left - padding.right),
    scaleY: (value) =>
      height - padding.bottom - getFraction(value, domain.y) * (height - padding.top - padding.bottom),
    seriesProps: { standalone: false, width, height, domain, padding, groupComponent: <G /> },
  };
}

interface ChartFrameProps {
  /** The text alternative: what the chart shows, with its figures. */
  accessibilityLabel: string;
  height: number;
  /** Each axis needs a maximum above its minimum. */
  domain: ChartDomain;
  /** `left` is the start side. */
  padding?: Partial<ChartPadding>;
  /** Victory series and SVG shapes. No words: Android draws Arabic letters unjoined in an Svg. */
  renderSeries: (plot: Plot) => ReactNode;
  /** ChartLabels, drawn over the series. */
  renderLabels: (plot: Plot) => ReactNode;
}

/** A chart as wide as its parent. It is laid out from the start edge, so it mirrors in Arabic. */
export function ChartFrame({
  accessibilityLabel,
  height,
  domain,
  padding,
  renderSeries,
  renderLabels,
}: ChartFrameProps) {
  const isMirrored = useDirection() === 'rtl';
  const windowWidth = useWindowDimensions().width;
  // The inner width of a card is the estimate for the first frame.
  const [width, setWidth] = useState(windowWidth - 4 * PAGE_MARGIN);
  const plot = createPlot(width, height, domain, { ...NO_PADDING, ...padding });
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={{ height }}
    >
      <View style={[StyleSheet.absoluteFill, isMirrored && MIRRORED_STYLE]}>
        <Svg width={width} height={height}>
          {renderSeries(plot)}
        </Svg>
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {renderLabels(plot)}
      </View>
    </View>
  );
}
