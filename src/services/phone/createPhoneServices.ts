import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { I18nManager, Share } from 'react-native';

import { systemClock } from '../clock';
import type { Services } from '../services';
import { createPhoneBillingServices } from './billing';
import { phoneConnectivity } from './connectivity';
import { phoneKeyValueStorage } from './keyValueStorage';
import { createPhoneScanServices } from './scan';
import { phoneTokenStorage } from './tokenStorage';

export function createPhoneServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    keyValueStorage: phoneKeyValueStorage,
    tokenStorage: phoneTokenStorage,
    connectivity: phoneConnectivity,
    clock: systemClock,
    createId: randomUUID,
    deviceLocale: getLocales()[0],
    // I18nManager applies this at the next launch. RootView flips the running app.
    recordDirection(direction) {
      I18nManager.allowRTL(direction === 'rtl');
      I18nManager.forceRTL(direction === 'rtl');
    },
    async shareText(message) {
      await Share.share({ message });
    },
    ...createPhoneBillingServices(),
    ...createPhoneScanServices(),
  };
}
