import { z } from 'zod';

import { removeInvisibleCharacters, toLatinDigits } from '@/domain/digits';

export const CODE_LENGTH = 6;

/** The address as the server stores it, or null if `text` is not one. */
export function parseEmail(text: string): string | null {
  const email = toLatinDigits(removeInvisibleCharacters(text)).trim().toLowerCase();
  return z.email({ pattern: z.regexes.html5Email }).safeParse(email).success && /@.+\./.test(email)
    ? email
    : null;
}

/** The code's digits in typed or pasted `text`. Other numbers in a pasted sentence are skipped. */
export function parseCode(text: string): string {
  const latinText = toLatinDigits(text);
  const wholeCode = /(?:^|\D)(\d{6})(?:\D|$)/.exec(latinText)?.[1];
  return wholeCode ?? latinText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
