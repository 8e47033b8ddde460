import type Big from 'big.js';

import {
  compareDecimals,
  type Decimal,
  divide,
  HUNDRED,
  isZero,
  percentToFactor,
  roundDownToInteger,
  roundToPlaces,
  STORAGE_PLACES,
  sum,
  toBig,
  ZERO,
} from './decimal';
import { roundUpToPriceStep } from './money';
import type { Currency } from './records';
import type { Result } from './result';
import { FIELD_RULES, validateDecimal } from './validation';

// Conversions from the figures that owners know to the figures that records store.

export type UsablePctError = { code: 'usableTooLow'; maxWastePct: string };

/** 80% usable → 25% waste. Past the waste limit, the owner enters the usable amount as the yield. */
export function convertUsableToWastePct(usablePct: Decimal): Result<Big, UsablePctError> {
  const usable = toBig(usablePct);
  const wastePct = isZero(usable) ? null : divide(HUNDRED.times(HUNDRED), usable).minus(HUNDRED);
  return wastePct && !validateDecimal(wastePct, FIELD_RULES.wastePct)
    ? { ok: true, value: wastePct }
    : { ok: false, error: { code: 'usableTooLow', maxWastePct: FIELD_RULES.wastePct.atMost } };
}

export function convertWasteToUsablePct(wastePct: Decimal): Big {
  return divide(HUNDRED, percentToFactor(wastePct));
}

export function removeVat(amount: Decimal, vatRate: Decimal): Big {
  return divide(amount, percentToFactor(vatRate));
}

export function addVat(amount: Decimal, vatRate: Decimal): Big {
  return percentToFactor(vatRate).times(amount);
}

export function convertPerOrderToPerUnit(amountPerOrder: Decimal, itemsPerOrder: Decimal): Big {
  return divide(amountPerOrder, itemsPerOrder);
}

/** A raised price is rounded up to the price step. At 0% the price is copied as it is. */
export function increasePrice(price: Decimal, increasePct: Decimal, currency: Currency): Big {
  if (isZero(toBig(increasePct))) return toBig(price);
  return roundUpToPriceStep(percentToFactor(increasePct).times(price), currency);
}

export function convertDailyToMonthly(unitsPerDay: Decimal, openDayCount: Decimal): Big {
  return toBig(unitsPerDay).times(openDayCount);
}

export function convertMonthlyToDaily(unitsPerMonth: Decimal, openDayCount: Decimal): Big {
  return divide(unitsPerMonth, openDayCount);
}

/**
 * Splits `total` in proportion to `shares` (equally when all are 0), by the largest remainder method: the
 * parts are whole numbers where `total` is, and always add up to it.
 */
export function splitByShares(total: Decimal, shares: readonly Decimal[]): Big[] {
  const storedTotal = roundToPlaces(total, STORAGE_PLACES);
  const givenWeights = shares.map((share) => toBig(share));
  const weights = givenWeights.every(isZero) ? givenWeights.map(() => HUNDRED) : givenWeights;
  const totalWeight = sum(weights);
  const parts = weights.map((weight) => {
    const exactUnits = divide(storedTotal.times(weight), totalWeight);
    const units = roundDownToInteger(exactUnits);
    return { units, remainder: exactUnits.minus(units) };
  });

  let unassigned = storedTotal.minus(sum(parts.map((part) => part.units)));
  for (const part of [...parts].sort((left, right) => compareDecimals(right.remainder, left.remainder))) {
    if (unassigned.lte(ZERO)) break;
    const extraUnits = unassigned.gt(1) ? toBig('1') : unassigned;
    part.units = part.units.plus(extraUnits);
    unassigned = unassigned.minus(extraUnits);
  }
  return parts.map((part) => part.units);
}
