import type { BusinessRecords, MonthRecord } from '../records';

export type MonthSnapshot = NonNullable<MonthRecord['snapshot']>;

export interface BasisMonth {
  monthId: string;
  snapshot: MonthSnapshot;
}

type MonthState = Pick<MonthRecord, 'status' | 'snapshot' | 'isExcludedFromBasis'>;

/** The snapshot of a closed month. A reopened month keeps its snapshot too, but only for the terms. */
export function getClosedSnapshot(record: MonthState | null | undefined): MonthSnapshot | null {
  return record?.status === 'closed' ? record.snapshot : null;
}

/** Whether the month is closed, has sale lines and is not excluded. The latest such month is the basis. */
export function canBeBasisMonth(record: MonthState | null | undefined): boolean {
  return !record?.isExcludedFromBasis && (getClosedSnapshot(record)?.items.length ?? 0) > 0;
}

export function findBasisMonth(months: BusinessRecords['months']): BasisMonth | null {
  let basis: BasisMonth | null = null;
  for (const [monthId, { record }] of months) {
    if (record?.snapshot && canBeBasisMonth(record) && (basis === null || monthId > basis.monthId)) {
      basis = { monthId, snapshot: record.snapshot };
    }
  }
  return basis;
}

/** Returns a lookup of the units of a cell's sale line; null when it has none. */
export function indexSnapshotUnits(
  snapshot: Pick<MonthSnapshot, 'channels' | 'items'> | undefined,
): (itemId: string, channelId: string) => string | null {
  const unitsByItemId = new Map(snapshot?.items.map((item) => [item.id, item.units]));
  const indexByChannelId = new Map(snapshot?.channels.map((channel, index) => [channel.id, index]));
  return (itemId, channelId) => unitsByItemId.get(itemId)?.[indexByChannelId.get(channelId) ?? -1] ?? null;
}
