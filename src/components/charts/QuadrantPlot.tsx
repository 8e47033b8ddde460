import { VictoryScatter } from 'victory-native';

import { TINT_CLASSES, type Tone } from '@/components/ui/tones';
import type { QuadrantEntry } from '@/domain/planning';
import { useTheme } from '@/theme/ThemeProvider';

import { ChartFrame, type ChartDomain, type Plot } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { createRankScale, positionLabels } from './quadrantLayout';

const DOMAIN: ChartDomain = { x: [0, 1], y: [0, 1] };
const PADDING = { top: 6, bottom: 8, left: 8, right: 8 };
const ANCHOR_SHARES = { start: 0, center: 0.5, end: 1 };

interface QuadrantPlotProps {
  /** The most important first. */
  entries: readonly QuadrantEntry[];
  tone: Tone;
  height: number;
  /** The entries past this count are small dots without a name. */
  maxLabelCount: number;
  accessibilityLabel: string;
}

/** The items of one quadrant: units sold along, profit per unit up. */
export function QuadrantPlot({
  entries,
  tone,
  height,
  maxLabelCount,
  accessibilityLabel,
}: QuadrantPlotProps) {
  const { colors } = useTheme();
  const scaleUnits = createRankScale(entries.map((entry) => entry.expectedUnits.toNumber()));
  const scaleProfit = createRankScale(entries.map((entry) => entry.averageProfit.toNumber()));
  const points = entries.map(({ summary, expectedUnits, averageProfit }) => ({
    text: summary.item.name,
    x: scaleUnits(expectedUnits.toNumber()),
    y: scaleProfit(averageProfit.toNumber()),
  }));
  const namedPoints = points.slice(0, maxLabelCount);
  const otherPoints = points.slice(maxLabelCount);

  const renderSeries = ({ seriesProps }: Plot) => (
    <>
      {otherPoints.length > 0 && (
        <VictoryScatter
          {...seriesProps}
          data={otherPoints}
          size={2.5}
          style={{ data: { fill: colors[tone], opacity: 0.4 } }}
        />
      )}
      {namedPoints.length > 0 && (
        <VictoryScatter
          {...seriesProps}
          data={namedPoints}
          size={5}
          style={{ data: { fill: colors[tone], stroke: colors.card, strokeWidth: 1.5 } }}
        />
      )}
    </>
  );

  const renderLabels = ({ width, scaleX, scaleY }: Plot) =>
    positionLabels(
      namedPoints.map(({ text, x, y }) => ({ text, x: scaleX(x), y: scaleY(y) })),
      { x: 0, y: 0, width, height },
    ).map(({ text, anchor, box }, index) => (
      <ChartLabel
        key={index}
        text={text}
        anchor={anchor}
        x={box.x + box.width * ANCHOR_SHARES[anchor]}
        y={box.y + box.height / 2}
        maxWidth={box.width}
        color="text"
        className={`rounded px-0.5 ${TINT_CLASSES[tone]}`}
      />
    ));

  return (
    <ChartFrame
      accessibilityLabel={accessibilityLabel}
      height={height}
      domain={DOMAIN}
      padding={PADDING}
      renderSeries={renderSeries}
      renderLabels={renderLabels}
    />
  );
}
