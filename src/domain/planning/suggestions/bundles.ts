import { findFirst, groupBy } from '../../collections';
import { type Cell, compareCellNames } from '../../costing/cell';
import { compareDecimals, getMinimum, getSign, multiply, roundDownToInteger } from '../../decimal';
import type { Item } from '../../records';
import type { Quadrants } from '../quadrants';
import { findCellOffer } from './offers';
import type { BundleSuggestion } from './types';

/** The share of the primary item's buyers who are assumed to take the bundle. */
const ATTACH_RATE = '0.1';

function suggestBundle(cells: readonly Cell[], addOnItems: ReadonlySet<Item>): BundleSuggestion | null {
  const primaryCell = findFirst(
    cells,
    (left, right) => right.expectedUnits.cmp(left.expectedUnits) || compareCellNames(left, right),
  );
  const offer = findFirst(
    cells
      .filter((cell) => cell !== primaryCell && addOnItems.has(cell.item))
      .flatMap((cell) => findCellOffer(cell) ?? []),
    ({ cell: left }, { cell: right }) =>
      compareDecimals(right.unitProfit, left.unitProfit) || compareCellNames(left, right),
  );
  if (!primaryCell || !offer) return null;
  const { cell: addOnCell, offerPrice, offerUnitProfit, maxExtraUnits } = offer;
  const extraUnits = getMinimum(
    roundDownToInteger(primaryCell.expectedUnits.times(ATTACH_RATE)),
    maxExtraUnits,
  );
  return {
    kind: 'bundle',
    targets: [primaryCell.item, addOnCell.item, primaryCell.channel],
    addedProfit: multiply(offerUnitProfit, extraUnits),
    suggestedPrice: primaryCell.price.plus(offerPrice),
    regularPrice: primaryCell.price.plus(addOnCell.price),
    primaryCell,
    addOnCell,
    offerPrice,
    offerUnitProfit,
    extraUnits,
  };
}

export function listBundles(cells: readonly Cell[], quadrants: Quadrants | null): BundleSuggestion[] {
  const addOnItems = new Set(
    quadrants?.entries.filter((entry) => entry.quadrant === 'promote').map((entry) => entry.summary.item),
  );
  const profitableCells = cells.filter((cell) => getSign(cell.unitProfit) > 0);
  return [...groupBy(profitableCells, (cell) => cell.channel).values()].flatMap(
    (channelCells) => suggestBundle(channelCells, addOnItems) ?? [],
  );
}
