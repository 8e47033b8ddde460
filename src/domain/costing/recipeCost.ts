import type Big from 'big.js';

import { type Decimal, divide, isZero, multiply, percentToFactor, ZERO } from '../decimal';
import type { BaseUnit, Item, Material } from '../records';
import { convertToPackBaseUnit } from '../units';
import type { Reference } from './recipeGraph';

export type CostIssueCode = 'missingReference' | 'cycle' | 'unitMismatch' | 'missingPrice' | 'noComponents';

/** Where an issue starts, which may be inside a sub-recipe. */
export interface CostIssue {
  code: CostIssueCode;
  /** The item that holds the faulty row, or that has no rows. */
  itemId: string;
  /** Null for `noComponents`. */
  row: (Reference & { id: string }) | null;
  /** The name of the row's material or item, or of the empty item; null when the record is gone. */
  name: string | null;
}

/** A saved component, or a row of the item editor. */
export interface RecipeRow extends Reference {
  id: string;
  quantity: Decimal;
  unit: BaseUnit;
}

/** A saved item, or the values of the item editor. */
export interface Recipe {
  id: string;
  name: string;
  kind: Item['kind'];
  batchYield: Decimal;
  wastePct: Decimal;
  commissionPerJob: Decimal;
}

export interface RowCost {
  component: RecipeRow;
  material: Material | null;
  subItem: Item | null;
  /** Null when the row refers to a material or is faulty. */
  subCost: ItemCost | null;
  /** The row's own fault. A sound row can still inherit the issues of its `subCost`. */
  issueCode: CostIssueCode | null;
  /** In the pack's base unit or the sub-recipe's yield unit; null when it cannot be counted. */
  baseQuantity: Big | null;
  /** For one batch, before waste. */
  cost: Big;
}

export interface RecipeCost {
  rows: readonly RowCost[];
  /** The sum of the rows. */
  rowTotal: Big;
  /** `rowTotal` with waste. */
  batchCost: Big;
  /** Per yield unit. */
  materialCost: Big;
  /** `materialCost` plus the flat job commission. */
  unitCost: Big;
  /** Each cause once, in row order. */
  issues: readonly CostIssue[];
  /** When true, the costs are lower bounds. */
  isIncomplete: boolean;
  /** 1 for an item made only of materials. Always above the level of every `subCost`. */
  level: number;
}

export interface ItemCost extends RecipeCost {
  item: Item;
}

export interface RowResolver {
  getDecimal(value: Decimal): Big;
  findMaterial(materialId: string): Material | null;
  getUnitPrice(material: Material): Big | null;
  findSubItem(reference: Reference): Item | null;
  isReachable(sourceId: string, targetId: string): boolean;
  getCost(item: Item): ItemCost;
}

function calculateMaterialRow(component: RecipeRow, resolver: RowResolver): RowCost {
  const material = resolver.findMaterial(component.refId);
  const baseQuantity =
    material && convertToPackBaseUnit(resolver.getDecimal(component.quantity), component.unit, material);
  const unitPrice = material && resolver.getUnitPrice(material);
  let issueCode: CostIssueCode | null = null;
  if (!material) issueCode = 'missingReference';
  else if (!baseQuantity) issueCode = 'unitMismatch';
  else if (!unitPrice) issueCode = 'missingPrice';
  const cost = baseQuantity && unitPrice ? multiply(baseQuantity, unitPrice) : ZERO;
  return { component, material, subItem: null, subCost: null, issueCode, baseQuantity, cost };
}

function calculateSubItemRow(itemId: string, component: RecipeRow, resolver: RowResolver): RowCost {
  const subItem = resolver.findSubItem(component);
  let issueCode: CostIssueCode | null = null;
  if (!subItem) issueCode = 'missingReference';
  else if (resolver.isReachable(subItem.id, itemId)) issueCode = 'cycle';
  else if (subItem.yieldUnit !== component.unit) issueCode = 'unitMismatch';
  const subCost = subItem && !issueCode ? resolver.getCost(subItem) : null;
  const baseQuantity = subCost && resolver.getDecimal(component.quantity);
  const cost = subCost && baseQuantity ? multiply(baseQuantity, subCost.materialCost) : ZERO;
  return { component, material: null, subItem, subCost, issueCode, baseQuantity, cost };
}

function collectIssues(recipe: Recipe, rows: readonly RowCost[]): CostIssue[] {
  if (rows.length === 0 && recipe.kind !== 'service') {
    return [{ code: 'noComponents', itemId: recipe.id, row: null, name: recipe.name }];
  }
  // Two rows can inherit the same issue object through a shared sub-recipe.
  const issues = new Set<CostIssue>();
  for (const { issueCode, component, material, subItem, subCost } of rows) {
    const name = (material ?? subItem)?.name ?? null;
    if (issueCode) issues.add({ code: issueCode, itemId: recipe.id, row: component, name });
    subCost?.issues.forEach((issue) => issues.add(issue));
  }
  return [...issues];
}

export function addWaste(recipe: Recipe, value: Big): Big {
  return recipe.wastePct === '0' ? value : multiply(value, percentToFactor(recipe.wastePct));
}

export function divideByYield(recipe: Recipe, value: Big): Big {
  return recipe.batchYield === '1' || isZero(value) ? value : divide(value, recipe.batchYield);
}

/** What a row's quantity or cost is multiplied by to make `units` of the recipe, waste included. */
export function calculateRowMultiplier(recipe: Recipe, units: Big): Big {
  return divideByYield(recipe, addWaste(recipe, units));
}

export function calculateRecipeCost(
  recipe: Recipe,
  components: readonly RecipeRow[],
  resolver: RowResolver,
): RecipeCost {
  const rows = components.map((component) =>
    component.refType === 'material'
      ? calculateMaterialRow(component, resolver)
      : calculateSubItemRow(recipe.id, component, resolver),
  );
  const rowTotal = rows.reduce((total, row) => total.plus(row.cost), ZERO);
  const batchCost = addWaste(recipe, rowTotal);
  const materialCost = divideByYield(recipe, batchCost);
  const unitCost = recipe.kind === 'service' ? materialCost.plus(recipe.commissionPerJob) : materialCost;
  const issues = collectIssues(recipe, rows);
  const level = 1 + rows.reduce((deepest, row) => Math.max(deepest, row.subCost?.level ?? 0), 0);
  return {
    rows,
    rowTotal,
    batchCost,
    materialCost,
    unitCost,
    issues,
    isIncomplete: issues.length > 0,
    level,
  };
}

/** The distinct issue codes, sorted. */
export function listIssueCodes(cost: RecipeCost): CostIssueCode[] {
  return [...new Set(cost.issues.map((issue) => issue.code))].sort();
}
