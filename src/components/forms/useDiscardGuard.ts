import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useDialog } from '@/components/ui/Dialog';
import { useText } from '@/i18n/LocaleProvider';

/** Returns a function that asks whether to drop unsaved changes, and resolves to the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const t = useText('common');
  const { confirm } = useDialog();
  return useCallback(
    () =>
      confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }),
    [t, confirm],
  );
}

/**
 * Asks before the back button or the back swipe drops unsaved changes. Call the returned function once the
 * changes are saved, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isExitAllowed.current = true;
  }, []);
}
