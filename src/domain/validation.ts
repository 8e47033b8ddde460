import type Big from 'big.js';

import { exceedsIntegerDigits, MAX_INTEGER_DIGITS, roundToPlaces, STORAGE_PLACES } from './decimal';
import { removeInvisibleCharacters } from './digits';
import { parseDecimal, type ParseError } from './parseDecimal';
import type { Result } from './result';

export const MAX_NAME_LENGTH = 120;

export type NameError = { code: 'required' } | { code: 'nameTooLong'; maxLength: number };

export type DecimalError =
  | { code: 'required' }
  | { code: 'mustBeAtLeast' | 'mustBeAbove' | 'mustBeAtMost' | 'mustBeBelow'; bound: string }
  | { code: 'tooLarge'; maxIntegerDigits: number };

export type FieldError = NameError | DecimalError | ParseError;

export interface DecimalRule {
  isRequired: boolean;
  atLeast?: string;
  above?: string;
  atMost?: string;
  below?: string;
}

const REQUIRED_POSITIVE = { isRequired: true, above: '0' };
const OPTIONAL_POSITIVE = { isRequired: false, above: '0' };
const REQUIRED_AMOUNT = { isRequired: true, atLeast: '0' };
const OPTIONAL_AMOUNT = { isRequired: false, atLeast: '0' };
const COMMISSION_PCT = { isRequired: false, atLeast: '0', below: '100' };

/** The range of every numeric field. An empty optional field is stored as null, or as 0 where null is not allowed. */
export const FIELD_RULES = {
  vatRate: { isRequired: true, atLeast: '0', atMost: '100' },

  packSize: REQUIRED_POSITIVE,
  packCount: REQUIRED_POSITIVE,
  packPrice: OPTIONAL_AMOUNT,
  gramsPerMl: OPTIONAL_POSITIVE,
  gramsPerPiece: OPTIONAL_POSITIVE,

  quantity: REQUIRED_POSITIVE,
  batchYield: { isRequired: true, atLeast: '1' },
  wastePct: { isRequired: false, atLeast: '0', atMost: '90' },
  usablePct: { isRequired: false, above: '0', atMost: '100' },
  commissionPerJob: OPTIONAL_AMOUNT,
  jobCommissionPct: COMMISSION_PCT,
  basePrice: OPTIONAL_AMOUNT,

  commissionPct: COMMISSION_PCT,
  fixedFee: OPTIONAL_AMOUNT,
  packagingCost: OPTIONAL_AMOUNT,
  usageFactor: REQUIRED_POSITIVE,
  itemsPerOrder: { isRequired: true, atLeast: '1' },
  price: OPTIONAL_AMOUNT,
  priceIncreasePct: OPTIONAL_AMOUNT,
  targetMarginPct: { isRequired: true, atLeast: '0', below: '100' },
  unitCount: OPTIONAL_AMOUNT,
  sharePct: { isRequired: false, atLeast: '0', atMost: '100' },
  openDayCount: { isRequired: true, atLeast: '1', atMost: '31' },

  amount: REQUIRED_AMOUNT,
  resaleValue: OPTIONAL_AMOUNT,
  usefulLifeYears: REQUIRED_POSITIVE,
  endOfServicePct: { isRequired: true, atLeast: '0', atMost: '100' },

  units: OPTIONAL_AMOUNT,
  income: OPTIONAL_AMOUNT,
  packs: REQUIRED_POSITIVE,
} as const satisfies Record<string, DecimalRule>;

/** The name as it is stored: trimmed, on one line, without control characters or unpaired surrogates. */
export function normalizeName(name: string): string {
  return name.replace(/[\s\u0000-\u001f\u007f\ud800-\udfff]+/gu, ' ').trim();
}

export function validateName(name: string): NameError | null {
  const storedName = normalizeName(name);
  if (removeInvisibleCharacters(storedName).trim() === '') return { code: 'required' };
  const codePointCount = Array.from(storedName).length;
  return codePointCount > MAX_NAME_LENGTH ? { code: 'nameTooLong', maxLength: MAX_NAME_LENGTH } : null;
}

/** Checks the value as it will be stored, so 0.0000001 is not above 0. Returns null when it is valid. */
export function validateDecimal(value: Big | null, rule: DecimalRule): DecimalError | null {
  if (value === null) return rule.isRequired ? { code: 'required' } : null;
  const stored = roundToPlaces(value, STORAGE_PLACES);
  const { atLeast, above, atMost, below } = rule;
  if (atLeast !== undefined && stored.lt(atLeast)) return { code: 'mustBeAtLeast', bound: atLeast };
  if (above !== undefined && stored.lte(above)) return { code: 'mustBeAbove', bound: above };
  if (atMost !== undefined && stored.gt(atMost)) return { code: 'mustBeAtMost', bound: atMost };
  if (below !== undefined && stored.gte(below)) return { code: 'mustBeBelow', bound: below };
  return exceedsIntegerDigits(stored) ? { code: 'tooLarge', maxIntegerDigits: MAX_INTEGER_DIGITS } : null;
}

/** Parses a field's text and checks it against its rule. */
export function parseField(text: string, rule: DecimalRule): Result<Big | null, ParseError | DecimalError> {
  const parsed = parseDecimal(text);
  if (!parsed.ok) return parsed;
  const error = validateDecimal(parsed.value, rule);
  return error ? { ok: false, error } : parsed;
}
