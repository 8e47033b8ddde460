import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createNullableDecimalSchema, encodeFieldError, nameSchema } from '@/components/forms/fieldSchemas';
import { getChangedFields } from '@/components/forms/getChangedFields';
import { removeVat } from '@/domain/calculators';
import { ONE, toNullableStoredDecimal, toStoredDecimal, ZERO } from '@/domain/decimal';
import { calculateCartonSize } from '@/domain/materials';
import { formatMoneyInput } from '@/domain/money';
import type { Business, Material, PackUnit, Payloads } from '@/domain/records';
import { toBaseQuantity } from '@/domain/units';
import { FIELD_RULES, parseField, validateDecimal, type FieldError } from '@/domain/validation';

export const packSchema = z
  .object({ isCarton: z.boolean(), count: z.string(), size: z.string(), unit: z.custom<PackUnit>() })
  .transform((pack, context) => {
    function addError(name: 'count' | 'size', error: FieldError): void {
      context.addIssue({ code: 'custom', path: [name], message: encodeFieldError(error) });
    }
    const count = parseField(pack.isCarton ? pack.count : '1', FIELD_RULES.packCount);
    const size = parseField(pack.size, FIELD_RULES.packSize);
    if (!count.ok) addError('count', count.error);
    if (!size.ok) addError('size', size.error);
    if (!count.ok || !size.ok) return z.NEVER;

    const packSize = calculateCartonSize(count.value ?? ONE, size.value ?? ZERO);
    // Price history stores the size in the base unit, so that must fit too.
    const error =
      validateDecimal(packSize, FIELD_RULES.packSize) ??
      validateDecimal(toBaseQuantity(packSize, pack.unit), FIELD_RULES.packSize);
    if (error) addError('size', error);
    return { packSize: toStoredDecimal(packSize), packUnit: pack.unit };
  });

/** Gives the price as it is stored: without the VAT that the business reclaims. */
export function createPriceSchema(vatRate: string) {
  return z
    .object({ text: createNullableDecimalSchema(FIELD_RULES.packPrice), includesVat: z.boolean() })
    .transform(({ text, includesVat }) =>
      toNullableStoredDecimal(text !== null && includesVat ? removeVat(text, vatRate) : text),
    );
}

export function createMaterialSchema(vatRate: string) {
  return z
    .object({
      name: nameSchema,
      pack: packSchema,
      price: createPriceSchema(vatRate),
      gramsPerMl: createNullableDecimalSchema(FIELD_RULES.gramsPerMl),
      gramsPerPiece: createNullableDecimalSchema(FIELD_RULES.gramsPerPiece),
    })
    .transform(({ pack, price, ...fields }): Payloads['material'] => ({
      ...fields,
      ...pack,
      packPrice: price,
    }));
}

export type MaterialFormValues = z.input<ReturnType<typeof createMaterialSchema>>;
export type MaterialForm = UseFormReturn<MaterialFormValues, unknown, Payloads['material']>;

export function toMaterialFormValues(material: Material | null, business: Business): MaterialFormValues {
  const unit = material?.packUnit ?? (business.type === 'service' ? 'L' : 'kg');
  return {
    name: material?.name ?? '',
    pack: { isCarton: false, count: '', size: material?.packSize ?? '', unit },
    price: {
      text: material?.packPrice ? formatMoneyInput(material.packPrice, business.currency) : '',
      includesVat: false,
    },
    gramsPerMl: material?.gramsPerMl ?? '',
    gramsPerPiece: material?.gramsPerPiece ?? '',
  };
}

/**
 * The fields that the owner changed. Size, unit and price are written together: merged with another device's
 * pack, any one of them would give a unit price that nobody entered.
 */
export function getChangedMaterialFields(initial: Payloads['material'], edited: Payloads['material']) {
  const fields = getChangedFields(initial, edited);
  const isPackChanged = 'packSize' in fields || 'packUnit' in fields || 'packPrice' in fields;
  const { packSize, packUnit, packPrice } = edited;
  return isPackChanged ? { ...fields, packSize, packUnit, packPrice } : fields;
}
