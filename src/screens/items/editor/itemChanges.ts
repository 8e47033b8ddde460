import { getChangedFields } from '@/components/forms/getChangedFields';
import { createCellPriceChange, validateNesting, type Costing, type NestingError } from '@/domain/costing';
import { toNullableStoredDecimal } from '@/domain/decimal';
import { getCellId, type BusinessRecords, type RecordChange } from '@/domain/records';
import type { Result } from '@/domain/result';

import type { ItemValues } from './itemForm';

type Row = ItemValues['rows'][number];

export interface ItemEdit {
  itemId: string;
  /** The form as it opened; null for a new item. */
  initial: ItemValues | null;
  edited: ItemValues;
  /** The item that a new one is a copy of. */
  sourceItemId?: string;
}

const NO_JOB_COMMISSION = { commissionPerJob: '0', jobCommissionPct: '0' };

function createRowChanges(costing: Costing, { itemId, initial, edited }: ItemEdit) {
  const initialRows = new Map(initial?.rows.map((row) => [row.id, row]));
  const editedIds = new Set(edited.rows.map((row) => row.id));
  const currentRows = costing.itemCosts.graph.listComponents(itemId);
  const rowsAfterSave = new Map<string, Row>(currentRows.map((row) => [row.id, row]));
  const changes: RecordChange[] = [];
  let sortIndex = currentRows.at(-1)?.sortIndex ?? -1;

  for (const id of initialRows.keys()) {
    if (editedIds.has(id)) continue;
    changes.push({ action: 'delete', type: 'component', id });
    rowsAfterSave.delete(id);
  }
  for (const row of edited.rows) {
    const { id, refType, refId, quantity, unit } = row;
    const initialRow = initialRows.get(id);
    if (initialRow?.quantity === quantity && initialRow.unit === unit) continue;
    rowsAfterSave.set(id, row);
    if (initialRow) {
      // A quantity means nothing without its unit, so the two are written together.
      changes.push({ action: 'update', type: 'component', id, fields: { quantity, unit } });
    } else {
      sortIndex += 1;
      const payload = { itemId, refType, refId, quantity, unit, sortIndex };
      changes.push({ action: 'put', type: 'component', id, payload });
    }
  }
  return { changes, rowsAfterSave: [...rowsAfterSave.values()] };
}

/** A copy is sold where its source is. It takes the source's channel prices only with the same base price. */
function createCopiedPriceChanges(records: BusinessRecords, edit: ItemEdit): RecordChange[] {
  const source = edit.sourceItemId === undefined ? undefined : records.items.get(edit.sourceItemId);
  if (!source) return [];
  const hasSameBasePrice = toNullableStoredDecimal(source.basePrice) === edit.edited.fields.basePrice;
  return [...records.channels.keys()].flatMap((channelId) => {
    const sourcePrice = records.channelPrices.get(getCellId(source.id, channelId));
    if (!sourcePrice) return [];
    const fields = { price: hasSameBasePrice ? sourcePrice.price : null, isOffered: sourcePrice.isOffered };
    return [createCellPriceChange(records, edit.itemId, channelId, fields)];
  });
}

function getItemUpdate(records: BusinessRecords, itemId: string, initial: ItemValues, edited: ItemValues) {
  const fields = getChangedFields(initial.fields, edited.fields);
  if ('batchYield' in fields || 'yieldUnit' in fields) {
    Object.assign(fields, { batchYield: edited.fields.batchYield, yieldUnit: edited.fields.yieldUnit });
  }
  const current = records.items.get(itemId) ?? records.deletedItems.get(itemId);
  const merged = { ...edited.fields, ...current, ...fields };
  // Another device may have changed the kind or the commission, and only a service may have one.
  const hasCommission = merged.commissionPerJob !== '0' || merged.jobCommissionPct !== '0';
  if (merged.kind !== 'service' && hasCommission) Object.assign(fields, NO_JOB_COMMISSION);
  return { fields, merged };
}

/**
 * The changes that the owner made in the editor, and no others. `costing` must be that of the current
 * records, because the nesting is checked on the result of merging the edit into them.
 */
export function createItemChanges(costing: Costing, edit: ItemEdit): Result<RecordChange[], NestingError> {
  const { records } = costing;
  const { itemId: id, initial, edited } = edit;
  const update = initial && getItemUpdate(records, id, initial, edited);
  const { changes: rowChanges, rowsAfterSave } = createRowChanges(costing, edit);
  const { name, kind } = update?.merged ?? edited.fields;
  const error = validateNesting(costing, { id, name, kind }, rowsAfterSave);
  if (error) return { ok: false, error };

  const itemChange: RecordChange = update
    ? { action: 'update', type: 'item', id, fields: update.fields }
    : { action: 'put', type: 'item', id, payload: { ...edited.fields, archived: false } };
  return { ok: true, value: [itemChange, ...rowChanges, ...createCopiedPriceChanges(records, edit)] };
}
