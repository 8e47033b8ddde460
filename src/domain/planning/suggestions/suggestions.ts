import type Big from 'big.js';

import { type Cell, compareCellNames } from '../../costing/cell';
import type { Costing } from '../../costing/costing';
import { createSellingPriceChange } from '../../costing/priceChanges';
import { findPriceForProfit, getTotalCommissionShare } from '../../costing/profitFormula';
import { getSign, HUNDRED, isZero, toBig, toStoredDecimal, ZERO } from '../../decimal';
import { roundMoney } from '../../money';
import type { BusinessRecords, RecordChange } from '../../records';
import { compareText } from '../../search';
import { calculateQuadrants } from '../quadrants';
import { calculateRadar } from '../radar';
import { listBundles } from './bundles';
import { listPriceRises } from './priceRises';
import { listSlowStockOffers } from './slowStock';
import type { PriceRiseSuggestion, Suggestion, SupplierRiseSuggestion } from './types';

export interface RankedSuggestions {
  /** The highest added profit first. */
  active: Suggestion[];
  dismissed: Suggestion[];
  /** The highest of both lists together. */
  top: Suggestion | null;
}

/** A loss that no price can fix, because the percentage commissions take the whole price after VAT. */
export interface UnfixableLoss {
  cell: Cell;
  /** The channel's and the job's commission together, as a percentage of the price after VAT. */
  commissionPct: Big;
}

export function isPriceRise(suggestion: Suggestion): suggestion is PriceRiseSuggestion {
  return suggestion.kind === 'price' || suggestion.kind === 'deliveryPrice';
}

export function listTargetIds(suggestion: Suggestion): string[] {
  return suggestion.targets.map((target) => target.id);
}

/** Stable across recalculations, and the id of the suggestion's dismissal. */
export function getSuggestionId(suggestion: Suggestion): string {
  return [suggestion.kind, ...listTargetIds(suggestion)].join(':');
}

function listEligibleCells(costing: Costing): Cell[] {
  return costing.listCells().filter((cell) => !cell.isIncomplete && !isZero(cell.price));
}

function listSupplierRises(costing: Costing, dayId: string): SupplierRiseSuggestion[] {
  return calculateRadar(costing, dayId).entries.map((radarEntry) => ({
    kind: 'supplierRise',
    targets: [radarEntry.material],
    addedProfit: radarEntry.monthlyImpact.neg(),
    suggestedPrice: null,
    radarEntry,
  }));
}

function compareTargetNames(left: Suggestion, right: Suggestion): number {
  for (const [index, target] of left.targets.entries()) {
    const otherTarget = right.targets[index];
    const order = otherTarget ? compareText(target.name, otherTarget.name) : 1;
    if (order !== 0) return order;
  }
  return left.targets.length - right.targets.length;
}

/** A supplier rise proposes no price, so its dismissal holds until the material's own price changes. */
function getDismissedPrice(suggestion: Suggestion): string {
  return toStoredDecimal(suggestion.suggestedPrice ?? suggestion.radarEntry.currentPrice.amount);
}

function isDismissed({ suggestionDismissals }: BusinessRecords, suggestion: Suggestion): boolean {
  const dismissal = suggestionDismissals.get(getSuggestionId(suggestion));
  if (!dismissal) return false;
  return (
    dismissal.suggestedPrice === null || toBig(dismissal.suggestedPrice).eq(getDismissedPrice(suggestion))
  );
}

/** `dayId` is today in the business's time zone. */
export function rankSuggestions(costing: Costing, dayId: string): RankedSuggestions {
  const { records } = costing;
  const cells = listEligibleCells(costing);
  const candidates: Suggestion[] = [
    ...listPriceRises(cells),
    ...listSupplierRises(costing, dayId),
    ...listSlowStockOffers(costing, cells),
    ...listBundles(cells, calculateQuadrants(costing)),
  ];
  const sorted = candidates
    .filter(
      (suggestion) =>
        getSign(suggestion.addedProfit) > 0 || (isPriceRise(suggestion) && suggestion.cell.isLoss),
    )
    .map((suggestion) => ({
      suggestion,
      profit: roundMoney(suggestion.addedProfit, records.business.currency),
    }))
    .sort(
      (left, right) =>
        right.profit.cmp(left.profit) ||
        compareTargetNames(left.suggestion, right.suggestion) ||
        compareText(getSuggestionId(left.suggestion), getSuggestionId(right.suggestion)),
    );

  const ranked: RankedSuggestions = { active: [], dismissed: [], top: sorted[0]?.suggestion ?? null };
  for (const { suggestion } of sorted) {
    ranked[isDismissed(records, suggestion) ? 'dismissed' : 'active'].push(suggestion);
  }
  return ranked;
}

export function listUnfixableLosses(costing: Costing): UnfixableLoss[] {
  return listEligibleCells(costing)
    .filter((cell) => cell.isLoss && findPriceForProfit(cell.formula, ZERO) === null)
    .sort(compareCellNames)
    .map((cell) => ({ cell, commissionPct: getTotalCommissionShare(cell.formula).times(HUNDRED) }));
}

/** Hides the suggestion until its proposal changes. */
export function createDismissChanges(suggestion: Suggestion): RecordChange[] {
  const payload = {
    kind: suggestion.kind,
    targetIds: listTargetIds(suggestion),
    suggestedPrice: getDismissedPrice(suggestion),
  };
  return [{ action: 'put', type: 'suggestionDismissal', id: getSuggestionId(suggestion), payload }];
}

export function createRestoreChanges(suggestion: Suggestion): RecordChange[] {
  return [{ action: 'delete', type: 'suggestionDismissal', id: getSuggestionId(suggestion) }];
}

/** Sets the price in the cell's channel alone. */
export function createApplyPriceChanges(records: BusinessRecords, cell: Cell, price: Big): RecordChange[] {
  return [createSellingPriceChange(records, cell.item.id, cell.channel.id, price)];
}
