import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createDecimalSchema, encodeFieldError, nameSchema } from '@/components/forms/fieldSchemas';
import { convertPerOrderToPerUnit } from '@/domain/calculators';
import { isZero, toBig, toStoredDecimal } from '@/domain/decimal';
import { formatMoneyInput } from '@/domain/money';
import type { Business, Channel } from '@/domain/records';
import { FIELD_RULES, parseField } from '@/domain/validation';

export const FEE_BASES = ['unit', 'order'] as const;
type FeeBasis = (typeof FEE_BASES)[number];

/** The typed fees → the terms that a channel stores, which are always per unit. */
export const feesSchema = z
  .object({
    commissionPct: createDecimalSchema(FIELD_RULES.commissionPct),
    commissionBase: z.custom<Channel['commissionBase']>(),
    fixedFee: createDecimalSchema(FIELD_RULES.fixedFee),
    fixedFeeBasis: z.enum(FEE_BASES),
    packagingCost: createDecimalSchema(FIELD_RULES.packagingCost),
    packagingCostBasis: z.enum(FEE_BASES),
    itemsPerOrder: z.string(),
    usageFactor: createDecimalSchema(FIELD_RULES.usageFactor),
  })
  .transform(({ fixedFeeBasis, packagingCostBasis, itemsPerOrder, ...fees }, context) => {
    if (fixedFeeBasis === 'unit' && packagingCostBasis === 'unit') return fees;
    const parsed = parseField(itemsPerOrder, FIELD_RULES.itemsPerOrder);
    if (!parsed.ok) {
      context.addIssue({ code: 'custom', path: ['itemsPerOrder'], message: encodeFieldError(parsed.error) });
      return z.NEVER;
    }
    const convertToPerUnit = (amount: string, basis: FeeBasis): string =>
      basis === 'order' && parsed.value
        ? toStoredDecimal(convertPerOrderToPerUnit(amount, parsed.value))
        : amount;
    return {
      ...fees,
      fixedFee: convertToPerUnit(fees.fixedFee, fixedFeeBasis),
      packagingCost: convertToPerUnit(fees.packagingCost, packagingCostBasis),
    };
  });

export const channelSchema = z.object({
  name: nameSchema,
  kind: z.custom<Channel['kind']>(),
  fees: feesSchema,
  // The rest sets up a new channel's prices.
  excludedItemIds: z.array(z.string()),
  sourceChannelId: z.string().nullable(),
  increasePct: createDecimalSchema(FIELD_RULES.priceIncreasePct),
});

type ChannelFormValues = z.input<typeof channelSchema>;
export type ChannelFormOutput = z.output<typeof channelSchema>;
export type ChannelForm = UseFormReturn<ChannelFormValues, unknown, ChannelFormOutput>;

export const MARK_DIRTY = { shouldDirty: true };

export function createChannelFormValues(channel: Channel | undefined, business: Business): ChannelFormValues {
  const formatFee = (amount = '0'): string =>
    isZero(toBig(amount)) ? '' : formatMoneyInput(amount, business.currency);
  const commissionPct = channel?.commissionPct ?? '0';
  return {
    name: channel?.name ?? '',
    kind: channel?.kind ?? (business.type === 'service' ? 'category' : 'directOrder'),
    fees: {
      commissionPct: isZero(toBig(commissionPct)) ? '' : commissionPct,
      commissionBase: channel?.commissionBase ?? 'price',
      fixedFee: formatFee(channel?.fixedFee),
      fixedFeeBasis: 'unit',
      packagingCost: formatFee(channel?.packagingCost),
      packagingCostBasis: 'unit',
      itemsPerOrder: '',
      usageFactor: channel?.usageFactor ?? '1',
    },
    excludedItemIds: [],
    sourceChannelId: null,
    increasePct: '',
  };
}
