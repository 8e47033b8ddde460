import Big from 'big.js';

import { type Decimal, multiply, roundToPlaces, roundUpToInteger, sumBy, toBig } from './decimal';
import type { Currency } from './records';

const THREE_DIGIT_FORMAT = { digitCount: 3, priceStep: new Big('0.05'), stepsPerUnit: new Big(20) };
const TWO_DIGIT_FORMAT = { digitCount: 2, priceStep: new Big('0.5'), stepsPerUnit: new Big(2) };

const CURRENCY_FORMATS: Record<Currency, typeof THREE_DIGIT_FORMAT> = {
  BHD: THREE_DIGIT_FORMAT,
  SAR: TWO_DIGIT_FORMAT,
  KWD: THREE_DIGIT_FORMAT,
  QAR: TWO_DIGIT_FORMAT,
  AED: TWO_DIGIT_FORMAT,
  OMR: THREE_DIGIT_FORMAT,
};

export const CURRENCIES = Object.keys(CURRENCY_FORMATS) as readonly Currency[];

export function getCurrencyDigits(currency: Currency): number {
  return CURRENCY_FORMATS[currency].digitCount;
}

export function getPriceStep(currency: Currency): Big {
  return CURRENCY_FORMATS[currency].priceStep;
}

export function roundUpToPriceStep(price: Big, currency: Currency): Big {
  const { priceStep, stepsPerUnit } = CURRENCY_FORMATS[currency];
  return roundUpToInteger(multiply(price, stepsPerUnit)).times(priceStep);
}

/** The amount as it is displayed. */
export function roundMoney(amount: Decimal, currency: Currency): Big {
  return roundToPlaces(amount, getCurrencyDigits(currency));
}

/** The sign of the amount as it is displayed: -0.0004 BHD has none. */
export function getMoneySign(amount: Decimal, currency: Currency): -1 | 0 | 1 {
  return roundMoney(amount, currency).cmp(0);
}

/** What must be added to the displayed `parts` to reach the displayed `total`. Usually 0. */
export function calculateRoundingDifference(total: Big, parts: readonly Big[], currency: Currency): Big {
  return roundMoney(total, currency).minus(sumBy(parts, (part) => roundMoney(part, currency)));
}

function groupThousands(text: string): string {
  return text.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `-1,250.500`: the currency's digits, without its label. */
export function formatMoney(amount: Decimal, currency: Currency): string {
  return groupThousands(roundMoney(amount, currency).toFixed(getCurrencyDigits(currency)));
}

/** `1,250.5`: no trailing zeros. */
export function formatDecimal(value: Decimal, maxFractionDigits: number): string {
  return groupThousands(roundToPlaces(value, maxFractionDigits).toFixed());
}

/** An amount for an input field: no grouping, at least the currency's digits, and no stored digit dropped. */
export function formatMoneyInput(amount: Decimal, currency: Currency): string {
  const value = toBig(amount);
  return value.eq(roundMoney(value, currency)) ? value.toFixed(getCurrencyDigits(currency)) : value.toFixed();
}
