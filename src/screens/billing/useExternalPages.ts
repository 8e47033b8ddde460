import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { useLocale, useText } from '@/i18n/LocaleProvider';
import { useServices } from '@/stores/StoresProvider';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

interface ExternalPages {
  openTerms(): void;
  openPrivacyPolicy(): void;
  openStoreSubscriptions(): void;
}

export function useExternalPages(): ExternalPages {
  const t = useText('billing');
  const { language } = useLocale();
  const serverUrl = useServices().apiBaseUrl.replace(/\/$/, '');

  function openPage(url: string): void {
    openURL(url).catch(() => showToast({ message: t('links.failed'), outcome: 'error' }));
  }

  return {
    openTerms: () => openPage(`${serverUrl}/terms?lang=${language}`),
    openPrivacyPolicy: () => openPage(`${serverUrl}/privacy?lang=${language}`),
    openStoreSubscriptions: () => openPage(STORE_SUBSCRIPTIONS_URL),
  };
}
