import { type Costing, createCosting } from '@/domain/costing';
import type { RecordChange } from '@/domain/records';
import { type RecordLists, toRecordChanges } from '@dev/cases/recordLists';

import { TestDevice } from './testDevice';

export interface SavedBusiness {
  readonly costing: Costing;
  /** Saves through the real storage, and returns the model that follows from the previous one. */
  save(changes: readonly RecordChange[]): Promise<Costing>;
}

export async function saveBusiness(lists: RecordLists): Promise<SavedBusiness> {
  const device = new TestDevice();
  await device.save(toRecordChanges(lists));
  await device.recordState.loadAllMonths();
  let costing = createCosting(device.records);
  return {
    get costing() {
      return costing;
    },
    async save(changes) {
      await device.save(changes);
      costing = createCosting(device.records, costing);
      return costing;
    },
  };
}
