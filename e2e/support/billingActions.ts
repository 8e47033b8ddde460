import type { FakeNotificationsState } from '@dev/standIns/fakeNotifications';
import { FAKE_NOTIFICATIONS_KEY } from '@dev/standIns/fakeNotifications';
import { FAKE_STORE_KEY, type FakeStoreState } from '@dev/standIns/fakeStore';

import type { AppDriver } from './appDriver';

function readStoredState({ page }: AppDriver, key: string) {
  return page.evaluate((storageKey) => JSON.parse(localStorage.getItem(storageKey) ?? '{}'), key);
}

async function updateStoredState(app: AppDriver, key: string, changes: object): Promise<void> {
  const text = JSON.stringify({ ...(await readStoredState(app, key)), ...changes });
  await app.page.evaluate((entry) => localStorage.setItem(entry.key, entry.text), { key, text });
}

export function readFakeStore(app: AppDriver): Promise<FakeStoreState> {
  return readStoredState(app, FAKE_STORE_KEY);
}

export function updateFakeStore(app: AppDriver, changes: Partial<FakeStoreState>): Promise<void> {
  return updateStoredState(app, FAKE_STORE_KEY, changes);
}

export function updateFakeNotifications(
  app: AppDriver,
  changes: Partial<FakeNotificationsState>,
): Promise<void> {
  return updateStoredState(app, FAKE_NOTIFICATIONS_KEY, changes);
}

/** Goes from Home to the paywall through Settings. */
export async function openPaywall(app: AppDriver): Promise<void> {
  await app.press(app.t('shell:settings.title'));
  await app.press(app.t('billing:settings.free'));
}

export function getPaywallHeading(app: AppDriver) {
  return app.getByRole('heading', app.t('billing:pro'), { exact: true });
}
