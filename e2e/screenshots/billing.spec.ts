import { createTestEmail, signInFromHome, submitSignIn } from '../support/accountActions';
import type { AppDriver } from '../support/appDriver';
import { readFakeStore, updateFakeNotifications, updateFakeStore } from '../support/billingActions';
import { test } from '../support/test';
import { captureScreen } from './capture';

const HOUR_MS = 3_600_000;

async function captureAt(app: AppDriver, textKey: string, name: string): Promise<void> {
  await app.getText(app.t(textKey)).scrollIntoViewIfNeeded();
  await captureScreen(app, name);
}

async function restartAt(app: AppDriver, time: number): Promise<void> {
  await app.open({ now: new Date(time).toISOString() });
}

test('paywall, purchase outcomes and trial', async ({ app }) => {
  await app.open({ caseName: 'cafe' });
  await app.press(app.t('shell:settings.title'));
  await captureAt(app, 'billing:links.privacy', 'settings-free');

  for (const plansStatus of ['unavailable', 'failed'] as const) {
    await updateFakeStore(app, { plansStatus });
    await app.press(app.t('billing:settings.free'));
    await captureAt(app, `billing:notices.${plansStatus}.title`, `paywall-${plansStatus}`);
    await app.press(app.t('back'));
  }
  await updateFakeStore(app, { plansStatus: 'available' });
  await app.press(app.t('billing:settings.free'));
  await captureAt(app, 'billing:paywall.signIn', 'paywall-1-signed-out');
  await app.page.context().setOffline(true);
  await captureAt(app, 'billing:notices.offline.title', 'paywall-offline');
  await app.page.context().setOffline(false);

  await app.press(app.t('billing:paywall.signIn'));
  await submitSignIn(app, createTestEmail());
  await app.getText(app.t('billing:paywall.startTrial')).waitFor();
  await app.press(app.t('billing:plans.monthly'));
  await app.press(app.t('billing:paywall.restore'));
  await captureAt(app, 'billing:outcomes.notFound.title', 'restore-not-found');
  await app.press(app.t('ok'));
  for (const purchaseStatus of ['pending', 'failed'] as const) {
    await updateFakeStore(app, { purchaseStatus });
    await app.press(app.t('billing:paywall.startTrial'));
    await captureAt(app, `billing:outcomes.${purchaseStatus}.title`, `purchase-${purchaseStatus}`);
    await app.press(app.t('ok'));
  }
  await captureAt(app, 'billing:paywall.privacy', 'paywall-2-terms');

  await updateFakeStore(app, { purchaseStatus: 'purchased' });
  await updateFakeNotifications(app, { acceptsPrompt: false });
  await app.page.route('**/billing/verify', (route) => route.abort());
  await app.press(app.t('billing:paywall.startTrial'));
  await captureAt(app, 'billing:notices.unverified.title', 'purchase-unverified');
  await app.page.unroute('**/billing/verify');
  await app.press(app.t('retry'));
  await captureAt(app, 'billing:settings.manage', 'settings-trial');
  await app.press(app.t('back'));
  await captureAt(app, 'billing:trial.noPermission', 'home-notifications-off');

  const trialEnd = Date.parse((await readFakeStore(app)).purchase!.expiresAt);
  await restartAt(app, trialEnd - 5 * HOUR_MS);
  await captureAt(app, 'billing:trial.endingTitle', 'home-trial-ending');
  await restartAt(app, trialEnd + HOUR_MS);
  await app.press(app.t('shell:settings.title'));
  await captureAt(app, 'billing:settings.manage', 'settings-awaiting-renewal');
});

test('locked screens and limits', async ({ app }) => {
  await app.open({ caseName: 'cafe', now: '2027-01-10T09:00:00Z' });
  await updateFakeStore(app, { trialDayCount: null });
  await signInFromHome(app, createTestEmail());
  await captureAt(app, 'billing:locked.action', 'locked-suggestions');

  for (const feature of ['breakEven', 'simulation', 'scan', 'assistant', 'radar', 'buyingList']) {
    await app.press(app.t(`shell:home.links.${feature}`));
    await captureAt(app, `billing:topics.${feature}.title`, `locked-${feature}`);
    if (feature === 'radar' || feature === 'buyingList') await app.openTab('Home');
    else await app.press(app.t('back'));
  }

  await app.openTab('Decisions');
  await app.press(app.t('decisions:sections.demand'));
  await captureAt(app, 'billing:topics.quadrants.title', 'locked-demand');
  await app.openTab('Months');
  await captureAt(app, 'billing:topics.trend.title', 'locked-trend');
  await app.getByRole('button', /2027/).click();
  await app.press(app.t('months:picker.previousYear'));
  await captureScreen(app, 'locked-month-picker');
  await app.getByRole('radio', app.t('months:status.locked')).click();
  await captureAt(app, 'billing:topics.month.title', 'locked-month');

  await app.openTab('Costing');
  await app.press(app.t('terms.channels'));
  await app.press(app.t('channels:list.add'));
  await captureAt(app, 'billing:topics.addChannels.title', 'paywall-3-limit-without-trial');
});
