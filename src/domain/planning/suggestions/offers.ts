import Big from 'big.js';

import type { Cell } from '../../costing/cell';
import { calculateUnitProfit } from '../../costing/profitFormula';
import { roundUpToInteger } from '../../decimal';
import { roundUpToPriceStep } from '../../money';

const OFFER_PRICE_FACTOR = new Big('0.8');
const MAX_UPLIFT_FACTOR = new Big('0.2');

export interface CellOffer {
  cell: Cell;
  offerPrice: Big;
  offerUnitProfit: Big;
  /** An offer is assumed to add at most a fifth to the cell's sales. */
  maxExtraUnits: Big;
}

/** Null when rounding to the price step leaves no discount. */
export function findCellOffer(cell: Cell): CellOffer | null {
  const offerPrice = roundUpToPriceStep(cell.price.times(OFFER_PRICE_FACTOR), cell.formula.currency);
  if (offerPrice.gte(cell.price)) return null;
  return {
    cell,
    offerPrice,
    offerUnitProfit: calculateUnitProfit(cell.formula, offerPrice),
    maxExtraUnits: roundUpToInteger(cell.expectedUnits.times(MAX_UPLIFT_FACTOR)),
  };
}
