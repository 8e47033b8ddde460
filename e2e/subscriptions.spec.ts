import { fetchEntitlement, verifyPurchase } from '@/api/billingCalls';
import { AI_CONSENT_ID } from '@/domain/records';
import { buildChanges, buildChannel, buildFixedCost, buildItem, buildSalesEstimate } from '@testing/builders';
import type { TestDevice } from '@testing/testDevice';

import { connectDevice, createTestEmail, submitSignIn } from './support/accountActions';
import type { AppDriver } from './support/appDriver';
import { getPaywallHeading, openPaywall, readFakeStore, updateFakeStore } from './support/billingActions';
import { expect, test } from './support/test';

/** An account with two channels and a rent of 300, whose items each sell 10 a month at a profit of 10. */
async function createAccount(itemCount: number): Promise<{ email: string; device: TestDevice }> {
  const email = createTestEmail();
  const device = await connectDevice(email);
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildItem({ id: `item-${index}`, kind: 'service' }),
  );
  await device.save(
    buildChanges({
      items,
      channels: [buildChannel({ id: 'store' }), buildChannel({ id: 'takeaway' })],
      salesEstimates: items.map(({ id }) => buildSalesEstimate({ itemId: id, unitCount: '10' })),
      fixedCosts: [buildFixedCost({ amount: '300' })],
    }),
  );
  await device.sync.syncNow();
  return { email, device };
}

async function openAccount(app: AppDriver, email: string): Promise<void> {
  await app.open();
  await app.press(app.t('shell:onboarding.signIn'));
  await submitSignIn(app, email);
  await app.page.getByTestId('projected-net').waitFor();
}

async function startTrial(app: AppDriver): Promise<void> {
  await openPaywall(app);
  await app.press(app.t('billing:paywall.startTrial'));
  await expect(app.getText(app.t('billing:settings.plan.yearly'))).toBeVisible();
  await app.press(app.t('back'));
}

async function addItem(app: AppDriver): Promise<void> {
  await app.press(app.t('shell:quickAdd.title'));
  await app.press(app.t('shell:quickAdd.item'));
}

/** Visits every paid screen from Home, and returns the names of those that are locked. */
async function listLockedScreens(app: AppDriver): Promise<string[]> {
  const lockedScreens: string[] = [];
  async function recordLock(topic: string): Promise<void> {
    if (await app.getText(app.t(`billing:topics.${topic}.title`)).isVisible()) lockedScreens.push(topic);
  }

  for (const topic of ['breakEven', 'simulation', 'scan', 'assistant']) {
    await app.press(app.t(`shell:home.links.${topic}`));
    await app.getByRole('button', app.t('back'), { exact: true }).waitFor();
    await recordLock(topic);
    await app.press(app.t('back'));
  }
  await app.openTab('Decisions');
  for (const [section, topic] of Object.entries({
    demand: 'quadrants',
    radar: 'radar',
    buyingList: 'buyingList',
  })) {
    await app.press(app.t(`decisions:sections.${section}`));
    await recordLock(topic);
  }
  await app.openTab('Home');
  return lockedScreens;
}

test('the 11th item and the 3rd channel reach the paywall', async ({ app }) => {
  await openAccount(app, (await createAccount(10)).email);

  await addItem(app);
  await expect(app.getText(app.t('billing:topics.addItems.title'))).toBeVisible();

  await app.press(app.t('back'));
  await app.press(app.t('terms.channels'));
  await app.press(app.t('channels:list.add'));
  await expect(app.getText(app.t('billing:topics.addChannels.title'))).toBeVisible();
});

test('a cancelled or failed purchase changes nothing', async ({ app }) => {
  const { email, device } = await createAccount(1);
  await openAccount(app, email);
  await openPaywall(app);

  await updateFakeStore(app, { purchaseStatus: 'cancelled' });
  await app.press(app.t('billing:paywall.startTrial'));
  await updateFakeStore(app, { purchaseStatus: 'failed' });
  await app.press(app.t('billing:paywall.startTrial'));
  await app.press(app.t('ok'));
  await app.press(app.t('back'));

  await expect(app.getText(app.t('billing:settings.free'))).toBeVisible();
  expect(await fetchEntitlement(device.stores.api)).toMatchObject({ tier: 'free', trialEndsAt: null });
});

test('a trial unlocks every paid screen, on a second device too', async ({ app, secondApp }) => {
  const { email, device } = await createAccount(1);
  // Without consent, its sheet would cover the unlocked AI screens.
  const payload = { granted: true, grantedAt: new Date().toISOString(), providerName: 'Sample AI' };
  await device.save([{ action: 'put', type: 'aiConsent', id: AI_CONSENT_ID, payload }]);
  await device.sync.syncNow();
  await openAccount(app, email);
  await openAccount(secondApp, email);
  expect(await listLockedScreens(secondApp)).toEqual([
    'breakEven',
    'simulation',
    'scan',
    'assistant',
    'quadrants',
    'radar',
    'buyingList',
  ]);
  await secondApp.press(app.t('shell:settings.title'));

  await startTrial(app);

  await expect(secondApp.getText(app.t('billing:settings.plan.yearly'))).toBeVisible();
  await secondApp.press(app.t('back'));
  expect(await Promise.all([listLockedScreens(app), listLockedScreens(secondApp)])).toEqual([[], []]);
});

test('after expiry a business with 30 items loses nothing and keeps its totals', async ({ app }) => {
  const { email, device } = await createAccount(30);
  const projectedNet = app.page.getByTestId('projected-net');
  await openAccount(app, email);
  await startTrial(app);
  await expect(projectedNet).toContainText('2,700.000');
  await app.press(app.t('shell:settings.title'));

  const endedAt = new Date(Date.now() - 1000).toISOString();
  const purchase = { ...(await readFakeStore(app)).purchase, trialEndsAt: endedAt, expiresAt: endedAt };
  await verifyPurchase(device.stores.api, { store: 'appStore', token: JSON.stringify(purchase) });
  await expect(app.getText(app.t('billing:settings.free'))).toBeVisible();
  await app.restart();

  await expect(projectedNet).toContainText('2,700.000');
  await device.sync.syncNow();
  expect([...device.records.items.values()].filter((item) => !item.archived)).toHaveLength(30);
  await addItem(app);
  await expect(getPaywallHeading(app)).toBeVisible();
});
