import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { LockedFeature } from '@/components/business/LockedFeature';
import { useTierGate } from '@/components/business/useTierGate';
import { Card, Divider } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { Costing } from '@/domain/costing';
import { prepareSimulation, simulateRise } from '@/domain/planning';
import { useText } from '@/i18n/LocaleProvider';
import { useCosting } from '@/stores/useCosting';

import { findMissingInput, MissingInputState } from './MissingInputState';
import { RiseControl } from './RiseControl';
import { SimulatedNet } from './SimulatedNet';
import { SimulationList } from './SimulationList';
import { SimulationScope } from './SimulationScope';
import { useFocusedValue } from './useFocusedValue';

const ACCESS_REQUEST = { kind: 'feature', feature: 'simulation' } as const;
const INITIAL_RISE_PCT = 10;

function Simulator({ costing }: { costing: Costing }) {
  const { materials } = costing.records;
  const projection = costing.getProjection();
  const [risePct, setRisePct] = useState(INITIAL_RISE_PCT);
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const selectedIds = useMemo(
    () => new Set([...chosenIds].filter((id) => materials.has(id))),
    [chosenIds, materials],
  );
  const simulation = useMemo(
    () => prepareSimulation(costing, selectedIds.size === 0 ? null : selectedIds),
    [costing, selectedIds],
  );
  const step = useMemo(() => simulateRise(simulation, risePct), [simulation, risePct]);
  // The net renders at every step; the list skips the steps that it has no time for.
  const listStep = useDeferredValue(step);
  const scope = useMemo(
    () => (
      <SimulationScope
        materials={materials}
        simulation={simulation}
        selectedIds={selectedIds}
        onChange={setChosenIds}
      />
    ),
    [materials, simulation, selectedIds],
  );

  return (
    <>
      <Card className="mx-4 mb-1 gap-2">
        <SimulatedNet step={step} projection={projection} />
        <Divider />
        <RiseControl risePct={risePct} onChange={setRisePct} />
      </Card>
      <SimulationList
        step={listStep}
        hasIncompleteCosts={projection.incompletePricedItemCount > 0}
        header={scope}
      />
    </>
  );
}

export function SimulationScreen() {
  const t = useText('planning');
  const costing = useFocusedValue(useCosting());
  const { hasAccess } = useTierGate();
  const hasCells = costing.listCells().length > 0;

  let placeholder: ReactNode = null;
  if (!hasAccess(ACCESS_REQUEST)) {
    placeholder = <LockedFeature request={ACCESS_REQUEST} />;
  } else if (!hasCells || costing.records.materials.size === 0) {
    const input = hasCells ? null : findMissingInput(costing);
    placeholder = (
      <MissingInputState
        input={input ?? 'components'}
        icon="tune-vertical"
        message={t('simulation.purpose')}
      />
    );
  }
  return (
    <Screen header={<Header title={t('simulation.title')} />} hasList={placeholder === null}>
      {placeholder ?? <Simulator costing={costing} />}
    </Screen>
  );
}
