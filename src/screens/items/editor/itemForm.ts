import type Big from 'big.js';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  createDecimalSchema,
  createNullableDecimalSchema,
  nameSchema,
} from '@/components/forms/fieldSchemas';
import { convertUsableToWastePct, convertWasteToUsablePct, type UsablePctError } from '@/domain/calculators';
import { roundToPlaces, toBig, toStoredDecimal, ZERO } from '@/domain/decimal';
import { formatMoneyInput } from '@/domain/money';
import { parseDecimal } from '@/domain/parseDecimal';
import type { BaseUnit, Business, Component, Item, PackUnit } from '@/domain/records';
import type { Result } from '@/domain/result';
import { getBaseUnit, toBaseQuantity, toDisplayQuantity } from '@/domain/units';
import {
  FIELD_RULES,
  parseField,
  validateDecimal,
  type DecimalRule,
  type FieldError,
} from '@/domain/validation';

export interface QuantityInput {
  text: string;
  unit: PackUnit;
}

export interface WasteInput {
  text: string;
  mode: 'waste' | 'usable';
  /** The waste that a switch to `usable` converted into `text`, which is rounded; otherwise empty. */
  sourceWastePct: string;
}

/** The quantity in its base unit, to which `rule` applies: 0.5 kg is a valid yield. */
export function parseQuantity({ text, unit }: QuantityInput, rule: DecimalRule): Result<Big, FieldError> {
  const parsed = parseDecimal(text);
  if (!parsed.ok) return parsed;
  const baseQuantity = parsed.value && toBaseQuantity(parsed.value, unit);
  const error = validateDecimal(baseQuantity, rule);
  return error ? { ok: false, error } : { ok: true, value: baseQuantity ?? ZERO };
}

const USABLE_PCT_PLACES = 2;

function formatUsablePct(wastePct: string): string {
  return roundToPlaces(convertWasteToUsablePct(wastePct), USABLE_PCT_PLACES).toFixed();
}

/** The same waste in the other `mode`. Empty or invalid text is cleared. */
export function convertWasteInput(input: WasteInput, mode: WasteInput['mode']): WasteInput {
  const parsed = parseWastePct(input);
  if (!parsed.ok || ZERO.eq(parsed.value)) return { mode, text: '', sourceWastePct: '' };
  const wastePct = toStoredDecimal(parsed.value);
  return mode === 'usable'
    ? { mode, text: formatUsablePct(wastePct), sourceWastePct: wastePct }
    : { mode, text: wastePct, sourceWastePct: '' };
}

export function parseWastePct({
  text,
  mode,
  sourceWastePct,
}: WasteInput): Result<Big, FieldError | UsablePctError> {
  if (sourceWastePct !== '' && text === formatUsablePct(sourceWastePct)) {
    return { ok: true, value: toBig(sourceWastePct) };
  }
  const parsed = parseField(text, mode === 'waste' ? FIELD_RULES.wastePct : FIELD_RULES.usablePct);
  if (!parsed.ok) return parsed;
  if (parsed.value && mode === 'usable') return convertUsableToWastePct(parsed.value);
  return { ok: true, value: parsed.value ?? ZERO };
}

function toStoredText(parsed: Result<Big, FieldError | UsablePctError>, context: z.RefinementCtx): string {
  if (parsed.ok) return toStoredDecimal(parsed.value);
  context.addIssue({ code: 'custom', path: ['text'], message: JSON.stringify(parsed.error) });
  return z.NEVER;
}

function createQuantitySchema(rule: DecimalRule) {
  return z.object({ text: z.string(), unit: z.custom<PackUnit>() }).transform((input, context) => ({
    quantity: toStoredText(parseQuantity(input, rule), context),
    unit: getBaseUnit(input.unit),
  }));
}

const rowSchema = z
  .object({
    // useFieldArray reserves the name `id`.
    componentId: z.string(),
    refType: z.custom<Component['refType']>(),
    refId: z.string(),
    amount: createQuantitySchema(FIELD_RULES.quantity),
  })
  .transform(({ componentId, refType, refId, amount }) => ({ id: componentId, refType, refId, ...amount }));

export const itemSchema = z
  .object({
    name: nameSchema,
    kind: z.custom<Item['kind']>(),
    iconName: z.string().nullable(),
    basePrice: createNullableDecimalSchema(FIELD_RULES.basePrice),
    commissionPerJob: createDecimalSchema(FIELD_RULES.commissionPerJob),
    jobCommissionPct: createDecimalSchema(FIELD_RULES.jobCommissionPct),
    batch: createQuantitySchema(FIELD_RULES.batchYield),
    waste: z
      .object({ text: z.string(), mode: z.enum(['waste', 'usable']), sourceWastePct: z.string() })
      .transform((input, context) => toStoredText(parseWastePct(input), context)),
    rows: z.array(rowSchema),
  })
  .transform(({ batch, waste, rows, ...fields }) => ({
    fields: { ...fields, batchYield: batch.quantity, yieldUnit: batch.unit, wastePct: waste },
    rows,
  }));

export type ItemFormValues = z.input<typeof itemSchema>;
export type RowValues = ItemFormValues['rows'][number];
/** A valid form, as it is stored. */
export type ItemValues = z.output<typeof itemSchema>;
export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemValues>;

export function createEmptyItemValues({ type }: Business): ItemFormValues {
  return {
    name: '',
    kind: type === 'service' ? 'service' : 'product',
    iconName: null,
    basePrice: '',
    commissionPerJob: '',
    jobCommissionPct: '',
    batch: { text: '1', unit: 'piece' },
    waste: { text: '', mode: 'waste', sourceWastePct: '' },
    rows: [],
  };
}

function toQuantityInput(baseQuantity: string, baseUnit: BaseUnit): QuantityInput {
  const { value, unit } = toDisplayQuantity(baseQuantity, baseUnit);
  return { text: value.toFixed(), unit };
}

export function toItemFormValues(
  item: Item,
  components: readonly Component[],
  { currency }: Business,
): ItemFormValues {
  const omitZero = (value: string, text = value) => (ZERO.eq(value) ? '' : text);
  return {
    name: item.name,
    kind: item.kind,
    iconName: item.iconName,
    basePrice: item.basePrice === null ? '' : formatMoneyInput(item.basePrice, currency),
    commissionPerJob: omitZero(item.commissionPerJob, formatMoneyInput(item.commissionPerJob, currency)),
    jobCommissionPct: omitZero(item.jobCommissionPct),
    batch: toQuantityInput(item.batchYield, item.yieldUnit),
    waste: { text: omitZero(item.wastePct), mode: 'waste', sourceWastePct: '' },
    rows: components.map(({ id, refType, refId, quantity, unit }) => ({
      componentId: id,
      refType,
      refId,
      amount: toQuantityInput(quantity, unit),
    })),
  };
}
