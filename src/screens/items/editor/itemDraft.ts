import type Big from 'big.js';

import { calculateDraftCost, type Costing, type RecipeRow, type RowCost } from '@/domain/costing';
import { ZERO } from '@/domain/decimal';
import { getBaseUnit } from '@/domain/units';
import { FIELD_RULES, parseField, type DecimalRule } from '@/domain/validation';

import { parseQuantity, parseWastePct, type ItemFormValues, type RowValues } from './itemForm';

// The figures of a form that is still being typed.

/** `120×` counts as 120, so that the live cost holds still in the middle of an expression. */
function trimOperator(text: string): string {
  return text.replace(/[×÷+]$/, '');
}

/** Null when `text` is empty or invalid. */
export function parseDraftAmount(text: string, rule: DecimalRule): Big | null {
  const parsed = parseField(trimOperator(text), rule);
  return parsed.ok ? parsed.value : null;
}

function toDraftRow({ componentId, refType, refId, amount }: RowValues): RecipeRow {
  const parsed = parseQuantity({ ...amount, text: trimOperator(amount.text) }, FIELD_RULES.quantity);
  const quantity = parsed.ok ? parsed.value : ZERO;
  return { id: componentId, refType, refId, quantity, unit: getBaseUnit(amount.unit) };
}

const PLAIN_RECIPE = {
  name: '',
  kind: 'product',
  batchYield: '1',
  wastePct: '0',
  commissionPerJob: '0',
} as const;

export function calculateDraftRow(costing: Costing, itemId: string, row: RowValues): RowCost {
  const [rowCost] = calculateDraftCost(costing, { ...PLAIN_RECIPE, id: itemId }, [toDraftRow(row)]).rows;
  if (!rowCost) throw new Error(`calculateDraftCost returned no row for component ${row.componentId}.`);
  return rowCost;
}

/** Null while the yield or the waste is invalid, since any figure would then be wrong. */
export function calculateDraft(
  costing: Costing,
  itemId: string,
  values: Omit<ItemFormValues, 'name' | 'iconName'>,
) {
  const { batch, waste } = values;
  const batchYield = parseQuantity({ ...batch, text: trimOperator(batch.text) }, FIELD_RULES.batchYield);
  const wastePct = parseWastePct({ ...waste, text: trimOperator(waste.text) });
  if (!batchYield.ok || !wastePct.ok) return null;

  const recipe = {
    id: itemId,
    name: '',
    kind: values.kind,
    batchYield: batchYield.value,
    wastePct: wastePct.value,
    commissionPerJob: parseDraftAmount(values.commissionPerJob, FIELD_RULES.commissionPerJob) ?? ZERO,
    jobCommissionPct: parseDraftAmount(values.jobCommissionPct, FIELD_RULES.jobCommissionPct) ?? ZERO,
  };
  const rows = values.rows.map(toDraftRow);
  const cost = calculateDraftCost(costing, recipe, rows);
  return {
    recipe,
    cost,
    yieldUnit: getBaseUnit(batch.unit),
    basePrice: parseDraftAmount(values.basePrice, FIELD_RULES.basePrice),
    lacksQuantity: rows.some((row) => ZERO.eq(row.quantity)),
  };
}

export type ItemDraft = NonNullable<ReturnType<typeof calculateDraft>>;
