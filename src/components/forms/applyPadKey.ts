import type { PadKey } from '@/components/ui/numberPad/numberPadController';

export const TRAILING_OPERATOR = /[×÷+]$/;

/**
 * Edits `text` as a calculator does, always at its end. While `isUntouched`, the field still holds the value
 * that it had on focus, and a digit replaces it.
 */
export function applyPadKey(text: string, key: PadKey, isUntouched: boolean): string {
  if (key === 'clear') return '';
  if (key === 'backspace') return text.slice(0, -1);
  if (TRAILING_OPERATOR.test(key)) return text === '' ? '' : text.replace(TRAILING_OPERATOR, '') + key;

  const baseText = isUntouched ? '' : text;
  if (key !== '.') return baseText + key;
  const lastOperand = baseText.split(/[×÷+]/).at(-1) ?? '';
  if (/[.٫]/.test(lastOperand)) return baseText;
  return baseText + (lastOperand === '' ? '0.' : '.');
}
