import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createFakeNotifications } from './fakeNotifications';
import { createFakeStore } from './fakeStore';

/** For the browser and for tests. A phone needs only `createFakeStore(storage).createBilling`. */
export function createBillingStandIns(storage: KeyValueStorage, clock?: Clock) {
  const fakeStore = createFakeStore(storage, clock);
  return {
    fakeStore,
    createBilling: fakeStore.createBilling,
    notifications: createFakeNotifications(storage),
  };
}
