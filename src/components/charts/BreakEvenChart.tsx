import { View } from 'react-native';
import { Line } from 'react-native-svg';
import { VictoryArea, VictoryLine, VictoryScatter } from 'victory-native';

import { Text } from '@/components/ui/Text';
import type { BreakEven, BreakEvenPoint } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { SERIES_COLORS } from '@/theme/tokens';

import { ChartFrame, type Plot } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { AREA_SHAPE, DOT_SHAPE, LINE_SHAPE } from './chartShapes';

const HEIGHT = 210;
const PADDING = { top: 24, bottom: 24, left: 6, right: 6 };
const LABEL_WIDTH = 130;

function toDatum({ units, netSales, totalCosts }: BreakEvenPoint) {
  return { x: units.toNumber(), sales: netSales.toNumber(), costs: totalCosts.toNumber() };
}

/** Keeps a centred label inside the frame. */
function getLabelX(plot: Plot, units: number): number {
  return Math.min(Math.max(plot.scaleX(units), LABEL_WIDTH / 2), plot.width - LABEL_WIDTH / 2);
}

/** Sales and costs by units sold. The area between them is the loss, then the profit. */
export function BreakEvenChart({ breakEven }: { breakEven: BreakEven }) {
  const t = useText('planning');
  const format = useFormat();
  const { colors } = useTheme();
  const { chart, isWeighted } = breakEven;
  const start = toDatum(chart.start);
  const crossing = toDatum(chart.breakEven);
  const expected = toDatum(chart.expected);
  const end = toDatum(chart.end);
  const lines = [
    { key: 'sales', color: colors.primary, label: t('breakEven.salesLine') },
    { key: 'costs', color: SERIES_COLORS.amber, label: t('breakEven.costsLine') },
  ];

  const renderSeries = ({ seriesProps, scaleX, scaleY, width }: Plot) => (
    <>
      <VictoryArea
        {...seriesProps}
        dataComponent={AREA_SHAPE}
        data={[start, crossing]}
        y="costs"
        y0="sales"
        style={{ data: { fill: colors['loss-tint'] } }}
      />
      <VictoryArea
        {...seriesProps}
        dataComponent={AREA_SHAPE}
        data={[crossing, end]}
        y="sales"
        y0="costs"
        style={{ data: { fill: colors['profit-tint'] } }}
      />
      <Line x1={0} x2={width} y1={scaleY(0)} y2={scaleY(0)} stroke={colors.border} />
      <Line
        x1={scaleX(crossing.x)}
        x2={scaleX(crossing.x)}
        y1={scaleY(crossing.sales)}
        y2={scaleY(0)}
        stroke={colors.text}
      />
      {isWeighted && (
        <Line
          x1={scaleX(expected.x)}
          x2={scaleX(expected.x)}
          y1={PADDING.top}
          y2={scaleY(0)}
          stroke={colors.secondary}
          strokeDasharray="4 4"
        />
      )}
      {lines.map(({ key, color }) => (
        <VictoryLine
          key={key}
          {...seriesProps}
          dataComponent={LINE_SHAPE}
          data={[start, end]}
          y={key}
          style={{ data: { stroke: color, strokeWidth: 2.5, strokeLinecap: 'round' } }}
        />
      ))}
      <VictoryScatter
        {...seriesProps}
        dataComponent={DOT_SHAPE}
        data={[crossing]}
        y="sales"
        size={6}
        style={{ data: { fill: colors.text, stroke: colors.card, strokeWidth: 2 } }}
      />
    </>
  );

  const renderLabels = (plot: Plot) => (
    <>
      <ChartLabel
        text={t('breakEven.crossingLabel', { units: format.number(breakEven.unitsPerMonth) })}
        x={getLabelX(plot, crossing.x)}
        y={HEIGHT - 10}
        maxWidth={LABEL_WIDTH}
        color="text"
        weight="semibold"
      />
      {isWeighted && (
        <ChartLabel
          text={t('breakEven.expectedLabel', { units: format.number(breakEven.expectedUnits) })}
          x={getLabelX(plot, expected.x)}
          y={10}
          maxWidth={LABEL_WIDTH}
        />
      )}
    </>
  );

  return (
    <>
      <ChartFrame
        accessibilityLabel={t('breakEven.chartDescription', {
          fixedCosts: format.spokenMoney(breakEven.monthlyFixedCost),
          units: format.number(breakEven.unitsPerMonth),
        })}
        height={HEIGHT}
        padding={PADDING}
        domain={{ x: [0, end.x], y: [0, Math.max(end.sales, end.costs)] }}
        renderSeries={renderSeries}
        renderLabels={renderLabels}
      />
      <View className="flex-row flex-wrap gap-x-4">
        {lines.map(({ key, color, label }) => (
          <View key={key} className="flex-row items-center gap-2">
            <View className="h-1 w-4 rounded-full" style={{ backgroundColor: color }} />
            <Text variant="footnote" color="secondary" className="shrink">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
