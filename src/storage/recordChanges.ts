import type { RecordChange } from '@/domain/records';

import type { ReplicaState } from './manifest';
import type { RecordDatabase } from './recordDatabase';
import {
  getPartitionKey,
  isJsonEqual,
  type Payload,
  type RecordVersion,
  type StoredRecord,
} from './storedRecord';

export type RecordContent = Pick<RecordVersion, 'isDeleted' | 'payload'>;

/** Stamps an edit so that it beats the version that it replaces, however slow the device's clock is. */
export function stampEdit(
  { type, id }: Pick<StoredRecord, 'type' | 'id'>,
  current: StoredRecord | undefined,
  { isDeleted, payload }: RecordContent,
  replica: ReplicaState,
  deviceTime: number,
): StoredRecord {
  return {
    type,
    id,
    updatedAt: Math.max(Math.round(deviceTime + replica.clockOffsetMs), (current?.updatedAt ?? 0) + 1),
    deviceId: replica.deviceId,
    isDeleted,
    payload,
    pendingReason: 'edit',
    baseUpdatedAt: current?.pendingReason === 'edit' ? current.baseUpdatedAt : current?.updatedAt,
    lostVersion: current?.lostVersion,
  };
}

/** The fields that `change` writes. An entity passed as a payload brings an `id`, which is not a field. */
function getWrittenFields(change: RecordChange): Payload {
  if (change.action === 'delete') return {};
  const entries = Object.entries(change.action === 'put' ? change.payload : change.fields);
  return Object.fromEntries(entries.filter(([name, value]) => name !== 'id' && value !== undefined));
}

async function findCurrentRecord(
  database: RecordDatabase,
  change: RecordChange,
): Promise<StoredRecord | undefined> {
  const { type, id } = change;
  if (type !== 'purchaseLine' || change.action === 'put') {
    return database.readRecord(getPartitionKey({ type, id, payload: getWrittenFields(change) }), id);
  }
  // The id of a purchase line does not name its month, and recent months are the likeliest.
  const partitionKeys = Object.keys(database.manifest.partitions).filter((key) => key.startsWith(`${type}/`));
  for (const partitionKey of partitionKeys.sort().reverse()) {
    const record = await database.readRecord(partitionKey, id);
    if (record) return record;
  }
  return undefined;
}

function applyChange(content: RecordContent | undefined, change: RecordChange): RecordContent | undefined {
  if (change.action === 'delete') return content && { isDeleted: true, payload: content.payload };
  if (change.action === 'update' && !content) {
    throw new Error(`Cannot update ${change.type} ${change.id}: the record does not exist`);
  }
  // A put also merges, which preserves the fields that only a newer app version knows.
  const payload = { ...content?.payload, ...getWrittenFields(change) };
  if (content && payload.monthId !== content.payload.monthId) {
    throw new Error(`Cannot change monthId of ${change.type} ${change.id}: it selects the partition`);
  }
  return { isDeleted: false, payload };
}

/** The change that turns `after` back into `before`, or null when they are equal. */
function getInverseChange(
  { type, id }: RecordChange,
  before: RecordContent | undefined,
  after: RecordContent,
): RecordChange | null {
  const changedFields = Object.entries(before?.payload ?? {}).filter(
    ([name, value]) => !isJsonEqual(value, after.payload[name]),
  );
  if (!before || before.isDeleted) return after.isDeleted ? null : { action: 'delete', type, id };
  if (!after.isDeleted && isJsonEqual(before.payload, after.payload)) return null;
  return { action: 'update', type, id, fields: Object.fromEntries(changedFields) };
}

interface Edit {
  change: RecordChange;
  current: StoredRecord | undefined;
  content: RecordContent | undefined;
}

/** Resolves `changes` against the stored records. Changes whose net effect is nothing are left out. */
export async function prepareSave(
  database: RecordDatabase,
  changes: readonly RecordChange[],
  deviceTime: number,
): Promise<{ records: StoredRecord[]; inverseChanges: RecordChange[] }> {
  const edits = new Map<string, Edit>();
  for (const change of changes) {
    const key = `${change.type}/${change.id}`;
    const earlierEdit = edits.get(key);
    const current = earlierEdit ? earlierEdit.current : await findCurrentRecord(database, change);
    edits.set(key, { change, current, content: applyChange(earlierEdit?.content ?? current, change) });
  }

  const records: StoredRecord[] = [];
  const inverseChanges: RecordChange[] = [];
  for (const { change, current, content } of edits.values()) {
    const inverseChange = content && getInverseChange(change, current, content);
    if (!inverseChange) continue;
    records.push(stampEdit(change, current, content, database.manifest.replica, deviceTime));
    inverseChanges.push(inverseChange);
  }
  return { records, inverseChanges };
}
