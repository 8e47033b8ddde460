import type Big from 'big.js';
import { Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { Line, Rect } from 'react-native-svg';
import { Bar, VictoryBar } from 'victory-native';

import { ChartFrame, type Plot } from '@/components/charts/ChartFrame';
import { CHART_LABEL_HEIGHT, ChartLabel } from '@/components/charts/ChartLabel';
import { DecorativePath } from '@/components/charts/chartShapes';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Pager, PageSwipeArea, usePage, type Page } from '@/components/ui/Pager';
import { divide } from '@/domain/decimal';
import type { TrendPoint } from '@/domain/months';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';

import { getValueDomain, type TrendMetric } from './trendScale';

const CHART_HEIGHT = 180;
const OVERVIEW_HEIGHT = 40;
const BAR_WIDTH = 32;
const BAR_SHAPE = <Bar pathComponent={<DecorativePath />} />;
const UNSELECTED_OPACITY = 0.5;
const CHART_PADDING = { top: CHART_LABEL_HEIGHT + 6, bottom: CHART_LABEL_HEIGHT + 8 };
// Labels are shortened from these magnitudes on, so that each fits its column.
const LABEL_SCALES = [
  { key: 'millions', from: '1000000', divisor: '1000000' },
  { key: 'thousands', from: '10000', divisor: '1000' },
] as const;

interface BarDatum {
  x: number;
  y: number;
  opacity: number;
}

function BarSeries({ plot, bars, barWidth }: { plot: Plot; bars: BarDatum[]; barWidth: number }) {
  const { colors } = useTheme();
  const zeroY = plot.scaleY(0);
  return (
    <>
      <Line x1={0} x2={plot.width} y1={zeroY} y2={zeroY} stroke={colors.border} />
      <VictoryBar
        {...plot.seriesProps}
        data={bars}
        dataComponent={BAR_SHAPE}
        barWidth={barWidth}
        cornerRadius={{ top: barWidth / 5 }}
        style={{
          data: {
            fill: ({ datum }) => ((datum as BarDatum).y < 0 ? colors.loss : colors.primary),
            fillOpacity: ({ datum }) => (datum as BarDatum).opacity,
          },
        }}
      />
    </>
  );
}

/** Every month in small, with the page in view marked. */
function TrendOverview({ values, page, label }: { values: number[]; page: Page; label: string }) {
  const { colors } = useTheme();
  const bars = values.map((y, index) => ({
    x: index + 0.5,
    y,
    opacity: index >= page.startIndex && index < page.endIndex ? 1 : UNSELECTED_OPACITY,
  }));
  return (
    <ChartFrame
      accessibilityLabel={label}
      height={OVERVIEW_HEIGHT}
      domain={{ x: [0, values.length], y: getValueDomain(values) }}
      padding={{ top: 4, bottom: 4 }}
      renderSeries={(plot) => (
        <>
          <Rect
            x={plot.scaleX(page.startIndex)}
            width={plot.scaleX(page.endIndex - page.startIndex)}
            height={plot.height}
            rx={6}
            fill={colors.track}
          />
          <BarSeries plot={plot} bars={bars} barWidth={Math.min(plot.scaleX(0.6), 8)} />
        </>
      )}
      renderLabels={() => null}
    />
  );
}

interface TrendChartProps {
  /** Oldest first, and at least one. */
  points: readonly TrendPoint[];
  metric: TrendMetric;
  pageSize: number;
  initialStartIndex: number;
  selectedMonthId: string;
  onSelect: (monthId: string) => void;
}

/** One page of months as bars that are wide enough to label and to press. */
export function TrendChart({
  points,
  metric,
  pageSize,
  initialStartIndex,
  selectedMonthId,
  onSelect,
}: TrendChartProps) {
  const t = useText('months');
  const format = useFormat();
  const page = usePage(points.length, pageSize, initialStartIndex);
  const visiblePoints = points.slice(page.startIndex, page.endIndex);
  const hasSelection = visiblePoints.some((point) => point.monthId === selectedMonthId);
  const bars = visiblePoints.map((point, index) => ({
    x: index + 0.5,
    y: point[metric].toNumber(),
    opacity: !hasSelection || point.monthId === selectedMonthId ? 1 : UNSELECTED_OPACITY,
  }));

  function formatBarValue(amount: Big): string {
    const scale = LABEL_SCALES.find(({ from }) => amount.abs().gte(from));
    if (!scale) return format.number(amount, 0);
    const value = divide(amount, scale.divisor);
    return t(`trend.${scale.key}`, { value: format.number(value, value.abs().lt(10) ? 1 : 0) });
  }

  function describeRange(rangePoints: readonly TrendPoint[]): string {
    const [first, last] = [rangePoints[0], rangePoints.at(-1)].map(
      (point) => point && format.month(point.monthId, 'short'),
    );
    return t('trend.range', { first, last });
  }

  function describeChart(rangePoints: readonly TrendPoint[]): string {
    return t('trend.chartLabel', { metric: t(`trend.metrics.${metric}`), range: describeRange(rangePoints) });
  }

  function renderLabels(plot: Plot) {
    return visiblePoints.map((point, index) => {
      const value = point[metric].toNumber();
      const isSelected = point.monthId === selectedMonthId;
      const position = { x: plot.scaleX(index + 0.5), maxWidth: plot.scaleX(1) };
      return (
        <Fragment key={point.monthId}>
          <ChartLabel
            {...position}
            y={plot.scaleY(Math.max(value, 0)) - CHART_LABEL_HEIGHT / 2 - 2}
            text={formatBarValue(point[metric])}
            weight="semibold"
            color={value < 0 ? 'loss' : 'text'}
          />
          <ChartLabel
            {...position}
            y={plot.height - CHART_LABEL_HEIGHT / 2}
            text={format.monthName(point.monthId, 'short')}
            weight={isSelected ? 'bold' : 'regular'}
            color={isSelected ? 'text' : 'secondary'}
          />
        </Fragment>
      );
    });
  }

  return (
    <>
      <PageSwipeArea page={page}>
        <ChartFrame
          accessibilityLabel={describeChart(visiblePoints)}
          height={CHART_HEIGHT}
          domain={{ x: [0, bars.length], y: getValueDomain(bars.map((bar) => bar.y)) }}
          padding={CHART_PADDING}
          renderSeries={(plot) => <BarSeries plot={plot} bars={bars} barWidth={BAR_WIDTH} />}
          renderLabels={renderLabels}
        />
        <View className="absolute bottom-0 top-0 w-full flex-row">
          {visiblePoints.map(({ monthId, [metric]: amount }) => (
            <Pressable
              key={monthId}
              role="button"
              accessibilityLabel={t('trend.barLabel', {
                month: format.month(monthId),
                amount: format.spokenMoney(amount),
              })}
              onPress={() => {
                playSelectionHaptic();
                onSelect(monthId);
              }}
              className="flex-1 rounded-control bg-transparent active:bg-secondary active:opacity-20"
            />
          ))}
        </View>
      </PageSwipeArea>
      {points.length > pageSize && (
        <View className="-mb-2 pt-1">
          <TrendOverview
            values={points.map((point) => point[metric].toNumber())}
            page={page}
            label={describeChart(points)}
          />
          <Pager
            page={page}
            label={describeRange(visiblePoints)}
            previousLabel={t('trend.earlier')}
            nextLabel={t('trend.later')}
          />
        </View>
      )}
    </>
  );
}
