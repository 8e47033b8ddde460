import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { toNullableStoredDecimal } from '@/domain/decimal';
import { parseField, type DecimalRule, type FieldError } from '@/domain/validation';

import { useFieldErrorText } from './useFieldErrorText';

interface AutoSaveOptions {
  /** The stored value as the input shows it; empty for none. */
  savedText: string;
  rule: DecimalRule;
  /** Stores the value and resolves to whether that worked. */
  onSave: (value: string | null) => Promise<boolean>;
}

/**
 * State for an AmountInput that saves as it goes: on blur, on unmount and when the app leaves the foreground.
 * Text that is invalid or could not be saved stays in the input.
 */
export function useAutoSaveAmount({ savedText, rule, onSave }: AutoSaveOptions) {
  const describeError = useFieldErrorText();
  const [draftText, setDraftText] = useState<string | null>(null);
  const [error, setError] = useState<FieldError | null>(null);
  const unsavedText = useRef<string | null>(null);

  function changeText(text: string) {
    unsavedText.current = text;
    setDraftText(text);
    setError(null);
  }

  async function saveDraft() {
    const text = unsavedText.current;
    if (text === null) return;
    const parsed = parseField(text, rule);
    if (!parsed.ok) return setError(parsed.error);
    const isSaved = await onSave(toNullableStoredDecimal(parsed.value));
    if (!isSaved || unsavedText.current !== text) return;
    unsavedText.current = null;
    setDraftText(null);
  }

  const saveLatestDraft = useEffectEvent(() => void saveDraft());
  const hasDraft = draftText !== null;
  useEffect(() => {
    if (!hasDraft) return;
    const subscription = AppState.addEventListener('change', () => saveLatestDraft());
    return () => {
      subscription.remove();
      saveLatestDraft();
    };
  }, [hasDraft]);

  return {
    inputProps: {
      value: draftText ?? savedText,
      onChangeText: changeText,
      onBlur: () => void saveDraft(),
      hasError: error !== null,
    },
    errorText: error === null ? undefined : describeError(error),
  };
}
