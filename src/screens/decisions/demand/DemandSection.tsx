import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/business/GroupedList';
import { getItemIcon } from '@/components/business/itemIcons';
import { MoneyText } from '@/components/business/MoneyText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { sortItemSummaries, type ItemSortKey, type ItemSummary } from '@/domain/costing';
import { ZERO } from '@/domain/decimal';
import { calculateQuadrants, type Quadrant, type Quadrants } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useLocale, useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { IncompleteCostBanner } from '@/screens/planning/IncompleteCostBanner';
import { findMissingInput, MissingInputState } from '@/screens/planning/MissingInputState';

import type { SectionProps } from '../sectionProps';
import { QuadrantCard } from './QuadrantCard';
import { QUADRANT_STYLES } from './quadrantStyles';

const QUADRANT_ORDER: Quadrant[] = ['keep', 'promote', 'reprice', 'rethink'];
const SORT_KEYS = ['monthlyProfit', 'units', 'profit', 'name'] as const satisfies ItemSortKey[];

interface DemandRow {
  summary: ItemSummary;
  quadrant: Quadrant;
}

function QuadrantAdvice({ quadrant }: { quadrant: Quadrant }) {
  const t = useText('decisions');
  const { tone, icon } = QUADRANT_STYLES[quadrant];
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} color={tone} />
        <Text role="heading" weight="semibold" color={tone} className="flex-1">
          {t(`demand.${quadrant}.name`)}
        </Text>
      </View>
      <Text variant="caption" color="secondary">
        {t(`demand.${quadrant}.advice`)}
      </Text>
    </>
  );
}

function ItemRow({ summary, quadrant }: DemandRow) {
  const t = useText('decisions');
  const format = useFormat();
  const { businessType } = useLocale();
  const { navigate } = useAppNavigation();
  return (
    <Row
      icon={getItemIcon(summary.item, businessType)}
      tone={QUADRANT_STYLES[quadrant].tone}
      title={summary.item.name}
      subtitle={t('demand.itemFigures', {
        units: format.number(summary.expectedUnits),
        amount: format.signedMoney(summary.averageProfit ?? ZERO),
      })}
      trailing={
        <>
          <MoneyText amount={summary.monthlyProfit} isSigned />
          <Text variant="footnote" color="secondary">
            {t('aMonth')}
          </Text>
        </>
      }
      onPress={() => navigate('ItemDetail', { itemId: summary.item.id })}
    />
  );
}

function DemandList({ quadrants }: { quadrants: Quadrants }) {
  const t = useText('decisions');
  const [sortKey, setSortKey] = useState<ItemSortKey>('monthlyProfit');
  const [zoomedQuadrant, setZoomedQuadrant] = useState<Quadrant | null>(null);
  const { entries, incompleteItemCount } = quadrants;
  const groups = (zoomedQuadrant ? [zoomedQuadrant] : QUADRANT_ORDER).map((quadrant) => {
    const summaries = entries.filter((entry) => entry.quadrant === quadrant).map((entry) => entry.summary);
    return {
      title: t(`demand.${quadrant}.name`),
      heading: <QuadrantAdvice quadrant={quadrant} />,
      values: sortItemSummaries(summaries, sortKey).map((summary) => ({ summary, quadrant })),
    };
  });

  return (
    <GroupedList<DemandRow>
      groups={groups}
      getKey={(row) => row.summary.item.id}
      renderRow={(row) => <ItemRow {...row} />}
      header={
        <View className="gap-3 pb-4">
          <QuadrantCard quadrants={quadrants} zoomedQuadrant={zoomedQuadrant} onZoom={setZoomedQuadrant} />
          <View className="flex-row items-center gap-2">
            <Icon name="sort" color="secondary" />
            <SegmentedControl<ItemSortKey>
              accessibilityLabel={t('demand.sortBy')}
              options={SORT_KEYS.map((value) => ({ value, label: t(`demand.sort.${value}`) }))}
              value={sortKey}
              onChange={setSortKey}
              className="flex-1"
            />
          </View>
        </View>
      }
      footer={
        <View className="pt-3">
          {incompleteItemCount > 0 && (
            <IncompleteCostBanner message={t('incompleteLeftOut', { total: incompleteItemCount })} />
          )}
        </View>
      }
    />
  );
}

export function DemandSection({ costing }: SectionProps) {
  const t = useText('decisions');
  const quadrants = useMemo(() => calculateQuadrants(costing), [costing]);
  if (quadrants) return <DemandList quadrants={quadrants} />;
  return (
    <ScrollBody>
      <MissingInputState
        input={findMissingInput(costing) ?? 'costs'}
        icon="chart-scatter-plot"
        message={t('demand.purpose')}
      />
    </ScrollBody>
  );
}
