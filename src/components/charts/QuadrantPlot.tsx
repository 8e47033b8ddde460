import { VictoryScatter } from 'victory-native';

import { TINT_CLASSES, type Tone } from '@/components/ui/tones';
import type { QuadrantEntry } from '@/domain/planning';
import { useTheme } from '@/theme/ThemeProvider';

import { ChartFrame, type ChartDomain, type Plot } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { DOT_SHAPE } from './chartShapes';
import { createRankScale, positionLabels } from './quadrantLayout';

const DOMAIN: ChartDomain = { x: [0, 1], y: [0, 1] };
const PADDING = { top: 6, bottom: 8, left: 8, right: 8 };
const ANCHOR_SHARES = { start: 0, center: 0.5, end: 1 };

interface QuadrantPlotProps {
  /** The most important first. */
  entries: readonly QuadrantEntry[];
  tone: Tone;
  height: number;
  /** The entries past this count, and those whose name does not fit, are small dots. */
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
    id: summary.item.id,
    text: summary.item.name,
    x: scaleUnits(expectedUnits.toNumber()),
    y: scaleProfit(averageProfit.toNumber()),
  }));

  function listLabels({ width, scaleX, scaleY }: Plot) {
    const requests = points
      .slice(0, maxLabelCount)
      .map((point) => ({ ...point, x: scaleX(point.x), y: scaleY(point.y) }));
    return positionLabels(requests, { x: 0, y: 0, width, height });
  }

  function renderSeries(plot: Plot) {
    const labelledIds = new Set(listLabels(plot).map((label) => label.id));
    const series = [
      { data: points.filter(({ id }) => !labelledIds.has(id)), size: 2.5, style: { opacity: 0.45 } },
      {
        data: points.filter(({ id }) => labelledIds.has(id)),
        size: 5,
        style: { stroke: colors.card, strokeWidth: 1.5 },
      },
    ];
    return series.map(({ data, size, style }) => (
      <VictoryScatter
        key={size}
        {...plot.seriesProps}
        dataComponent={DOT_SHAPE}
        data={data}
        size={size}
        style={{ data: { fill: colors[tone], ...style } }}
      />
    ));
  }

  const renderLabels = (plot: Plot) =>
    listLabels(plot).map(({ id, text, anchor, box }) => (
      <ChartLabel
        key={id}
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
