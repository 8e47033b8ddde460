import { useCallback } from 'react';

import { useDialog } from '@/components/ui/Dialog';
import { playOutcomeHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/Toast';
import { useText } from '@/i18n/LocaleProvider';
import type { SaveInput } from '@/storage/recordRepository';
import type { Settings } from '@/stores/settingsStore';
import { useStores } from '@/stores/StoresProvider';

/** Returns a function that awaits a write, tells the owner if it failed, and resolves to whether it worked. */
export function useWriteGuard(): (write: Promise<unknown>) => Promise<boolean> {
  const t = useText('common');
  const { choose } = useDialog();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch {
        playOutcomeHaptic('error');
        void choose({
          title: t('saveFailed.title'),
          message: t('saveFailed.message'),
          icon: 'alert-outline',
          tone: 'loss',
          actions: [],
        });
        return false;
      }
    },
    [t, choose],
  );
}

interface SaveFeedback {
  /** Shown in a toast once the changes are on disk. */
  message: string;
  hasUndo?: boolean;
}

/** Returns the function with which screens store changes. It resolves to whether they were stored. */
export function useSave(): (input: SaveInput, feedback?: SaveFeedback) => Promise<boolean> {
  const t = useText('common');
  const { recordStore } = useStores();
  const guardWrite = useWriteGuard();
  return useCallback(
    (input, feedback) => {
      const { save } = recordStore.getState();
      return guardWrite(
        save(input).then((inverseChanges) => {
          // A repeated tap changes nothing, and must not replace the first tap's Undo.
          if (!feedback || (feedback.hasUndo && inverseChanges.length === 0)) return;
          const undoAction = { label: t('undo'), onPress: () => void guardWrite(save(inverseChanges)) };
          showToast({ message: feedback.message, action: feedback.hasUndo ? undoAction : undefined });
        }),
      );
    },
    [t, recordStore, guardWrite],
  );
}

export function useSaveSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settingsStore } = useStores();
  const guardWrite = useWriteGuard();
  return (changes) =>
    guardWrite(settingsStore.getState().update((settings) => ({ ...settings, ...changes })));
}
