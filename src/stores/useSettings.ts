import { useStore } from 'zustand';

import type { Language } from '@/domain/records';

import type { Settings } from './settingsStore';
import { useStores } from './StoresProvider';

export function useSettings(): Settings {
  return useStore(useStores().settingsStore, (state) => state.value);
}

/** The language chosen on this device, else the business's, else the device's own. */
export function useLanguage(): Language {
  const { recordStore, services } = useStores();
  const businessLanguage = useStore(recordStore, (state) => state.records?.business.language);
  const deviceLanguage = services.deviceLocale.languageCode === 'ar' ? 'ar' : 'en';
  return useSettings().language ?? businessLanguage ?? deviceLanguage;
}
