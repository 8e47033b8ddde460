import { addMonths, getMonthStart } from '@/domain/calendar';
import { createCosting } from '@/domain/costing';
import { createClosedMonthPayload } from '@/domain/months';
import type { BusinessRecords, Component, Item, MonthRecord, RecordChange } from '@/domain/records';

import { type RecordLists, toBusinessRecords, toRecordChanges } from './recordLists';

/** A `*.business.json` file: the records without sync fields, icons, row order, month totals and snapshots. */
export interface BusinessFile extends Omit<RecordLists, 'items' | 'components' | 'monthRecords'> {
  /** Today's date for the calculation, `YYYY-MM-DD`. */
  asOfDate: string;
  simulationPct: string;
  items?: readonly (Omit<Item, 'iconName'> & Partial<Pick<Item, 'iconName'>>)[];
  components?: readonly Omit<Component, 'sortIndex'>[];
  monthRecords?: readonly Pick<MonthRecord, 'id' | 'month' | 'status' | 'isExcludedFromBasis'>[];
}

/** Fills in the fields that a file leaves out, and closes its closed months with the file's own terms. */
export function toRecordLists(file: BusinessFile): RecordLists {
  const lists: RecordLists = {
    ...file,
    items: file.items?.map((item) => ({ iconName: null, ...item })),
    components: file.components?.map((component, sortIndex) => ({ ...component, sortIndex })),
    monthRecords: [],
  };
  const costing = createCosting(toBusinessRecords(lists));
  const monthRecords = file.monthRecords
    ?.filter((record) => record.status === 'closed')
    .map(({ id, isExcludedFromBasis }) => {
      const now = getMonthStart(addMonths(id, 1), file.business.country);
      return { id, ...createClosedMonthPayload(costing, id, { now, isExcludedFromBasis }) };
    });
  return { ...lists, monthRecords };
}

export function loadCase(file: BusinessFile): BusinessRecords {
  return toBusinessRecords(toRecordLists(file));
}

/** The save that puts the business on a phone. */
export function createCaseChanges(file: BusinessFile): RecordChange[] {
  return toRecordChanges(toRecordLists(file));
}
