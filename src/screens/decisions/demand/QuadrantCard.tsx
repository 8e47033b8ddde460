import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { QuadrantPlot } from '@/components/charts/QuadrantPlot';
import { Card } from '@/components/ui/Card';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TINT_CLASSES } from '@/components/ui/tones';
import { roundUpToInteger } from '@/domain/decimal';
import type { Quadrant, Quadrants } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import { QUADRANT_STYLES } from './quadrantStyles';

const GRID: Quadrant[][] = [
  ['promote', 'keep'],
  ['rethink', 'reprice'],
];
const OVERVIEW_SIZE = { height: 96, maxLabelCount: 3 };
const ZOOMED_SIZE = { height: 226, maxLabelCount: 12 };

interface QuadrantCardProps {
  quadrants: Quadrants;
  /** The quadrant that fills the chart; null shows all four. */
  zoomedQuadrant: Quadrant | null;
  onZoom: (quadrant: Quadrant | null) => void;
}

export const QuadrantCard = memo(function QuadrantCard({
  quadrants,
  zoomedQuadrant,
  onZoom,
}: QuadrantCardProps) {
  const t = useText('decisions');
  const format = useFormat();
  const isZoomed = zoomedQuadrant !== null;

  function renderQuadrant(quadrant: Quadrant) {
    const { tone } = QUADRANT_STYLES[quadrant];
    const entries = quadrants.entries.filter((entry) => entry.quadrant === quadrant);
    const title = t('demand.groupTitle', { group: t(`demand.${quadrant}.name`), total: entries.length });
    const description = t('demand.chartDescription', {
      title,
      names: format.names(entries.map((entry) => entry.summary.item.name)),
    });
    return (
      <Pressable
        key={quadrant}
        role="button"
        accessibilityLabel={description}
        aria-expanded={isZoomed}
        disabled={entries.length === 0 && !isZoomed}
        onPress={() => {
          playSelectionHaptic();
          onZoom(isZoomed ? null : quadrant);
        }}
        className={`flex-1 overflow-hidden rounded-control active:opacity-70 ${TINT_CLASSES[tone]}`}
      >
        <View className="flex-row items-center justify-between px-2 pt-1.5">
          <Text variant="compact" weight="semibold" color={tone} numberOfLines={1} className="shrink">
            {title}
          </Text>
          {entries.length > 0 && (
            <Icon name={isZoomed ? 'arrow-collapse' : 'arrow-expand'} size={14} color={tone} />
          )}
        </View>
        <QuadrantPlot
          entries={entries}
          tone={tone}
          accessibilityLabel={description}
          {...(isZoomed ? ZOOMED_SIZE : OVERVIEW_SIZE)}
        />
      </Pressable>
    );
  }

  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        {t('demand.title')}
      </Text>
      <View className="gap-1">
        {(isZoomed ? [[zoomedQuadrant]] : GRID).map((row) => (
          <View key={row.join()} className="flex-row gap-1">
            {row.map(renderQuadrant)}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View className="flex-row items-center gap-1">
          <Icon name="arrow-up" size={14} color="secondary" />
          <Text variant="compact" color="secondary">
            {t('demand.profitAxis')}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          <Text variant="compact" color="secondary">
            {t('demand.unitsAxis')}
          </Text>
          <Icon name="arrow-right" size={14} color="secondary" />
        </View>
      </View>
      <Text variant="footnote" color="secondary">
        {t('demand.thresholds', {
          units: format.number(roundUpToInteger(quadrants.demandThreshold)),
          amount: format.moneyWithCurrency(quadrants.profitThreshold),
        })}
      </Text>
    </Card>
  );
});
