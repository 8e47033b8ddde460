import type Big from 'big.js';

import {
  calculatePercentage,
  type Decimal,
  divideAndRoundUp,
  getMaximum,
  getSign,
  HUNDRED,
  multiply,
  ONE,
  percentToFraction,
  toBig,
  ZERO,
} from '../decimal';
import { calculateRoundingDifference, getMoneySign, getPriceStep } from '../money';
import type { Currency } from '../records';
import type { ChannelTerms } from './channelTerms';

export interface JobTerms {
  commissionPerJob: Decimal;
  jobCommissionPct: Decimal;
}

/** Everything but the price that decides an item's profit in a channel. */
export interface ProfitFormula {
  terms: ChannelTerms;
  /** Null unless the item is a service. */
  jobTerms: JobTerms | null;
  currency: Currency;
  /** With the channel's usage factor. */
  materialCost: Big;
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
  return { terms, jobTerms, currency, materialCost: multiply(unitMaterialCost, terms.usageFactor) };
}

/** The costs of a unit that do not depend on its price. */
export function calculateUnitCosts({ terms, jobTerms, materialCost }: ProfitFormula): Big {
  return materialCost.plus(terms.unitFees.plus(jobTerms?.commissionPerJob ?? ZERO));
}

function getJobShare(jobTerms: JobTerms | null): Big {
  return jobTerms ? percentToFraction(jobTerms.jobCommissionPct) : ZERO;
}

/** The channel's and the job's percentage commissions together, as a fraction of the net price. */
export function getTotalCommissionShare({ terms, jobTerms }: ProfitFormula): Big {
  return terms.commissionShare.plus(getJobShare(jobTerms));
}

export function calculateUnitProfit({ terms, jobTerms, materialCost }: ProfitFormula, price: Big): Big {
  const profit = terms.getProceeds(price).minus(materialCost);
  return jobTerms ? profit.minus(calculateJobCommission(jobTerms, calculateNetPrice(terms, price))) : profit;
}

/** Profit ÷ net price, written so that the divisor is the short price. Null at a price of 0. */
export function calculateMarginPct(terms: ChannelTerms, unitProfit: Big, price: Big): Big | null {
  return calculatePercentage(multiply(unitProfit, terms.vatFactor), price);
}

export function calculateNetPrice(terms: ChannelTerms, price: Big): Big {
  return multiply(price, terms.netRate);
}

export function calculateCommission(terms: ChannelTerms, price: Big): Big {
  return multiply(calculateNetPrice(terms, price), terms.commissionShare);
}

export function calculateJobCommission(jobTerms: JobTerms | null, netPrice: Big): Big {
  if (!jobTerms) return ZERO;
  return multiply(netPrice, getJobShare(jobTerms)).plus(jobTerms.commissionPerJob);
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
    commission: calculateCommission(terms, price),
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
    marginPct: calculateMarginPct(terms, parts.unitProfit, price),
    isLoss: isLossAmount(parts.unitProfit, currency),
  };
}

/** The lowest price step above 0 at which the fraction `netShare` of the net price reaches `amount`. */
function findLowestPrice({ terms, currency }: ProfitFormula, amount: Big, netShare: Big): Big | null {
  const priceStep = getPriceStep(currency);
  if (getSign(netShare) <= 0) return getSign(netShare) === 0 && getSign(amount) === 0 ? priceStep : null;
  const stepCount = divideAndRoundUp(multiply(amount, terms.vatFactor), netShare.times(priceStep));
  return getMaximum(stepCount, ONE).times(priceStep);
}

/** The lowest price step that earns `unitProfit`; null when the commissions take the whole price. */
export function findPriceForProfit(formula: ProfitFormula, unitProfit: Big): Big | null {
  return findLowestPrice(
    formula,
    calculateUnitCosts(formula).plus(unitProfit),
    ONE.minus(getTotalCommissionShare(formula)),
  );
}

/** The lowest price step that reaches the margin; null when the commissions alone rule it out. */
export function findPriceForMargin(formula: ProfitFormula, marginPct: Decimal): Big | null {
  const netShare = percentToFraction(calculateMaximumMarginPct(formula).minus(marginPct));
  return findLowestPrice(formula, calculateUnitCosts(formula), netShare);
}

/** The margin that the commissions leave at an unlimited price. */
export function calculateMaximumMarginPct(formula: ProfitFormula): Big {
  return ONE.minus(getTotalCommissionShare(formula)).times(HUNDRED);
}
