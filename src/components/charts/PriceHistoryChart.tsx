import { Fragment } from 'react';
import { VictoryArea, VictoryLine, VictoryScatter } from 'victory-native';

import type { PriceChange } from '@/domain/priceHistory';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';

import { ChartFrame, type Plot } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { AREA_SHAPE, DOT_SHAPE, LINE_SHAPE } from './chartShapes';

const HEIGHT = 170;
const LABEL_WIDTH = 84;
const PADDING = { top: 28, bottom: 26, left: LABEL_WIDTH / 2, right: LABEL_WIDTH / 2 };
/** The share of the price range that is left under the lowest price. */
const BOTTOM_MARGIN = 0.35;

/** The indexes of evenly spaced points whose labels do not overlap, always with the latest. */
function listLabelledIndexes(pointCount: number, plot: Plot): number[] {
  const stride = Math.ceil(LABEL_WIDTH / Math.max(plot.scaleX(1) - plot.scaleX(0), 1));
  return Array.from({ length: Math.ceil(pointCount / stride) }, (_, step) => pointCount - 1 - step * stride);
}

/** A material's prices in order, one step per change. `changes` is oldest first. */
export function PriceHistoryChart({ changes }: { changes: readonly PriceChange[] }) {
  const t = useText('decisions');
  const format = useFormat();
  const { colors } = useTheme();
  const points = [
    ...changes.slice(0, 1).map(({ oldPrice }) => ({ price: oldPrice.amount, date: t('history.before') })),
    ...changes.map(({ newPrice, entry }) => ({ price: newPrice.amount, date: format.date(entry.changedAt) })),
  ];
  const data = points.map(({ price }, index) => ({ x: index, y: price.toNumber() }));
  const maxPrice = Math.max(...data.map(({ y }) => y));
  const minPrice = Math.min(...data.map(({ y }) => y));
  const floor = minPrice - (maxPrice - minPrice || 1) * BOTTOM_MARGIN;

  const renderSeries = ({ seriesProps }: Plot) => (
    <>
      <VictoryArea
        {...seriesProps}
        dataComponent={AREA_SHAPE}
        data={data}
        y0={() => floor}
        style={{ data: { fill: colors['primary-tint'] } }}
      />
      <VictoryLine
        {...seriesProps}
        dataComponent={LINE_SHAPE}
        data={data}
        style={{ data: { stroke: colors.primary, strokeWidth: 2.5 } }}
      />
      <VictoryScatter
        {...seriesProps}
        dataComponent={DOT_SHAPE}
        data={data}
        size={5}
        style={{ data: { fill: colors.primary, stroke: colors.card, strokeWidth: 2 } }}
      />
    </>
  );

  const renderLabels = (plot: Plot) =>
    listLabelledIndexes(points.length, plot).map((index) => {
      const point = points[index];
      if (!point) return null;
      const position = { x: plot.scaleX(index), maxWidth: LABEL_WIDTH };
      return (
        <Fragment key={index}>
          <ChartLabel
            {...position}
            text={format.money(point.price)}
            y={plot.scaleY(point.price.toNumber()) - 18}
            color="text"
            weight="semibold"
          />
          <ChartLabel {...position} text={point.date} y={HEIGHT - 10} />
        </Fragment>
      );
    });

  return (
    <ChartFrame
      accessibilityLabel={t('history.chartDescription', {
        prices: format.names(
          points.map(({ price }) => format.money(price)),
          points.length,
        ),
      })}
      height={HEIGHT}
      padding={PADDING}
      domain={{ x: [0, changes.length], y: [floor, maxPrice] }}
      renderSeries={renderSeries}
      renderLabels={renderLabels}
    />
  );
}
