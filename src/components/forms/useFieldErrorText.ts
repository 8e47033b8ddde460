import { useCallback } from 'react';

import type { FieldError } from '@/domain/validation';
import { useText } from '@/i18n/LocaleProvider';

/** Returns a function that words a field's error in the current language. */
export function useFieldErrorText(): (error: FieldError) => string {
  const translate = useText('common') as (key: string, values: object) => string;
  return useCallback(({ code, ...values }) => translate(`errors.${code}`, values), [translate]);
}
