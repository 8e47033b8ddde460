import Big from 'big.js';

import { type Cell, compareCellNames } from '../costing/cell';
import type { Costing } from '../costing/costing';
import { createPerUnitTotalGetter } from '../costing/materialTotals';
import type { ItemCost } from '../costing/recipeCost';
import {
  calculatePercentage,
  type Decimal,
  getSign,
  multiply,
  percentToFraction,
  roundUpToInteger,
  sumBy,
  toBig,
  ZERO,
} from '../decimal';
import { getCurrencyDigits } from '../money';

export const MAX_SIMULATION_PCT = 200;

export interface CellExposure {
  cell: Cell;
  /** What the selected materials cost in one unit of the cell. */
  selectedCost: Big;
  /** The exact rise at which the cell is a loss: 0 when it already is, null when no rise makes it one. */
  thresholdPct: Big | null;
  /** `thresholdPct` rounded up to a whole percent, for display. */
  lossRisePct: Big | null;
}

export interface Simulation {
  projectedNetProfit: Big;
  /** What the selected materials cost at the expected sales. */
  monthlySelectedCost: Big;
  /** The rise at which the month nets 0; null when it is not above 0 now, or no rise brings it there. */
  zeroNetRisePct: Big | null;
  /** The cells that a rise can turn to a loss, the earliest first. */
  exposedCells: CellExposure[];
  /** The cells that are a loss before any rise. */
  lossCells: CellExposure[];
}

export interface SimulatedLoss extends CellExposure {
  unitProfit: Big;
  isNewLoss: boolean;
}

export interface SimulationStep {
  projectedNetProfit: Big;
  /** From today's projection; never positive. */
  netChange: Big;
  /** Every cell that is then a loss, newly so first. */
  losses: SimulatedLoss[];
  newLossCount: number;
  /** The exposed cells that still hold, the next to turn first. */
  remainingCells: CellExposure[];
}

/** Returns a function that gives the part of an item's material cost that the selected materials make up. */
function createSelectedCostGetter(materialIds: ReadonlySet<string> | null): (cost: ItemCost) => Big {
  if (materialIds === null) return (cost) => cost.materialCost;
  return createPerUnitTotalGetter((row) =>
    row.material && materialIds.has(row.material.id) ? row.cost : null,
  );
}

/**
 * Costs are linear in the rise, so everything but the last multiplication is done here, once per selection.
 * A null `materialIds` selects all materials.
 */
export function prepareSimulation(costing: Costing, materialIds: ReadonlySet<string> | null): Simulation {
  const getSelectedCost = createSelectedCostGetter(materialIds);
  // A profit shows as a loss from half a minor unit below zero.
  const halfMinorUnit = new Big(`0.5e-${getCurrencyDigits(costing.records.business.currency)}`);

  const exposures = costing.listCells().map((cell): CellExposure => {
    const selectedCost = multiply(getSelectedCost(cell.cost), cell.formula.terms.usageFactor);
    const thresholdPct = cell.isLoss
      ? ZERO
      : calculatePercentage(cell.unitProfit.plus(halfMinorUnit), selectedCost);

    return { cell, selectedCost, thresholdPct, lossRisePct: thresholdPct && roundUpToInteger(thresholdPct) };
  });
  const sorted = exposures
    .filter((exposure) => exposure.thresholdPct !== null)
    .sort(
      (left, right) =>
        (left.thresholdPct ?? ZERO).cmp(right.thresholdPct ?? ZERO) ||
        compareCellNames(left.cell, right.cell),
    );

  const { projectedNetProfit } = costing.getProjection();
  const monthlySelectedCost = sumBy(exposures, ({ cell, selectedCost }) =>
    multiply(selectedCost, cell.expectedUnits),
  );
  return {
    projectedNetProfit,
    monthlySelectedCost,
    zeroNetRisePct:
      getSign(projectedNetProfit) > 0 ? calculatePercentage(projectedNetProfit, monthlySelectedCost) : null,
    exposedCells: sorted.filter(({ cell }) => !cell.isLoss),
    lossCells: sorted.filter(({ cell }) => cell.isLoss),
  };
}

/** One position of the slider. `risePct` is 0 or more. */
export function simulateRise(simulation: Simulation, risePct: Decimal | number): SimulationStep {
  const pct = toBig(String(risePct));
  const rise = percentToFraction(pct);
  const { exposedCells, lossCells } = simulation;
  const firstRemainingIndex = exposedCells.findIndex(({ thresholdPct }) => thresholdPct?.gt(pct));
  const newLossCount = firstRemainingIndex < 0 ? exposedCells.length : firstRemainingIndex;
  const netChange = multiply(simulation.monthlySelectedCost, rise).neg();
  return {
    projectedNetProfit: simulation.projectedNetProfit.plus(netChange),
    netChange,
    losses: [...exposedCells.slice(0, newLossCount), ...lossCells].map(
      ({ cell, selectedCost, thresholdPct, lossRisePct }) => ({
        cell,
        selectedCost,
        thresholdPct,
        lossRisePct,
        unitProfit: cell.unitProfit.minus(selectedCost.times(rise)),
        isNewLoss: !cell.isLoss,
      }),
    ),
    newLossCount,
    remainingCells: exposedCells.slice(newLossCount),
  };
}
