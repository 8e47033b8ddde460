import type Big from 'big.js';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/business/GroupedList';
import { MoneyText } from '@/components/business/MoneyText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Cell } from '@/domain/costing';
import type { CellExposure, SimulatedLoss, SimulationStep } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface ExposureRowProps {
  cell: Cell;
  lossRisePct: Big | null;
  /** The profit per unit after the rise; null while the cell is not a loss. */
  simulatedProfit: Big | null;
}

/** The props of a cell that is not a loss keep their identity between slider steps, so its row does not render. */
const ExposureRow = memo(function ExposureRow({ cell, lossRisePct, simulatedProfit }: ExposureRowProps) {
  const t = useText('planning');
  const format = useFormat();
  const { navigate } = useAppNavigation();

  return (
    <Row
      title={cell.item.name}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption" color="secondary" className="shrink">
            {cell.channel.name}
          </Text>
          {!cell.isLoss && (
            <Badge
              label={t('simulation.lossFrom', { percent: format.percent(lossRisePct ?? 0) })}
              tone={simulatedProfit ? 'loss' : 'secondary'}
            />
          )}
          {cell.isIncomplete && (
            <Badge label={t('simulation.incompleteCost')} tone="loss" icon="alert-outline" />
          )}
        </View>
      }
      trailing={
        <>
          {simulatedProfit && (
            <MoneyText amount={simulatedProfit} isSigned testID={`simulated-loss-${cell.id}`} />
          )}
          <Text variant="caption" color={cell.isIncomplete ? 'loss' : 'secondary'} align="end">
            {t('simulation.today', { amount: format.signedMoney(cell.unitProfit) })}
          </Text>
        </>
      }
      onPress={() => navigate('ItemDetail', { itemId: cell.item.id, channelId: cell.channel.id })}
    />
  );
});

function renderRow(row: SimulatedLoss | CellExposure) {
  const simulatedProfit = 'unitProfit' in row ? row.unitProfit : null;
  return <ExposureRow cell={row.cell} lossRisePct={row.lossRisePct} simulatedProfit={simulatedProfit} />;
}

interface SimulationListProps {
  step: SimulationStep;
  hasIncompleteCosts: boolean;
  header: ReactNode;
}

export const SimulationList = memo(function SimulationList({
  step,
  hasIncompleteCosts,
  header,
}: SimulationListProps) {
  const t = useText('planning');
  const { losses, newLossCount, remainingCells } = step;
  const groups = [
    { key: 'newLosses', rows: losses.slice(0, newLossCount) },
    { key: 'existingLosses', rows: losses.slice(newLossCount) },
    { key: 'remaining', rows: remainingCells },
  ] as const;
  return (
    <GroupedList<SimulatedLoss | CellExposure>
      groups={groups.map(({ key, rows }) => ({
        title: t(`simulation.${key}`, { total: rows.length }),
        detail: t('simulation.unitProfit'),
        values: rows,
      }))}
      getKey={(row) => row.cell.id}
      renderRow={renderRow}
      header={
        <View className="gap-3 pb-4">
          {header}
          {newLossCount === 0 && (
            <Banner
              tone={hasIncompleteCosts ? 'warning' : 'profit'}
              message={t(hasIncompleteCosts ? 'simulation.noKnownNewLosses' : 'simulation.noNewLosses')}
            />
          )}
        </View>
      }
    />
  );
});
