import Big from 'big.js';

import { findFirst, groupBy } from '../../collections';
import { type Cell, compareCellNames } from '../../costing/cell';
import { calculateUnitProfit, findPriceForMargin, findPriceForProfit } from '../../costing/profitFormula';
import {
  calculatePercentage,
  compareDecimals,
  divide,
  getMaximum,
  getMinimum,
  getSign,
  HUNDRED,
  isZero,
  multiply,
  roundDownToInteger,
  sumBy,
  ZERO,
} from '../../decimal';
import { roundUpToPriceStep } from '../../money';
import type { PriceRiseSuggestion, PriceSuggestion } from './types';

const FIRST_STEP_FACTOR = new Big('1.2');

type PriceRise = Omit<PriceSuggestion, 'kind' | 'targetMarginPct'>;

/** The channel's median margin, or 0 when that is negative. Every cell has a price above 0. */
function calculateTargetMarginPct(cells: readonly Cell[]): Big {
  const sorted = [...cells].sort((left, right) => (left.marginPct ?? ZERO).cmp(right.marginPct ?? ZERO));
  const middleCells = sorted.slice(Math.floor((sorted.length - 1) / 2), Math.floor(sorted.length / 2) + 1);
  // Target prices are calculated from the median, so it needs more places than `marginPct` has.
  const marginTotal = sumBy(middleCells, (cell) => divide(cell.unitProfit.times(HUNDRED), cell.netPrice));
  return getMaximum(divide(marginTotal, String(middleCells.length)), ZERO);
}

function findReferenceCell(itemCells: readonly Cell[]): Cell | null {
  return findFirst(
    itemCells.filter((cell) => cell.channel.kind !== 'deliveryApp'),
    (left, right) =>
      right.expectedUnits.cmp(left.expectedUnits) ||
      compareDecimals(right.unitProfit, left.unitProfit) ||
      compareCellNames(left, right),
  );
}

function planPriceRise(cell: Cell, targetPrice: Big): PriceRise {
  const { formula } = cell;
  let firstStep = roundUpToPriceStep(cell.price.times(FIRST_STEP_FACTOR), formula.currency);
  if (getSign(cell.unitProfit) < 0)
    firstStep = getMaximum(firstStep, findPriceForProfit(formula, ZERO) ?? ZERO);
  const suggestedPrice = getMinimum(firstStep, targetPrice);
  const newUnitProfit = calculateUnitProfit(formula, suggestedPrice);
  const addedProfit = multiply(newUnitProfit.minus(cell.unitProfit), cell.expectedUnits);
  return {
    targets: [cell.item, cell.channel],
    addedProfit,
    cell,
    suggestedPrice,
    targetPrice,
    newUnitProfit,
  };
}

function suggestPriceRise(
  cell: Cell,
  referenceCell: Cell | null,
  targetMarginPct: Big,
): PriceRiseSuggestion | null {
  if (
    cell.channel.kind === 'deliveryApp' &&
    referenceCell &&
    getSign(referenceCell.unitProfit) > 0 &&
    compareDecimals(cell.unitProfit, referenceCell.unitProfit) < 0
  ) {
    const targetPrice = findPriceForProfit(cell.formula, referenceCell.unitProfit);
    return targetPrice && { kind: 'deliveryPrice', referenceCell, ...planPriceRise(cell, targetPrice) };
  }
  if (compareDecimals(cell.marginPct ?? ZERO, targetMarginPct) >= 0) return null;
  const targetPrice = findPriceForMargin(cell.formula, targetMarginPct);
  return targetPrice && { kind: 'price', targetMarginPct, ...planPriceRise(cell, targetPrice) };
}

export function listPriceRises(cells: readonly Cell[]): PriceRiseSuggestion[] {
  const targetMarginsByChannel = new Map(
    Array.from(
      groupBy(cells, (cell) => cell.channel),
      ([channel, channelCells]) => [channel, calculateTargetMarginPct(channelCells)],
    ),
  );
  return [...groupBy(cells, (cell) => cell.item).values()].flatMap((itemCells) => {
    const referenceCell = findReferenceCell(itemCells);
    return itemCells
      .filter((cell) => cell.isLoss || !isZero(cell.expectedUnits))
      .flatMap(
        (cell) =>
          suggestPriceRise(cell, referenceCell, targetMarginsByChannel.get(cell.channel) ?? ZERO) ?? [],
      );
  });
}

export interface PriceRiseOutcome {
  unitProfit: Big;
  addedProfit: Big;
  /**
   * The whole percentage of its sales that the cell can lose and still earn what it does today. Null when it
   * earns nothing today, so that any number of sales is better.
   */
  affordableSalesLossPct: Big | null;
}

/** What a cell would earn at a higher price, such as a suggestion's first step or its target. */
export function calculatePriceRiseOutcome(cell: Cell, price: Big): PriceRiseOutcome {
  const unitProfit = calculateUnitProfit(cell.formula, price);
  const profitDifference = unitProfit.minus(cell.unitProfit);
  const lossPct = getSign(cell.unitProfit) > 0 ? calculatePercentage(profitDifference, unitProfit) : null;
  return {
    unitProfit,
    addedProfit: multiply(profitDifference, cell.expectedUnits),
    affordableSalesLossPct: lossPct && roundDownToInteger(lossPct),
  };
}
