import type Big from 'big.js';

import type { Costing } from '../costing/costing';
import { type Decimal, divide, getSign, toBig, toNullableBig, toStoredDecimal } from '../decimal';
import { calculatePriceChangePct, getPackQuantity } from '../materials';
import { roundMoney } from '../money';
import {
  type BusinessRecords,
  type Currency,
  getCellId,
  getSaleLineId,
  type Material,
  type MonthData,
  type Payloads,
  type RecordChange,
} from '../records';
import { sortByName } from '../search';
import { getBaseUnit } from '../units';
import { getClosedSnapshot, indexSnapshotUnits } from './basisMonth';
import { createSaleLineChanges } from './monthChanges';
import { getMonthData, getMonthTerms } from './monthTerms';

export interface SaleEntry {
  /** The id of the sale line. */
  id: string;
  itemId: string;
  itemName: string;
  channelId: string;
  channelName: string;
  /** Null until it is entered. */
  units: Big | null;
}

export interface PriceUpdateOffer {
  /** For the material's current pack size, ready to store. */
  packPrice: string;
  /** Null when the material has no price or a price of 0. */
  changePct: Big | null;
}

export function hasMonthEntries({ saleLines, channelIncomes, purchaseLines }: MonthData): boolean {
  return saleLines.size + channelIncomes.size + purchaseLines.size > 0;
}

/** Every cell, and every sale line without one, by item name and then in the channels' order. */
export function listSaleEntries(costing: Costing, monthId: string): SaleEntry[] {
  const { saleLines } = getMonthData(costing.records, monthId);
  const terms = getMonthTerms(costing.records, monthId);
  const itemIds = new Set([
    ...costing.records.items.keys(),
    ...Array.from(saleLines.values(), (line) => line.itemId),
  ]);
  const items = sortByName([...itemIds].sort().map(terms.getItemTerms), (item) => item.name);
  return items.flatMap((item) =>
    terms.channels.flatMap((channel) => {
      const id = getSaleLineId(monthId, item.id, channel.id);
      const units = toNullableBig(saleLines.get(id)?.units);
      if (units === null && !costing.getCell(item.id, channel.id)) return [];
      return [
        { id, itemId: item.id, itemName: item.name, channelId: channel.id, channelName: channel.name, units },
      ];
    }),
  );
}

/** The latest loaded month before `monthId` that has sale lines. */
export function findPreviousSalesMonthId(records: BusinessRecords, monthId: string): string | null {
  const earlierIds = [...records.months]
    .filter(
      ([id, { record, saleLines }]) =>
        id < monthId && (getClosedSnapshot(record)?.items.length ?? saleLines.size),
    )
    .map(([id]) => id);
  return earlierIds.sort().pop() ?? null;
}

/**
 * Fills the cells that have no sale line yet from another month, or from the estimates when `sourceMonthId`
 * is null. Units that were already entered stay.
 */
export function createCopyUnitsChanges(
  costing: Costing,
  monthId: string,
  sourceMonthId: string | null,
): RecordChange[] {
  const { records } = costing;
  const { saleLines } = getMonthData(records, monthId);
  const source = sourceMonthId === null ? null : getMonthData(records, sourceMonthId);
  const closedSource = getClosedSnapshot(source?.record);
  const findClosedUnits = indexSnapshotUnits(closedSource ?? undefined);

  function findSourceUnits(itemId: string, channelId: string): string | null | undefined {
    if (sourceMonthId === null) return records.salesEstimates.get(getCellId(itemId, channelId))?.unitCount;
    if (closedSource) return findClosedUnits(itemId, channelId);
    return source?.saleLines.get(getSaleLineId(sourceMonthId, itemId, channelId))?.units;
  }

  return costing.listCells().flatMap(({ item, channel }) => {
    if (saleLines.has(getSaleLineId(monthId, item.id, channel.id))) return [];
    const units = findSourceUnits(item.id, channel.id) ?? null;
    return createSaleLineChanges(records, { monthId, itemId: item.id, channelId: channel.id, units });
  });
}

/** A line of `packs` of the material's current pack, or an amount only when `material` is null. */
export function createPurchaseLinePayload(
  monthId: string,
  purchase: { material: Material | null; packs: Decimal | null; amount: Decimal },
): Payloads['purchaseLine'] {
  const { material, packs, amount } = purchase;
  return {
    monthId,
    materialId: material?.id ?? null,
    packs: material && packs !== null ? toStoredDecimal(packs) : null,
    packQuantity: material && toStoredDecimal(getPackQuantity(material)),
    baseUnit: material && getBaseUnit(material.packUnit),
    amount: toStoredDecimal(amount),
  };
}

/** The pack price that a purchase implies, when it differs from the material's as displayed. */
export function findPriceUpdateOffer(
  material: Material,
  line: Pick<Payloads['purchaseLine'], 'packs' | 'packQuantity' | 'baseUnit' | 'amount'>,
  currency: Currency,
): PriceUpdateOffer | null {
  const { packs, packQuantity, baseUnit, amount } = line;
  if (packs === null || packQuantity === null || baseUnit !== getBaseUnit(material.packUnit)) return null;
  const quantity = toBig(packs).times(packQuantity);
  if (getSign(quantity) === 0 || getSign(toBig(amount)) === 0) return null;
  const packPrice = divide(getPackQuantity(material).times(amount), quantity);
  const isSamePrice =
    material.packPrice !== null &&
    roundMoney(packPrice, currency).eq(roundMoney(material.packPrice, currency));
  if (isSamePrice) return null;
  return {
    packPrice: toStoredDecimal(packPrice),
    changePct: calculatePriceChangePct(material, { ...material, packPrice }),
  };
}
