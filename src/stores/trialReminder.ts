import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScheduledNotification } from '@/services/billing';
import type { DocumentDefinition } from '@/storage/documents';
import { createSerialQueue } from '@/storage/serialQueue';

import type { CoreStores } from './createStores';

const NOTIFICATION_ID = 'trialReminder';

// Android shows its prompt again after a first refusal, so the app has to remember that it asked.
const HAS_PROMPTED_DOCUMENT: DocumentDefinition<boolean> = {
  key: 'hasPromptedForNotifications',
  schema: z.boolean(),
  defaultValue: false,
};

type Reminder = Omit<ScheduledNotification, 'id'> & { channelName: string };

export interface TrialReminder {
  /** `isBlocked` is true when the latest reminder could not be scheduled. */
  store: StoreApi<{ isBlocked: boolean }>;
  /** Replaces the scheduled reminder. The first call asks for permission. Never rejects. */
  schedule(reminder: Reminder): Promise<void>;
  /** Never rejects. */
  cancel(): Promise<void>;
}

export function createTrialReminder({ documents, services: { notifications } }: CoreStores): TrialReminder {
  const enqueue = createSerialQueue();
  const store = createStore(() => ({ isBlocked: false }));

  async function obtainPermission(): Promise<boolean> {
    if (await notifications.hasPermission()) return true;
    if (await documents.read(HAS_PROMPTED_DOCUMENT)) return false;
    await documents.update(HAS_PROMPTED_DOCUMENT, () => true);
    return notifications.requestPermission();
  }

  async function scheduleIfPermitted({ channelName, ...notification }: Reminder): Promise<boolean> {
    // Android 13 shows the permission prompt only once a channel exists.
    await notifications.setChannelName(channelName);
    if (!(await obtainPermission())) return false;
    await notifications.schedule({ id: NOTIFICATION_ID, ...notification });
    return true;
  }

  function cancel(): Promise<void> {
    // Every launch without a trial cancels again, which makes up for a failure.
    return enqueue(() => notifications.cancel(NOTIFICATION_ID)).catch(() => undefined);
  }

  documents.onErase(cancel);

  return {
    store,
    cancel,
    async schedule(reminder) {
      const isScheduled = await enqueue(() => scheduleIfPermitted(reminder)).catch(() => false);
      store.setState({ isBlocked: !isScheduled });
    },
  };
}
