import type Big from 'big.js';

import { removeVat } from '../calculators';
import { type Decimal, multiply, ONE, percentToFraction, toBig } from '../decimal';
import type { Business, Channel } from '../records';
import { compareText } from '../search';

export type VatTerms = Pick<Business, 'vatRate' | 'vatIncludedInPrice'>;

/** A saved channel, a closed month's copy of one, or the values of the channel editor. */
export interface ChannelFees {
  commissionPct: Decimal;
  commissionBase: Channel['commissionBase'];
  fixedFee: Decimal;
  packagingCost: Decimal;
  usageFactor: Decimal;
}

/** A channel's terms, with every rate expressed as a fraction of the price. */
export interface ChannelTerms {
  /** What is left of the price after VAT. */
  netRate: Big;
  commissionRate: Big;
  /** What is left of the price after VAT and commission. */
  retainedRate: Big;
  fixedFee: Big;
  packagingCost: Big;
  /** `fixedFee` + `packagingCost` */
  unitFees: Big;
  usageFactor: Big;
}

export const CHANNEL_KINDS: readonly Channel['kind'][] = [
  'inStore',
  'takeaway',
  'directOrder',
  'ownDelivery',
  'socialMedia',
  'deliveryApp',
  'category',
];

export function calculateNetRate({ vatRate, vatIncludedInPrice }: VatTerms): Big {
  return vatIncludedInPrice ? removeVat(ONE, vatRate) : ONE;
}

export function calculateChannelTerms(channel: ChannelFees, vatTerms: VatTerms): ChannelTerms {
  const netRate = calculateNetRate(vatTerms);
  const commissionBase = channel.commissionBase === 'netPrice' ? netRate : ONE;
  const commissionRate = multiply(percentToFraction(channel.commissionPct), commissionBase);
  const fixedFee = toBig(channel.fixedFee);
  const packagingCost = toBig(channel.packagingCost);
  return {
    netRate,
    commissionRate,
    retainedRate: netRate.minus(commissionRate),
    fixedFee,
    packagingCost,
    unitFees: fixedFee.plus(packagingCost),
    usageFactor: toBig(channel.usageFactor),
  };
}

/** Display order: the business's own channels before delivery apps, and categories from small to large. */
export function sortChannels(channels: Iterable<Channel>): Channel[] {
  return [...channels].sort(
    (left, right) =>
      CHANNEL_KINDS.indexOf(left.kind) - CHANNEL_KINDS.indexOf(right.kind) ||
      toBig(left.usageFactor).cmp(right.usageFactor) ||
      compareText(left.name, right.name) ||
      compareText(left.id, right.id),
  );
}
