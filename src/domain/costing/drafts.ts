import type Big from 'big.js';

import { calculateRoundingDifference } from '../money';
import type { Currency, Item } from '../records';
import { getJobTerms } from './cell';
import { calculateChannelTerms, type ChannelFees } from './channelTerms';
import type { Costing } from './costing';
import { createProfitFormula, type JobTerms, type ProfitFormula } from './profitFormula';
import { calculateRecipeCost, type Recipe, type RecipeCost, type RecipeRow } from './recipeCost';

/** The cost of an unsaved item. Its sub-recipes come from the cache, so this suits every keystroke. */
export function calculateDraftCost(costing: Costing, recipe: Recipe, rows: readonly RecipeRow[]): RecipeCost {
  return calculateRecipeCost(recipe, rows, costing.itemCosts);
}

/** The displayed rows, `wasteCost` and `roundingDifference` add up to the displayed batch cost. */
export function calculateBatchLines(
  cost: RecipeCost,
  currency: Currency,
): { wasteCost: Big; roundingDifference: Big } {
  const wasteCost = cost.batchCost.minus(cost.rowTotal);
  const parts = [...cost.rows.map((row) => row.cost), wasteCost];
  return { wasteCost, roundingDifference: calculateRoundingDifference(cost.batchCost, parts, currency) };
}

/** The profit formula of an item in a channel. Either may be unsaved, and the item needs no price. */
export function getProfitFormula(
  costing: Costing,
  item: JobTerms & Pick<Item, 'kind'>,
  cost: RecipeCost,
  channel: ChannelFees,
): ProfitFormula {
  const { business } = costing.records;
  const terms = calculateChannelTerms(channel, business);
  return createProfitFormula(cost.materialCost, getJobTerms(item), terms, business.currency);
}
