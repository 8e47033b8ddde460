import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { toNullableStoredDecimal } from '@/domain/decimal';
import { parseField, type DecimalRule, type FieldError } from '@/domain/validation';
import { useText } from '@/i18n/LocaleProvider';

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
  const t = useText('common');
  const describeError = useFieldErrorText();
  const [draftText, setDraftText] = useState<string | null>(null);
  const [error, setError] = useState<FieldError | null>(null);
  const unsavedText = useRef<string | null>(null);

  function changeText(text: string) {
    unsavedText.current = text;
    setDraftText(text);
    setError(null);
  }

  async function saveText(text: string, onInvalid?: (error: FieldError) => void): Promise<boolean> {
    const parsed = parseField(text, rule);
    if (parsed.ok) return onSave(toNullableStoredDecimal(parsed.value));
    onInvalid?.(parsed.error);
    return false;
  }

  async function finishEditing() {
    const text = unsavedText.current;
    if (text === null || !(await saveText(text, setError)) || unsavedText.current !== text) return;
    unsavedText.current = null;
    setDraftText(null);
  }

  // The draft stays: the owner may come back and type the rest of the number.
  const saveInBackground = useEffectEvent(() => {
    if (unsavedText.current !== null) void saveText(unsavedText.current);
  });

  const saveOnUnmount = useEffectEvent(() => {
    const text = unsavedText.current;
    if (text === null) return;
    void saveText(text, (cause) =>
      showToast({ outcome: 'error', message: t('notSaved', { text, reason: describeError(cause) }) }),
    );
  });

  const hasDraft = draftText !== null;
  useEffect(() => {
    if (!hasDraft) return;
    const subscription = AppState.addEventListener('change', () => saveInBackground());
    return () => {
      subscription.remove();
      saveOnUnmount();
    };
  }, [hasDraft]);

  return {
    inputProps: {
      value: draftText ?? savedText,
      onChangeText: changeText,
      onBlur: () => void finishEditing(),
      hasError: error !== null,
    },
    errorText: error === null ? undefined : describeError(error),
  };
}
