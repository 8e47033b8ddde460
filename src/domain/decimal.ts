import Big from 'big.js';

const CALCULATION_PLACES = 24;
const COMPARISON_PLACES = 9;
export const STORAGE_PLACES = 6;
export const MAX_INTEGER_DIGITS = 12;

Big.DP = CALCULATION_PLACES;
Big.RM = Big.roundHalfUp;

const ComparisonBig = Big();
ComparisonBig.DP = COMPARISON_PLACES;
const IntegerBig = Big();
IntegerBig.DP = 0;

export const ZERO = new Big(0);
export const ONE = new Big(1);
export const HUNDRED = new Big(100);
const ONE_PERCENT = new Big('0.01');
const COMPARISON_TOLERANCE = new Big(`0.5e-${COMPARISON_PLACES}`);
const MAGNITUDE_LIMIT = new Big(10).pow(MAX_INTEGER_DIGITS);

/** A `Big`, or a decimal string as records store it. */
export type Decimal = Big | string;

export function toBig(value: Decimal): Big {
  return typeof value === 'string' ? new Big(value) : value;
}

/** Returns a `toBig` that parses each text once, so that equal texts give the same object. */
export function createDecimalCache(): (value: Decimal) => Big {
  const valuesByText = new Map<string, Big>();
  return (value) => {
    if (typeof value !== 'string') return value;
    let parsed = valuesByText.get(value);
    if (!parsed) {
      parsed = new Big(value);
      valuesByText.set(value, parsed);
    }
    return parsed;
  };
}

export function toNullableBig(value: Decimal | null | undefined): Big | null {
  return value === null || value === undefined ? null : toBig(value);
}

/** Exact test that, unlike `eq`, allocates nothing. */
export function isZero(value: Big): boolean {
  return value.c[0] === 0;
}

function isOne(value: Big): boolean {
  return value.e === 0 && value.c.length === 1 && value.c[0] === 1 && value.s === 1;
}

function limitPlaces(value: Big, places: number): Big {
  return value.c.length - value.e - 1 > places ? value.round(places) : value;
}

/** Keeps the product to the precision of a quotient, so that digits do not accumulate through nesting. */
export function multiply(left: Big, right: Big): Big {
  return isOne(right) ? left : limitPlaces(left.times(right), CALCULATION_PLACES);
}

export function divide(dividend: Decimal, divisor: Decimal): Big {
  return toBig(dividend).div(divisor);
}

/**
 * `divide` followed by `roundForComparison`, in under half the time. It is for a quotient that is only
 * displayed, compared or rounded to an integer, and enters no further calculation.
 */
export function divideForComparison(dividend: Decimal, divisor: Decimal): Big {
  return new Big(new ComparisonBig(dividend).div(divisor));
}

/** The ceiling of a quotient, as `roundUpToInteger` takes it, without calculating any place. `divisor` is above 0. */
export function divideAndRoundUp(dividend: Big, divisor: Big): Big {
  const quotient = new Big(new IntegerBig(dividend).div(divisor));
  const remainder = dividend.minus(quotient.times(divisor));
  return remainder.gte(divisor.times(COMPARISON_TOLERANCE)) ? quotient.plus(ONE) : quotient;
}

export function sum(values: Iterable<Big>): Big {
  let total = ZERO;
  for (const value of values) total = total.plus(value);
  return total;
}

export function sumBy<Value>(values: Iterable<Value>, getAmount: (value: Value) => Big): Big {
  let total = ZERO;
  for (const value of values) total = total.plus(getAmount(value));
  return total;
}

/** 25 → 0.25 */
export function percentToFraction(percentage: Decimal): Big {
  return toBig(percentage).times(ONE_PERCENT);
}

/** 25 → 1.25 */
export function percentToFactor(percentage: Decimal): Big {
  return percentToFraction(percentage).plus(ONE);
}

/** `part` as a percentage of `whole`, for display or comparison; null when `whole` is 0. */
export function calculatePercentage(part: Big, whole: Big): Big | null {
  return getSign(whole) === 0 ? null : divideForComparison(part.times(HUNDRED), whole);
}

/** Removes the residue of inexact division, so that 3 × (1 ÷ 3) is 1. */
export function roundForComparison(value: Big): Big {
  return limitPlaces(value, COMPARISON_PLACES);
}

export function compareDecimals(left: Big, right: Big): number {
  return roundForComparison(left).cmp(roundForComparison(right));
}

export function getSign(value: Big): -1 | 0 | 1 {
  if (isZero(roundForComparison(value))) return 0;
  return value.s < 0 ? -1 : 1;
}

export function getMinimum(left: Big, right: Big): Big {
  return compareDecimals(left, right) <= 0 ? left : right;
}

export function getMaximum(left: Big, right: Big): Big {
  return compareDecimals(left, right) >= 0 ? left : right;
}

export function roundUpToInteger(value: Big): Big {
  return roundForComparison(value).round(0, value.s < 0 ? Big.roundDown : Big.roundUp);
}

export function roundDownToInteger(value: Big): Big {
  return roundForComparison(value).round(0, value.s < 0 ? Big.roundUp : Big.roundDown);
}

/** Rounds half away from zero. The result is never a negative zero. */
export function roundToPlaces(value: Decimal, places: number): Big {
  const rounded = limitPlaces(roundForComparison(toBig(value)), places);
  return isZero(rounded) ? ZERO : rounded;
}

/** The decimal string that a record stores: at most 6 places and never in exponent notation. */
export function toStoredDecimal(value: Decimal): string {
  return roundToPlaces(value, STORAGE_PLACES).toFixed();
}

export function toNullableStoredDecimal(value: Decimal | null | undefined): string | null {
  return value === null || value === undefined ? null : toStoredDecimal(value);
}

export function exceedsIntegerDigits(value: Big): boolean {
  return roundToPlaces(value, STORAGE_PLACES).abs().gte(MAGNITUDE_LIMIT);
}
