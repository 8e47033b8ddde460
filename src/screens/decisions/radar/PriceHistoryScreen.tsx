import { useMemo } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/business/GroupedList';
import { HeadlineFigure } from '@/components/business/HeadlineFigure';
import { LockedFeature } from '@/components/business/LockedFeature';
import { useTierGate } from '@/components/business/useTierGate';
import { PriceHistoryChart } from '@/components/charts/PriceHistoryChart';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Costing } from '@/domain/costing';
import { ZERO } from '@/domain/decimal';
import { calculateDisplayPrice } from '@/domain/materials';
import {
  calculateRadar,
  listAffectedItems,
  RADAR_DAY_COUNT,
  type AffectedItem,
  type RadarEntry,
} from '@/domain/planning';
import { listPriceChanges, type PriceChange } from '@/domain/priceHistory';
import type { Material } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useFocusedValue } from '@/screens/planning/useFocusedValue';
import { useCosting } from '@/stores/useCosting';
import { useToday } from '@/stores/useRecords';

import { PriceChangeBadge } from './PriceChangeBadge';
import { AffectedItemRow, PriceChangeRow } from './PriceHistoryRows';

const ACCESS_REQUEST = { kind: 'feature', feature: 'radar' } as const;

function CurrentPrice({ material, radarEntry }: { material: Material; radarEntry?: RadarEntry }) {
  const t = useText('decisions');
  const format = useFormat();
  const price = calculateDisplayPrice(material);
  if (!price) return null;
  return (
    <HeadlineFigure
      label={t('history.currentPrice', { perUnit: t(`perUnit.${price.unit}`) })}
      amount={price.amount}
    >
      {radarEntry && (
        <>
          <PriceChangeBadge changePct={radarEntry.changePct} className="mb-1 self-center" />
          <Text variant="caption" color="secondary" align="center">
            {t('history.impact', {
              amount: format.signedMoney(radarEntry.monthlyImpact),
              dayCount: RADAR_DAY_COUNT,
            })}
          </Text>
        </>
      )}
    </HeadlineFigure>
  );
}

interface HistoryListProps {
  costing: Costing;
  material: Material;
  changes: PriceChange[];
}

/** The entries stay editable on the free tier, because a typo in them also distorts its top suggestion. */
function HistoryList({ costing, material, changes }: HistoryListProps) {
  const t = useText('decisions');
  const format = useFormat();
  const dayId = useToday();
  const hasRadar = useTierGate().hasAccess(ACCESS_REQUEST);
  const { radarEntry, affectedItems } = useMemo(() => {
    if (!hasRadar) return { affectedItems: [] };
    const entry = calculateRadar(costing, dayId).entries.find(
      (candidate) => candidate.material.id === material.id,
    );
    return {
      radarEntry: entry,
      affectedItems: listAffectedItems(costing, entry ?? { material, unitPriceChange: ZERO }),
    };
  }, [hasRadar, costing, dayId, material]);
  const impactColumn = radarEntry && t('radar.impactColumn', { currency: format.currencyLabel });

  return (
    <GroupedList<PriceChange | AffectedItem>
      groups={[
        {
          title: t('history.changes'),
          values: [...changes].reverse(),
        },
        {
          title: t('history.affectedItems'),
          detail: impactColumn,
          values: affectedItems,
        },
      ]}
      getKey={(row) => ('entry' in row ? row.entry.id : row.summary.item.id)}
      renderRow={(row) =>
        'entry' in row ? <PriceChangeRow change={row} changes={changes} /> : <AffectedItemRow {...row} />
      }
      header={
        <View className="gap-3 pb-4">
          <CurrentPrice material={material} radarEntry={radarEntry} />
          {hasRadar ? (
            <Card>
              <Text role="heading" variant="heading">
                {t('history.title')}
              </Text>
              <PriceHistoryChart changes={changes} />
            </Card>
          ) : (
            <LockedFeature request={ACCESS_REQUEST} isCompact />
          )}
        </View>
      }
    />
  );
}

export function PriceHistoryScreen({ route, navigation }: ScreenProps<'PriceHistory'>) {
  const t = useText('decisions');
  const tCommon = useText('common');
  const costing = useFocusedValue(useCosting());
  const { records } = costing;
  const { materialId } = route.params;
  const material = records.materials.get(materialId);
  const changes = useMemo(() => (material ? listPriceChanges(records, material) : []), [records, material]);
  // Returns to the material's editor when that is the screen below, so that one material has one form.
  const openEditor = () => navigation.navigate('MaterialEditor', { materialId }, { pop: true });

  if (!material) {
    return (
      <Screen header={<Header title={t('history.title')} />}>
        <EmptyState
          icon="package-variant-remove"
          title={t('history.materialDeleted')}
          action={{ label: tCommon('back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const editButton = (
    <IconButton icon="pencil-outline" accessibilityLabel={t('history.updatePrice')} onPress={openEditor} />
  );
  return (
    <Screen header={<Header title={material.name} actions={editButton} />} hasList={changes.length > 0}>
      {changes.length > 0 ? (
        <HistoryList costing={costing} material={material} changes={changes} />
      ) : (
        <EmptyState
          icon="chart-line"
          title={t('history.empty')}
          message={t('history.emptyHint')}
          action={{ label: t('history.updatePrice'), onPress: openEditor }}
        />
      )}
    </Screen>
  );
}
