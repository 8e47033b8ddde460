import { useState } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useText } from '@/i18n/LocaleProvider';

/** Runs camera, gallery and editing work, and tells the owner if it fails. */
export function usePhotoTask(): { isBusy: boolean; runTask: (task: () => Promise<unknown>) => void } {
  const t = useText('scan');
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    runTask(task) {
      setIsBusy(true);
      task()
        .catch(() => showToast({ message: t('camera.photoFailed'), outcome: 'error' }))
        .finally(() => setIsBusy(false));
    },
  };
}
