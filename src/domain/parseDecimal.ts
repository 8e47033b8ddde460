import Big from 'big.js';

import {
  divide,
  exceedsIntegerDigits,
  isZero,
  MAX_INTEGER_DIGITS,
  multiply,
  ONE,
  roundForComparison,
  ZERO,
} from './decimal';
import { removeInvisibleCharacters, toLatinDigits } from './digits';
import type { Result } from './result';

export type ParseError =
  /** The text ends in an operator or a lone decimal point: the user is still typing. */
  | { code: 'incomplete' }
  /** `1,250` can mean `decimalText` (1.250) or `integerText` (1250). */
  | { code: 'ambiguousSeparator'; decimalText: string; integerText: string }
  | { code: 'misplacedSeparator' }
  | { code: 'misplacedOperator' }
  | { code: 'invalidCharacter'; character: string }
  | { code: 'negative' }
  | { code: 'divisionByZero' }
  | { code: 'tooLarge'; maxIntegerDigits: number };

export type ParseResult = Result<Big | null, ParseError>;

const CURRENCY_LABEL = [
  'BHD|SAR|KWD|QAR|AED|OMR|DHS?|[BK]\\.?D|[SQ]\\.?R|R\\.?O',
  'دينار|ريال|درهم|د\\.? ?[بكإا]|ر\\.? ?[سقع]',
  '[\\u20c1\\u20c3\\u20c4\\ufdfc]',
].join('|');
const LEADING_LABEL = new RegExp(`^(?:(?:${CURRENCY_LABEL})\\.?|[%٪]) ?`, 'i');
// In `Dhs.25` the dot can end the abbreviation or start the fraction.
const LABEL_DOT_DIGITS = new RegExp(`^(?:${CURRENCY_LABEL})\\.(\\d+)$`, 'i');
const TRAILING_LABEL = new RegExp(` ?(?:(?:${CURRENCY_LABEL})\\.?|[%٪])$`, 'i');
const GROUPED_INTEGER = /^[1-9]\d{0,2}([,. ٬])\d{3}(?:\1\d{3})*$/;
const TOO_LARGE: ParseError = { code: 'tooLarge', maxIntegerDigits: MAX_INTEGER_DIGITS };

function fail(error: ParseError): { ok: false; error: ParseError } {
  return { ok: false, error };
}

function toExpression(text: string): string {
  return text
    .replace(LEADING_LABEL, '')
    .replace(TRAILING_LABEL, '')
    .replace(/،/g, ',')
    .replace(/[*x]/gi, '×')
    .replace(/\//g, '÷');
}

/** The index of the decimal separator, or -1 when every separator groups thousands. */
function findDecimalSeparator(text: string): number {
  if (text.includes('٫')) return text.indexOf('٫');
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isRepeatedComma = text[index] === ',' && text.indexOf(',') !== index;
  return isRepeatedComma ? -1 : index;
}

function parseOperand(text: string): Result<Big, ParseError> {
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    const decimalText = text.replace(',', '.');
    return fail({ code: 'ambiguousSeparator', decimalText, integerText: text.replace(',', '') });
  }
  const index = findDecimalSeparator(text);
  const integerPart = index < 0 ? text : text.slice(0, index);
  const fractionPart = index < 0 ? '' : text.slice(index + 1);
  const isGrouped = GROUPED_INTEGER.test(integerPart) && !integerPart.includes(text[index] ?? '٫');
  if (!(isGrouped || /^\d*$/.test(integerPart)) || !/^\d*$/.test(fractionPart)) {
    return fail({ code: 'misplacedSeparator' });
  }
  const value = new Big(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`).round(Big.DP);
  return exceedsIntegerDigits(value) ? fail(TOO_LARGE) : { ok: true, value };
}

/** Evaluates operands joined by × and ÷, from left to right. */
function parseTerm(text: string): Result<Big, ParseError> {
  let product = ONE;
  for (const factorText of `×${text}`.match(/[×÷][^×÷]*/g) ?? []) {
    const operandText = factorText.slice(1).trim();
    if (!/\d/.test(operandText)) {
      return fail({ code: operandText === '' ? 'misplacedOperator' : 'misplacedSeparator' });
    }
    const operand = parseOperand(operandText);
    if (!operand.ok) return operand;
    const isDivision = factorText.startsWith('÷');
    if (isDivision && isZero(operand.value)) return fail({ code: 'divisionByZero' });
    product = isDivision ? divide(product, operand.value) : multiply(product, operand.value);
    if (exceedsIntegerDigits(product)) return fail(TOO_LARGE);
  }
  return { ok: true, value: product };
}

/**
 * Reads a typed, pasted or scanned number, or an expression with ×, ÷ and +. Empty text is null, never 0.
 * Never throws.
 */
export function parseDecimal(text: string): ParseResult {
  const plainText = toLatinDigits(removeInvisibleCharacters(text)).replace(/\s+/g, ' ').trim();
  if (plainText === '') return { ok: true, value: null };
  const digits = LABEL_DOT_DIGITS.exec(plainText)?.[1];
  if (digits) return fail({ code: 'ambiguousSeparator', decimalText: `0.${digits}`, integerText: digits });

  const expression = toExpression(plainText);
  if (/^[-−–]/.test(expression)) return fail({ code: 'negative' });
  const character = /[^\d.,٫٬ ×÷+]/u.exec(expression)?.[0];
  if (character !== undefined) return fail({ code: 'invalidCharacter', character });
  if (/(^|[×÷+]) ?[.,٫]?$/.test(expression)) return fail({ code: 'incomplete' });

  let total = ZERO;
  for (const termText of expression.replace(/^\+/, '').split('+')) {
    const term = parseTerm(termText);
    if (!term.ok) return term;
    total = total.plus(term.value);
  }
  return exceedsIntegerDigits(total) ? fail(TOO_LARGE) : { ok: true, value: roundForComparison(total) };
}
