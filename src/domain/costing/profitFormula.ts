import type Big from 'big.js';

import {
  calculatePercentage,
  type Decimal,
  divide,
  getMaximum,
  getSign,
  multiply,
  percentToFraction,
  toBig,
  ZERO,
} from '../decimal';
import { calculateRoundingDifference, getMoneySign, getPriceStep, roundUpToPriceStep } from '../money';
import type { Currency } from '../records';
import type { ChannelTerms } from './channelTerms';

export interface JobTerms {
  commissionPerJob: Decimal;
  jobCommissionPct: Decimal;
}

/** An item's profit in a channel is linear in the price: price × `retainedRate` − `unitCosts`. */
export interface ProfitFormula {
  terms: ChannelTerms;
  /** Null unless the item is a service. */
  jobTerms: JobTerms | null;
  currency: Currency;
  /** With the channel's usage factor. */
  materialCost: Big;
  /** What is left of the price after VAT and both percentage commissions. */
  retainedRate: Big;
  /** The costs that do not depend on the price. */
  unitCosts: Big;
}

/** Where a price goes. The displayed parts and `roundingDifference` add up to the displayed price. */
export interface PriceBreakdown {
  price: Big;
  netPrice: Big;
  /** 0 when prices exclude VAT. */
  vat: Big;
  commission: Big;
  materialCost: Big;
  jobCommission: Big;
  packagingCost: Big;
  fixedFee: Big;
  unitProfit: Big;
  roundingDifference: Big;
  /** Null at a price of 0. */
  marginPct: Big | null;
  isLoss: boolean;
}

export function createProfitFormula(
  unitMaterialCost: Big,
  jobTerms: JobTerms | null,
  terms: ChannelTerms,
  currency: Currency,
): ProfitFormula {
  const materialCost = multiply(unitMaterialCost, terms.usageFactor);
  let { retainedRate } = terms;
  let unitCosts = materialCost.plus(terms.unitFees);
  if (jobTerms) {
    retainedRate = retainedRate.minus(multiply(percentToFraction(jobTerms.jobCommissionPct), terms.netRate));
    unitCosts = unitCosts.plus(jobTerms.commissionPerJob);
  }
  return { terms, jobTerms, currency, materialCost, retainedRate, unitCosts };
}

export function calculateUnitProfit(formula: ProfitFormula, price: Big): Big {
  return multiply(price, formula.retainedRate).minus(formula.unitCosts);
}

export function calculateNetPrice(terms: ChannelTerms, price: Big): Big {
  return multiply(price, terms.netRate);
}

export function calculateJobCommission(jobTerms: JobTerms | null, netPrice: Big): Big {
  if (!jobTerms) return ZERO;
  return multiply(percentToFraction(jobTerms.jobCommissionPct), netPrice).plus(jobTerms.commissionPerJob);
}

export function isLossAmount(unitProfit: Big, currency: Currency): boolean {
  return unitProfit.s < 0 && getMoneySign(unitProfit, currency) < 0;
}

export function calculatePriceBreakdown(formula: ProfitFormula, priceValue: Decimal): PriceBreakdown {
  const { terms, currency, materialCost } = formula;
  const price = toBig(priceValue);
  const netPrice = calculateNetPrice(terms, price);
  const parts = {
    vat: price.minus(netPrice),
    commission: multiply(price, terms.commissionRate),
    materialCost,
    jobCommission: calculateJobCommission(formula.jobTerms, netPrice),
    packagingCost: terms.packagingCost,
    fixedFee: terms.fixedFee,
    unitProfit: calculateUnitProfit(formula, price),
  };
  return {
    ...parts,
    price,
    netPrice,
    roundingDifference: calculateRoundingDifference(price, Object.values(parts), currency),
    marginPct: calculatePercentage(parts.unitProfit, netPrice),
    isLoss: isLossAmount(parts.unitProfit, currency),
  };
}

/** The lowest price step above 0 at which price × `rate` reaches `amount`. */
function findLowestPrice(amount: Big, rate: Big, currency: Currency): Big | null {
  const priceStep = getPriceStep(currency);
  if (getSign(rate) > 0) return getMaximum(roundUpToPriceStep(divide(amount, rate), currency), priceStep);
  return getSign(rate) === 0 && getSign(amount) === 0 ? priceStep : null;
}

/** The lowest price step that earns `unitProfit`; null when the commissions take the whole price. */
export function findPriceForProfit(formula: ProfitFormula, unitProfit: Big): Big | null {
  return findLowestPrice(formula.unitCosts.plus(unitProfit), formula.retainedRate, formula.currency);
}

/** The lowest price step that reaches the margin; null when the commissions alone rule it out. */
export function findPriceForMargin(formula: ProfitFormula, marginPct: Decimal): Big | null {
  const rate = formula.retainedRate.minus(multiply(percentToFraction(marginPct), formula.terms.netRate));
  return findLowestPrice(formula.unitCosts, rate, formula.currency);
}

/** The margin that the commissions leave at an unlimited price. */
export function calculateMaximumMarginPct(formula: ProfitFormula): Big {
  return calculatePercentage(formula.retainedRate, formula.terms.netRate) ?? ZERO;
}
