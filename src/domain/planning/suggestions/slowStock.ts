import Big from 'big.js';

import { findFirst, groupBy } from '../../collections';
import { type Cell, compareCellNames } from '../../costing/cell';
import type { Costing } from '../../costing/costing';
import {
  compareDecimals,
  divideForComparison,
  getMinimum,
  getSign,
  multiply,
  roundDownToInteger,
  roundForComparison,
  STORAGE_PLACES,
  toBig,
  ZERO,
} from '../../decimal';
import { memoizeByIdentity } from '../../memoize';
import type { BasisMonth } from '../../months/basisMonth';
import type { Material } from '../../records';
import { compareText } from '../../search';
import { getBaseUnit, toDisplayQuantity } from '../../units';
import { findMaterialUsers } from '../materialUsers';
import { type CellOffer, findCellOffer } from './offers';
import type { SlowStockSuggestion } from './types';

/** A snapshot's quantities are cut to this, so a smaller excess is a tie. */
const SNAPSHOT_RESOLUTION = new Big(`1e-${STORAGE_PLACES}`);

interface Surplus {
  material: Material;
  quantity: Big;
}

interface RankedOffer extends CellOffer {
  /** What the offer adds when the stock does not limit it. */
  maxAddedProfit: Big;
}

interface SizedOffer {
  offer: RankedOffer;
  extraUnits: Big;
  addedProfit: Big;
}

/** The materials left over from the basis month in a quantity that the expected sales will not use up. */
function listSurpluses(costing: Costing, { snapshot }: BasisMonth): Surplus[] {
  return snapshot.materials.flatMap(({ id, unit, bought, required }) => {
    const material = costing.records.materials.get(id);
    if (!material || getBaseUnit(material.packUnit) !== unit) return [];
    const quantity = toBig(bought).minus(required);
    const expectedQuantity = costing.getRequiredQuantities().get(id)?.quantity ?? ZERO;
    return compareDecimals(quantity.minus(expectedQuantity), SNAPSHOT_RESOLUTION) >= 0
      ? [{ material, quantity }]
      : [];
  });
}

function rankOffer(cell: Cell): RankedOffer | null {
  const offer = findCellOffer(cell);
  return (
    offer && {
      ...offer,
      maxAddedProfit: roundForComparison(multiply(offer.offerUnitProfit, offer.maxExtraUnits)),
    }
  );
}

function findBestOffer(
  costing: Costing,
  surplus: Surplus,
  findOffer: (cell: Cell) => RankedOffer | null,
): SizedOffer | null {
  const { summaries, getQuantityPerUnit } = findMaterialUsers(costing, surplus.material.id);
  const offers = summaries
    .flatMap((summary) => summary.cells)
    .flatMap((cell) => findOffer(cell) ?? [])
    .sort((left, right) => right.maxAddedProfit.cmp(left.maxAddedProfit));

  let best: SizedOffer | null = null;
  for (const offer of offers) {
    // The offers are in descending order of their upper bound, so no later one can do better.
    if (compareDecimals(offer.maxAddedProfit, best?.addedProfit ?? ZERO) < 0) break;
    const { cell, maxExtraUnits, offerUnitProfit } = offer;
    const quantityPerUnit = multiply(getQuantityPerUnit(cell.cost), cell.formula.terms.usageFactor);
    if (getSign(quantityPerUnit) === 0) continue;
    const extraUnits = getMinimum(
      roundDownToInteger(divideForComparison(surplus.quantity, quantityPerUnit)),
      maxExtraUnits,
    );
    const addedProfit = multiply(offerUnitProfit, extraUnits);
    if (
      !best ||
      (compareDecimals(best.addedProfit, addedProfit) || compareCellNames(cell, best.offer.cell)) < 0
    ) {
      best = { offer, extraUnits, addedProfit };
    }
  }
  return best;
}

export function listSlowStockOffers(costing: Costing, cells: readonly Cell[]): SlowStockSuggestion[] {
  const { basisMonth } = costing;
  if (!basisMonth) return [];
  const eligibleCells = new Set(cells);
  const findOffer = memoizeByIdentity((cell: Cell) => (eligibleCells.has(cell) ? rankOffer(cell) : null));

  const suggestions = listSurpluses(costing, basisMonth).flatMap((surplus): SlowStockSuggestion[] => {
    const best = findBestOffer(costing, surplus, findOffer);
    if (!best) return [];
    const { material } = surplus;
    const { cell, offerPrice, offerUnitProfit } = best.offer;
    return [
      {
        kind: 'slowStock',
        targets: [material, cell.item, cell.channel],
        addedProfit: best.addedProfit,
        suggestedPrice: offerPrice,
        cell,
        material,
        surplus: toDisplayQuantity(surplus.quantity, getBaseUnit(material.packUnit)),
        basisMonthId: basisMonth.monthId,
        offerPrice,
        offerUnitProfit,
        extraUnits: best.extraUnits,
      },
    ];
  });

  // The same extra sales cannot be counted twice, so a cell keeps only its best offer.
  return [...groupBy(suggestions, (suggestion) => suggestion.cell).values()].flatMap(
    (cellSuggestions) =>
      findFirst(
        cellSuggestions,
        (left, right) =>
          compareDecimals(right.addedProfit, left.addedProfit) ||
          compareText(left.material.name, right.material.name) ||
          compareText(left.material.id, right.material.id),
      ) ?? [],
  );
}
