import type Big from 'big.js';

import { groupBy } from '../collections';
import { toBig, ZERO } from '../decimal';
import type { BusinessRecords, MonthData } from '../records';
import { getClosedSnapshot, indexSnapshotUnits, type MonthSnapshot } from './basisMonth';
import { sumPurchaseAmounts } from './monthMaterials';
import { collectMonthSales } from './monthSales';
import { getMonthData, getMonthTerms } from './monthTerms';

/** A figure whose lines changed after closing. The month still shows `closedValue` until it is reopened. */
export type LateEntry = { key: string; closedValue: Big; currentValue: Big } & (
  | { kind: 'sale'; itemName: string; channelName: string }
  | { kind: 'income'; channelName: string }
  /** `materialName` is null for the purchases that name no material. */
  | { kind: 'purchase'; materialName: string | null }
);

/** Each id once. A later value replaces an earlier one. */
function mergeById<Value extends { id: string }>(values: readonly Value[]): Value[] {
  return [...new Map(values.map((value) => [value.id, value])).values()];
}

function listSalesEntries(records: BusinessRecords, monthId: string, closed: MonthSnapshot): LateEntry[] {
  const current = collectMonthSales(records, monthId, getMonthTerms(records, monthId));
  const findClosedUnits = indexSnapshotUnits(closed);
  const findCurrentUnits = indexSnapshotUnits(current);
  const items = mergeById([...current.items, ...closed.items]);

  return mergeById([...current.channels, ...closed.channels]).flatMap(
    ({ id: channelId, name: channelName }) => {
      const [closedIncome, currentIncome] = [closed, current].map(
        (sales) => sales.channels.find((channel) => channel.id === channelId)?.income,
      );
      const entries: LateEntry[] = [
        {
          kind: 'income',
          key: `income:${channelId}`,
          channelName,
          closedValue: toBig(closedIncome ?? ZERO),
          currentValue: toBig(currentIncome ?? ZERO),
        },
      ];
      for (const item of items) {
        const closedUnits = findClosedUnits(item.id, channelId);
        const currentUnits = findCurrentUnits(item.id, channelId);
        if (closedUnits === currentUnits) continue;
        entries.push({
          kind: 'sale',
          key: `sale:${item.id}:${channelId}`,
          itemName: item.name,
          channelName,
          closedValue: toBig(closedUnits ?? ZERO),
          currentValue: toBig(currentUnits ?? ZERO),
        });
      }
      return entries;
    },
  );
}

function listPurchaseEntries(records: BusinessRecords, month: MonthData, closed: MonthSnapshot): LateEntry[] {
  const linesById = groupBy(month.purchaseLines.values(), (line) => line.materialId);
  const closedById = new Map(closed.materials.map((material) => [material.id, material]));
  return [...new Set([...closedById.keys(), ...linesById.keys(), null])].map((id) => {
    const material =
      id && (closedById.get(id) ?? records.materials.get(id) ?? records.deletedMaterials.get(id));
    const closedAmount = id === null ? closed.totals.unitemizedPurchases : closedById.get(id)?.paid;
    return {
      kind: 'purchase',
      key: `purchase:${id ?? ''}`,
      materialName: material ? material.name : null,
      closedValue: toBig(closedAmount ?? ZERO),
      currentValue: sumPurchaseAmounts(linesById.get(id) ?? []),
    };
  });
}

/** The lines that were added, changed or removed after the month was closed. Empty for an open month. */
export function listLateEntries(records: BusinessRecords, monthId: string): LateEntry[] {
  const month = getMonthData(records, monthId);
  const closed = getClosedSnapshot(month.record);
  if (!closed) return [];
  return [
    ...listSalesEntries(records, monthId, closed),
    ...listPurchaseEntries(records, month, closed),
  ].filter((entry) => !entry.closedValue.eq(entry.currentValue));
}
