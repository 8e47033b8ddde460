import { z } from 'zod';

import { CHANNEL_KINDS } from '@/domain/costing';
import { COUNTRIES } from '@/domain/countries';
import { toBig } from '@/domain/decimal';
import { FIXED_COST_PERIODS } from '@/domain/fixedCosts';
import { CURRENCIES } from '@/domain/money';
import { BASE_UNITS, PACK_UNITS } from '@/domain/units';
import { type DecimalRule, FIELD_RULES, validateDecimal } from '@/domain/validation';
import type { BusinessFile } from '@dev/cases/loadCase';

function defineDecimal(rule: DecimalRule): z.ZodString {
  return z
    .string()
    .regex(/^\d+(\.\d+)?$/, { error: 'Expected a decimal string such as "1.250"', abort: true })
    .superRefine((text, context) => {
      const error = validateDecimal(toBig(text), rule);
      if (error) context.addIssue(`${text} is out of range: ${Object.values(error).join(' ')}`);
    });
}

function defineList<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.array(z.object({ id: z.string(), ...shape })).optional();
}

const id = z.string();
const name = z.string();
const amount = defineDecimal(FIELD_RULES.amount);
const quantity = defineDecimal(FIELD_RULES.quantity);
const baseUnit = z.enum(BASE_UNITS);
const monthId = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

const BUSINESS_FILE = z.object({
  asOfDate: z.iso.date(),
  simulationPct: amount,
  business: z.object({
    id,
    name,
    type: z.enum(['food', 'home', 'service']),
    country: z.enum(COUNTRIES),
    currency: z.enum(CURRENCIES),
    vatRate: defineDecimal(FIELD_RULES.vatRate),
    vatIncludedInPrice: z.boolean(),
    language: z.enum(['ar', 'en']),
  }),
  materials: defineList({
    name,
    packSize: quantity,
    packUnit: z.enum(PACK_UNITS),
    packPrice: amount.nullable(),
    gramsPerMl: quantity.nullable().default(null),
    gramsPerPiece: quantity.nullable().default(null),
  }),
  priceHistory: defineList({
    materialId: id,
    oldPrice: amount,
    newPrice: amount,
    oldPackQuantity: quantity,
    newPackQuantity: quantity,
    baseUnit,
    changedAt: z.iso.datetime({ offset: true }),
  }),
  items: defineList({
    name,
    kind: z.enum(['product', 'recipe', 'service']),
    basePrice: amount.nullable(),
    batchYield: defineDecimal(FIELD_RULES.batchYield),
    yieldUnit: baseUnit.default('piece'),
    wastePct: defineDecimal(FIELD_RULES.wastePct),
    commissionPerJob: amount,
    jobCommissionPct: defineDecimal(FIELD_RULES.jobCommissionPct).default('0'),
    archived: z.boolean(),
  }),
  components: defineList({
    itemId: id,
    refType: z.enum(['material', 'item']),
    refId: id,
    quantity,
    unit: baseUnit,
  }),
  channels: defineList({
    name,
    kind: z.enum(CHANNEL_KINDS),
    commissionPct: defineDecimal(FIELD_RULES.commissionPct),
    commissionBase: z.enum(['price', 'netPrice']).default('price'),
    fixedFee: amount,
    packagingCost: amount,
    usageFactor: quantity.default('1'),
  }),
  channelPrices: defineList({ itemId: id, channelId: id, price: amount.nullable(), isOffered: z.boolean() }),
  salesEstimates: defineList({ itemId: id, channelId: id, unitCount: amount }),
  fixedCosts: defineList({ name, amount, period: z.enum(FIXED_COST_PERIODS) }),
  suggestionDismissals: defineList({
    kind: z.enum(['price', 'deliveryPrice', 'supplierRise', 'slowStock', 'bundle']),
    targetIds: z.array(id),
    suggestedPrice: amount.nullable(),
  }),
  monthRecords: defineList({
    month: monthId,
    status: z.enum(['open', 'closed']),
    isExcludedFromBasis: z.boolean().default(false),
  }),
  channelIncomes: defineList({ monthId, channelId: id, amount }),
  saleLines: defineList({ monthId, itemId: id, channelId: id, units: amount }),
  purchaseLines: defineList({
    monthId,
    materialId: id.nullable(),
    packs: amount.nullable(),
    packQuantity: quantity.nullable(),
    baseUnit: baseUnit.nullable(),
    amount,
  }),
});

/** Throws an error that names the path of each invalid field. */
export function parseBusinessFile(json: unknown): BusinessFile {
  const result = BUSINESS_FILE.safeParse(json);
  if (!result.success) throw new Error(`Invalid business file:\n${z.prettifyError(result.error)}`);
  return result.data;
}
