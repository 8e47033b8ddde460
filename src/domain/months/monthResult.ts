import type Big from 'big.js';

import type { Costing } from '../costing/costing';
import { calculatePercentage, isZero, sumBy, toBig, toNullableBig, ZERO } from '../decimal';
import { calculateRoundingDifference } from '../money';
import type { BaseUnit, Currency } from '../records';
import { compareText } from '../search';
import { getClosedSnapshot, type MonthSnapshot } from './basisMonth';
import { type ChannelSales, summarizeChannelSales } from './monthSales';
import { getMonthData } from './monthTerms';
import { getMonthSnapshot } from './snapshot';

const INCOME_TOLERANCE = '0.1';

/** `actualNetProfit` is `incomeTotal` minus the seven amounts after it, plus `roundingDifference` as displayed. */
export interface MonthTotals {
  incomeTotal: Big;
  vat: Big;
  commission: Big;
  fixedFees: Big;
  packagingCost: Big;
  jobCommission: Big;
  purchasesTotal: Big;
  monthlyFixedCost: Big;
  roundingDifference: Big;
  actualNetProfit: Big;

  /** The materials that the sale lines required, at month-end prices. */
  requiredCost: Big;
  /** `purchasesTotal` − `requiredCost` */
  materialVariance: Big;
  /** The part of `purchasesTotal` that names no material. */
  unitemizedPurchases: Big;
  /** Items sold with an incomplete cost. When above 0, `requiredCost` is a lower bound. */
  incompleteItemCount: number;
}

export type ClosingWarning =
  | { code: 'noSales' | 'noIncome' | 'noPurchases' }
  /** `differencePct` is signed, and null when no income is expected. */
  | { code: 'incomeMismatch'; channel: ChannelSales; differencePct: Big | null };

export interface MonthResult extends MonthTotals {
  monthId: string;
  isClosed: boolean;
  closedAt: string | null;
  isExcludedFromBasis: boolean;
  /** A reopened month that is still calculated with the terms it was closed with. */
  usesKeptTerms: boolean;
  unitCount: Big;
  channels: ChannelSales[];
  /** What closing asks the owner to confirm. */
  warnings: ClosingWarning[];
  snapshot: MonthSnapshot;
}

export interface MaterialVariance {
  materialId: string;
  name: string;
  baseUnit: BaseUnit;
  purchasedQuantity: Big;
  purchasedAmount: Big;
  requiredQuantity: Big;
  /** Null when the material had no price. */
  requiredCost: Big | null;
  /** `purchasedAmount` − `requiredCost` */
  variance: Big;
}

export interface ItemSales {
  itemId: string;
  name: string;
  unitCount: Big;
  /** Σ units × price */
  sales: Big;
}

export function readMonthTotals({ totals, terms }: MonthSnapshot, currency: Currency): MonthTotals {
  const deductions = {
    vat: toBig(totals.vat),
    commission: toBig(totals.commission),
    fixedFees: toBig(totals.fixedFees),
    packagingCost: toBig(totals.packagingCost),
    jobCommission: toBig(totals.jobCommission),
    purchasesTotal: toBig(totals.purchasesTotal),
    monthlyFixedCost: toBig(terms.monthlyFixedCost),
  };
  const incomeTotal = toBig(totals.incomeTotal);
  const actualNetProfit = toBig(totals.actualNetProfit);
  const parts = [incomeTotal, ...Object.values(deductions).map((amount) => amount.neg())];
  return {
    ...deductions,
    incomeTotal,
    actualNetProfit,
    roundingDifference: calculateRoundingDifference(actualNetProfit, parts, currency),
    requiredCost: toBig(totals.requiredCost),
    materialVariance: toBig(totals.materialVariance),
    unitemizedPurchases: toBig(totals.unitemizedPurchases),
    incompleteItemCount: totals.incompleteItemCount,
  };
}

/** The warning for a channel whose income differs from units × price by over 10%. */
export function findIncomeMismatch(channel: ChannelSales): ClosingWarning | null {
  const difference = (channel.income ?? ZERO).minus(channel.expectedIncome);
  if (difference.abs().lte(channel.expectedIncome.times(INCOME_TOLERANCE))) return null;
  return {
    code: 'incomeMismatch',
    channel,
    differencePct: calculatePercentage(difference, channel.expectedIncome),
  };
}

function listClosingWarnings(
  totals: MonthTotals,
  channels: ChannelSales[],
  hasSaleLines: boolean,
): ClosingWarning[] {
  const hasIncome = !isZero(totals.incomeTotal);
  const warnings: ClosingWarning[] = [];
  if (!hasSaleLines) warnings.push({ code: 'noSales' });
  if (!hasIncome) warnings.push({ code: 'noIncome' });
  if (isZero(totals.purchasesTotal)) warnings.push({ code: 'noPurchases' });
  // When one side is missing altogether, a mismatch in every channel would only repeat that.
  if (hasSaleLines && hasIncome)
    warnings.push(...channels.flatMap((channel) => findIncomeMismatch(channel) ?? []));
  return warnings;
}

/** A closed month comes from its snapshot alone. An open one is calculated from its lines. */
export function getMonthResult(costing: Costing, monthId: string): MonthResult {
  const { record } = getMonthData(costing.records, monthId);
  const snapshot = getMonthSnapshot(costing, monthId);
  const totals = readMonthTotals(snapshot, costing.records.business.currency);
  const channels = summarizeChannelSales(snapshot);
  const isClosed = getClosedSnapshot(record) !== null;
  return {
    ...totals,
    monthId,
    isClosed,
    closedAt: record?.closedAt ?? null,
    isExcludedFromBasis: record?.isExcludedFromBasis ?? false,
    usesKeptTerms: !isClosed && Boolean(record?.snapshot),
    unitCount: sumBy(channels, (channel) => channel.unitCount),
    channels,
    warnings: listClosingWarnings(totals, channels, snapshot.items.length > 0),
    snapshot,
  };
}

/** The largest variance first. Empty unless some purchases are itemized. */
export function listMaterialVariances({ materials }: MonthSnapshot): MaterialVariance[] {
  if (materials.every((material) => material.paid === '0' && material.bought === '0')) return [];
  return materials
    .map((material) => ({
      materialId: material.id,
      name: material.name,
      baseUnit: material.unit,
      purchasedQuantity: toBig(material.bought),
      purchasedAmount: toBig(material.paid),
      requiredQuantity: toBig(material.required),
      requiredCost: toNullableBig(material.cost),
      variance: toBig(material.paid).minus(material.cost ?? ZERO),
    }))
    .sort((left, right) => right.variance.cmp(left.variance) || compareText(left.name, right.name));
}

/** The largest sales first. */
export function listItemSales({ items }: MonthSnapshot): ItemSales[] {
  return items
    .map(({ id, name, units, prices }) => ({
      itemId: id,
      name,
      unitCount: sumBy(units, (unitCount) => toBig(unitCount ?? ZERO)),
      sales: sumBy(units.entries(), ([index, unitCount]) =>
        toBig(unitCount ?? ZERO).times(prices[index] ?? ZERO),
      ),
    }))
    .sort((left, right) => right.sales.cmp(left.sales) || compareText(left.name, right.name));
}
