export { calculateAverageProfit, type Cell, type UnitsSource } from './cell';
export { CHANNEL_KINDS, type ChannelFees, sortChannels } from './channelTerms';
export * from './comparison';
export { type Costing, createCosting } from './costing';
export * from './costTree';
export * from './drafts';
export * from './itemLists';
export type { ItemSummary } from './itemSummary';
export * from './nesting';
export * from './priceChanges';
export {
  calculateMaximumMarginPct,
  calculatePriceBreakdown,
  calculateUnitCosts,
  findPriceForMargin,
  findPriceForProfit,
  type PriceBreakdown,
  type ProfitFormula,
} from './profitFormula';
export { calculateProfitAfterFixedCosts, type Projection } from './projection';
export {
  type CostIssue,
  type CostIssueCode,
  type ItemCost,
  listIssueCodes,
  type Recipe,
  type RecipeCost,
  type RecipeRow,
  type RowCost,
} from './recipeCost';
export type { Reference } from './recipeGraph';
export type { RequiredQuantity } from './requiredQuantities';
export * from './usage';
