import type { Language, RecordChange } from '@/domain/records';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';

import { subscribeDevice } from './subscribeDevice';

export interface DeviceSetup {
  changes: RecordChange[];
  language?: Language;
  /** Signs in to a new account with a subscription. */
  isPro?: boolean;
}

/** Stores a business before the app starts. A device that already holds one is left as it is. */
export async function prepareDevice(
  services: Services,
  { changes, language, isPro }: DeviceSetup,
): Promise<void> {
  if (changes.length === 0) return;
  const stores = createStores(services);
  await stores.start();
  const { status, records, save } = stores.recordStore.getState();
  if (status === 'ready' && records === null) {
    await save(changes);
    if (language) await stores.settingsStore.getState().update((settings) => ({ ...settings, language }));
    if (isPro) {
      await subscribeDevice(stores);
      // The app's own stores must be the only writers once this function returns.
      await stores.syncStore.getState().syncNow();
    }
  }
  stores.stop();
}
