import type Big from 'big.js';

import {
  calculateProfitAfterFixedCosts,
  type Costing,
  createCosting,
  listIssueCodes,
} from '@/domain/costing';
import { roundToPlaces } from '@/domain/decimal';
import { getCurrencyDigits } from '@/domain/money';
import { listTrendPoints } from '@/domain/months';
import {
  calculateBreakEven,
  calculateBuyingList,
  calculateQuadrants,
  calculateRadar,
  isPriceRise,
  listTargetIds,
  prepareSimulation,
  rankSuggestions,
  simulateRise,
} from '@/domain/planning';
import { type BusinessFile, loadCase } from '@dev/cases/loadCase';

type Json = string | number | boolean | null | Json[] | { [key: string]: Json };
type MoneyFormatter = (amount: Big | null) => string | null;

function formatFixed(value: Big | null, places: number): string | null {
  return value && roundToPlaces(value, places).toFixed(places);
}

function toObject<Value>(values: readonly Value[], toEntry: (value: Value) => [string, Json]): Json {
  return Object.fromEntries(values.map(toEntry));
}

function buildCostingSection(costing: Costing, formatAmount: MoneyFormatter): Json {
  const projection = costing.getProjection();
  return {
    items: toObject(costing.listItemSummaries(), ({ item, cost }) => [
      item.id,
      { unitCost: formatAmount(cost.unitCost), costIssues: listIssueCodes(cost) },
    ]),
    cells: toObject(costing.listCells(), (cell) => [
      cell.id,
      {
        unitProfit: formatAmount(cell.unitProfit),
        marginPct: formatFixed(cell.marginPct, 1),
        isLoss: cell.isLoss,
        profitAfterFixedCosts: formatAmount(calculateProfitAfterFixedCosts(cell, projection)),
      },
    ]),
    monthlyFixedCost: formatAmount(projection.monthlyFixedCost),
    projectedNetProfit: formatAmount(projection.projectedNetProfit),
    lossItemCount: projection.lossItemCount,
    incompleteItemCount: projection.incompleteItemCount,
  };
}

function buildPlanningSection(costing: Costing, file: BusinessFile, formatAmount: MoneyFormatter): Json {
  const breakEven = calculateBreakEven(costing, file.asOfDate.slice(0, 7));
  const simulation = simulateRise(prepareSimulation(costing, null), file.simulationPct);
  return {
    breakEven:
      breakEven.status === 'reachable'
        ? { unitsPerMonth: breakEven.unitsPerMonth.toNumber(), unitsPerDay: breakEven.unitsPerDay.toNumber() }
        : null,
    simulation: {
      lossCells: simulation.losses.map((loss) => loss.cell.id).sort(),
      projectedNetProfit: formatAmount(simulation.projectedNetProfit),
    },
    buyingList: toObject(calculateBuyingList(costing).lines, (line) => [
      line.material.id,
      line.packCount.toNumber(),
    ]),
    months: toObject(listTrendPoints(costing.records), (month) => [
      month.monthId,
      {
        actualNetProfit: formatAmount(month.actualNetProfit),
        materialVariance: formatAmount(month.materialVariance),
      },
    ]),
    quadrants: toObject(
      calculateQuadrants(costing)?.entries ?? [],
      ({ summary, isHighDemand, isHighProfit }) => [summary.item.id, { isHighDemand, isHighProfit }],
    ),
    priceImpacts: toObject(calculateRadar(costing, file.asOfDate).entries, (entry) => [
      entry.material.id,
      formatAmount(entry.monthlyImpact),
    ]),
    suggestions: rankSuggestions(costing, file.asOfDate).active.map((suggestion) => ({
      kind: suggestion.kind,
      targetIds: listTargetIds(suggestion),
      addedProfit: formatAmount(suggestion.addedProfit),
      suggestedPrice: formatAmount(suggestion.suggestedPrice),
      targetPrice: isPriceRise(suggestion) ? formatAmount(suggestion.targetPrice) : null,
    })),
  };
}

/** The figures of a business file in the format of `*.report.json`, from the functions that the screens call. */
export function buildReport(file: BusinessFile): { costing: Json; planning: Json } {
  const costing = createCosting(loadCase(file));
  const formatAmount: MoneyFormatter = (amount) =>
    formatFixed(amount, getCurrencyDigits(file.business.currency));
  return {
    costing: buildCostingSection(costing, formatAmount),
    planning: buildPlanningSection(costing, file, formatAmount),
  };
}
