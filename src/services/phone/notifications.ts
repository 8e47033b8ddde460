import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Notifications } from '../billing';

const CHANNEL_ID = 'reminders';

/** Importing expo-notifications starts its push token listener, so the import waits for the first use. */
function importLibrary() {
  return import('expo-notifications');
}

export const phoneNotifications: Notifications = {
  async getPermission() {
    const { getPermissionsAsync } = await importLibrary();
    return (await getPermissionsAsync()).status;
  },

  async setChannelName(name) {
    if (Platform.OS !== 'android') return;
    const { AndroidImportance, setNotificationChannelAsync } = await importLibrary();
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
  },

  async requestPermission() {
    const { requestPermissionsAsync } = await importLibrary();
    return (await requestPermissionsAsync()).status;
  },

  async schedule({ id, title, body, firesAt }) {
    const { SchedulableTriggerInputTypes, scheduleNotificationAsync } = await importLibrary();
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
