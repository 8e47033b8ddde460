import { useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { roundDownToInteger } from '@/domain/decimal';
import type { Simulation } from '@/domain/planning';
import type { BusinessRecords } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import { ScopeSheet } from './ScopeSheet';

interface SimulationScopeProps {
  materials: BusinessRecords['materials'];
  simulation: Simulation;
  /** Empty for all materials. */
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

/** Shows and changes which materials the rise applies to. */
export function SimulationScope({ materials, simulation, selectedIds, onChange }: SimulationScopeProps) {
  const t = useText('planning');
  const tCommon = useText('common');
  const format = useFormat();
  // Non-null while the sheet is open. The simulation is prepared once, when it closes.
  const [draftIds, setDraftIds] = useState<ReadonlySet<string> | null>(null);
  const options = useMemo(() => [...materials.values()], [materials]);
  const names = [...selectedIds].flatMap((id) => materials.get(id)?.name ?? []);
  const { zeroNetRisePct } = simulation;

  function toggleMaterial(materialId: string | null) {
    const ids = new Set(materialId === null ? [] : draftIds);
    if (materialId !== null && !ids.delete(materialId)) ids.add(materialId);
    setDraftIds(ids);
  }

  function closeSheet() {
    if (draftIds) onChange(draftIds);
    setDraftIds(null);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="package-variant-closed"
          title={names.length === 0 ? t('simulation.allMaterials') : format.names(names)}
          subtitle={
            zeroNetRisePct
              ? t('simulation.zeroNet', { percent: format.percent(roundDownToInteger(zeroNetRisePct)) })
              : t('simulation.scopeHint')
          }
          hasChevron
          onPress={() => setDraftIds(selectedIds)}
        />
      </RowGroup>
      {draftIds && (
        <ScopeSheet
          title={t('simulation.scopeTitle')}
          role="checkbox"
          options={options}
          allLabel={t('simulation.allMaterials')}
          selectedIds={draftIds}
          onSelect={toggleMaterial}
          onClose={closeSheet}
          footer={<Button label={tCommon('done')} onPress={closeSheet} />}
        />
      )}
    </>
  );
}
