import type { Connectivity } from '@/services/connectivity';
import { phoneConnectivity } from '@/services/phone/connectivity';

/** In Chromium, NetInfo listens to the connection type and misses the online and offline events. */
export const previewConnectivity: Connectivity = {
  subscribeToForeground: phoneConnectivity.subscribeToForeground,
  subscribeToOnlineState(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};
