import type { NotificationPermission, Notifications, ScheduledNotification } from '@/services/billing';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createStoredState } from './storedState';

export const FAKE_NOTIFICATIONS_KEY = 'standIns/notifications';

export interface FakeNotificationsState {
  permission: NotificationPermission;
  /** What the owner answers to the system's prompt. */
  promptAnswer: NotificationPermission;
  scheduled: ScheduledNotification[];
}

export function createFakeNotifications(storage: KeyValueStorage) {
  const state = createStoredState<FakeNotificationsState>(storage, FAKE_NOTIFICATIONS_KEY, {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled: [],
  });

  async function listOtherNotifications(id: string): Promise<ScheduledNotification[]> {
    return (await state.read()).scheduled.filter((notification) => notification.id !== id);
  }

  const notifications: Notifications = {
    getPermission: async () => (await state.read()).permission,
    setChannelName: async () => {},
    async requestPermission() {
      const { permission, promptAnswer } = await state.read();
      if (permission === 'undetermined') await state.update({ permission: promptAnswer });
      return notifications.getPermission();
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
