import type { Notifications, ScheduledNotification } from '@/services/billing';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createStoredState } from './storedState';

export const FAKE_NOTIFICATIONS_KEY = 'standIns/notifications';

export interface FakeNotificationsState {
  isPermitted: boolean;
  /** What the owner answers to the system's prompt. */
  acceptsPrompt: boolean;
  promptCount: number;
  scheduled: ScheduledNotification[];
}

export function createFakeNotifications(storage: KeyValueStorage) {
  const state = createStoredState<FakeNotificationsState>(storage, FAKE_NOTIFICATIONS_KEY, {
    isPermitted: false,
    acceptsPrompt: true,
    promptCount: 0,
    scheduled: [],
  });

  async function listOtherNotifications(id: string): Promise<ScheduledNotification[]> {
    return (await state.read()).scheduled.filter((notification) => notification.id !== id);
  }

  const notifications: Notifications = {
    hasPermission: async () => (await state.read()).isPermitted,
    setChannelName: async () => {},
    async requestPermission() {
      const { acceptsPrompt, promptCount } = await state.read();
      await state.update({ isPermitted: acceptsPrompt, promptCount: promptCount + 1 });
      return acceptsPrompt;
    },
    async schedule(notification) {
      await state.update({ scheduled: [...(await listOtherNotifications(notification.id)), notification] });
    },
    async cancel(id) {
      await state.update({ scheduled: await listOtherNotifications(id) });
    },
    openSettings: async () => {},
  };
  return { ...notifications, ...state };
}
