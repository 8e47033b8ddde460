import { LockedFeature } from '@/components/business/LockedFeature';
import { useSave } from '@/components/business/useSave';
import { RowGroup } from '@/components/ui/Card';
import { createExcludeMonthChanges, getMonthData } from '@/domain/months';
import { useRecords } from '@/stores/useRecords';

import { ExclusionSwitch } from './result/ExclusionSwitch';

/** A closed month's units override the estimates on every tier, so its exclusion switch is never locked. */
export function LockedMonth({ monthId }: { monthId: string }) {
  const save = useSave();
  const { record } = getMonthData(useRecords(), monthId);
  return (
    <>
      <LockedFeature request={{ kind: 'month', monthId }} />
      {record?.status === 'closed' && (
        <RowGroup>
          <ExclusionSwitch
            value={record.isExcludedFromBasis}
            onChange={(isExcluded) => void save(createExcludeMonthChanges(monthId, isExcluded))}
          />
        </RowGroup>
      )}
    </>
  );
}
