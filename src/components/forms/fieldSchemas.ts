import { z } from 'zod';

import { toNullableStoredDecimal } from '@/domain/decimal';
import {
  normalizeName,
  parseField,
  validateName,
  type DecimalRule,
  type FieldError,
} from '@/domain/validation';

// A form keeps each error as a string. It holds the typed error, not its wording, so that a message that is
// already on screen follows a change of language.

export function encodeFieldError(error: FieldError): string {
  return JSON.stringify(error);
}

export function decodeFieldError(message: string): FieldError {
  return JSON.parse(message) as FieldError;
}

function rejectField(context: z.RefinementCtx, error: FieldError): never {
  context.addIssue({ code: 'custom', message: encodeFieldError(error) });
  return z.NEVER;
}

export const nameSchema = z.string().transform((text, context) => {
  const error = validateName(text);
  return error ? rejectField(context, error) : normalizeName(text);
});

/** Typed text → the stored decimal string, or null when an optional field is empty. */
export function createNullableDecimalSchema(rule: DecimalRule) {
  return z.string().transform((text, context) => {
    const parsed = parseField(text, rule);
    return parsed.ok ? toNullableStoredDecimal(parsed.value) : rejectField(context, parsed.error);
  });
}

/** Typed text → the stored decimal string, which is 0 when an optional field is empty. */
export function createDecimalSchema(rule: DecimalRule) {
  return createNullableDecimalSchema(rule).transform((value) => value ?? '0');
}
