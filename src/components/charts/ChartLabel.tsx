import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { TYPE_SCALE } from '@/theme/tokens';

export const CHART_LABEL_HEIGHT = TYPE_SCALE.chart.lineHeight;

const ANCHORS = {
  start: { widthShare: 0, className: 'items-start' },
  center: { widthShare: 0.5, className: 'items-center' },
  end: { widthShare: 1, className: 'items-end' },
};

interface ChartLabelProps extends Pick<TextProps, 'color' | 'weight' | 'className'> {
  text: string;
  /** From the chart's start edge to the label's `anchor`. */
  x: number;
  /** From the chart's top edge to the label's middle. */
  y: number;
  anchor?: keyof typeof ANCHORS;
  /** Longer text is cut with an ellipsis. */
  maxWidth?: number;
}

/** One line of text over a ChartFrame. Its size is fixed like the drawing's; the text alternative scales. */
export function ChartLabel({
  text,
  x,
  y,
  anchor = 'center',
  maxWidth = 120,
  color = 'secondary',
  ...textProps
}: ChartLabelProps) {
  const { widthShare, className } = ANCHORS[anchor];
  return (
    <View
      className={`absolute ${className}`}
      style={{ start: x - maxWidth * widthShare, top: y - CHART_LABEL_HEIGHT / 2, width: maxWidth }}
    >
      <Text variant="chart" color={color} numberOfLines={1} {...textProps}>
        {text}
      </Text>
    </View>
  );
}
