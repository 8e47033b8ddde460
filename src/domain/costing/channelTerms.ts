import type Big from 'big.js';

import { type Decimal, divide, multiply, ONE, percentToFactor, percentToFraction, toBig } from '../decimal';
import { memoizeByIdentity } from '../memoize';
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

export interface ChannelTerms {
  /** Price ÷ net price: 1.1 when prices include 10% VAT. */
  vatFactor: Big;
  /** Net price ÷ price. */
  netRate: Big;
  /** The commission as a fraction of the net price, where it has few digits and is cheap to divide by. */
  commissionShare: Big;
  /** What the channel leaves of a price after VAT, commission and `unitFees`. Cached: items share prices. */
  getProceeds(price: Big): Big;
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

function calculateVatFactor({ vatRate, vatIncludedInPrice }: VatTerms): Big {
  return vatIncludedInPrice ? percentToFactor(vatRate) : ONE;
}

export function calculateNetRate(vatTerms: VatTerms): Big {
  return divide(ONE, calculateVatFactor(vatTerms));
}

export function calculateChannelTerms(channel: ChannelFees, vatTerms: VatTerms): ChannelTerms {
  const netRate = calculateNetRate(vatTerms);
  const vatFactor = calculateVatFactor(vatTerms);
  const commissionBase = channel.commissionBase === 'price' ? vatFactor : ONE;
  const commissionShare = percentToFraction(channel.commissionPct).times(commissionBase);
  const retainedRate = multiply(netRate, ONE.minus(commissionShare));
  const fixedFee = toBig(channel.fixedFee);
  const packagingCost = toBig(channel.packagingCost);
  const unitFees = fixedFee.plus(packagingCost);
  return {
    vatFactor,
    netRate,
    commissionShare,
    getProceeds: memoizeByIdentity((price: Big) => multiply(price, retainedRate).minus(unitFees)),
    fixedFee,
    packagingCost,
    unitFees,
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
