import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Notifications } from '../billing';

const CHANNEL_ID = 'reminders';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Importing expo-notifications starts its push token listener, so the import waits for the first use. */
function importLibrary() {
  return import('expo-notifications');
}

export const phoneNotifications: Notifications = {
  async hasPermission() {
    const { getPermissionsAsync } = await importLibrary();
    return (await getPermissionsAsync()).granted;
  },

  async setChannelName(name) {
    if (Platform.OS !== 'android') return;
    const { AndroidImportance, setNotificationChannelAsync } = await importLibrary();
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
  },

  async requestPermission() {
    const { requestPermissionsAsync } = await importLibrary();
    return (await requestPermissionsAsync()).granted;
  },

  async schedule({ id, title, body, firesAt }) {
    const { SchedulableTriggerInputTypes, scheduleNotificationAsync, setNotificationHandler } =
      await importLibrary();
    // Without a handler, a notification that fires while the app is open is not shown.
    setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: firesAt, channelId: CHANNEL_ID },
    });
  },

  async cancel(id) {
    const { cancelScheduledNotificationAsync } = await importLibrary();
    await cancelScheduledNotificationAsync(id);
  },

  openSettings,
};
