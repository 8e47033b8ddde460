import { createTestEmail, submitSignIn } from '../support/accountActions';
import type { AppDriver } from '../support/appDriver';
import { openPaywall } from '../support/billingActions';
import { createEmptyBusiness } from '../support/onboardingActions';
import { test } from '../support/test';
import { captureScreen } from './capture';

const NOW = '2027-01-10T09:00:00Z';

async function captureSection(app: AppDriver, section: string, name: string) {
  await app.press(app.t(`decisions:sections.${section}`));
  await captureScreen(app, name);
}

async function captureScrolled(app: AppDriver, distance: number, name: string) {
  await app.page.mouse.move(160, 480);
  await app.page.mouse.wheel(0, distance);
  await captureScreen(app, name);
}

test('decisions of a café', async ({ app }) => {
  await app.open({ caseName: 'cafe', isPro: true, now: NOW });
  await app.getText(app.t('decisions:suggestions.homeTitle')).waitFor();
  await captureScreen(app, '01-home');
  await app.openTab('Decisions');
  await app.getText(app.t('decisions:suggestions.ranking')).waitFor();
  await captureScreen(app, '02-suggestions');
  await captureScrolled(app, 1900, '04-suggestions-scrolled');
  await captureSection(app, 'demand', '05-demand');
  await captureSection(app, 'radar', '06-radar');
  await app.press('Espresso beans');
  await captureScreen(app, '07-price-history');
  await app.press(app.t('back'));
  await app.press(app.t('decisions:sections.buyingList'));
  await app.page.getByRole('checkbox').first().click();
  await captureScreen(app, '08-buying-list');
  await captureScrolled(app, 5000, '09-buying-list-end');
  await app.press(app.t('planning:breakEven.title'));
  await captureScreen(app, '10-break-even');
  await app.press(app.t('back'));
  await app.press(app.t('planning:simulation.shortTitle'));
  await app.getByRole('tab', '50%').click();
  await app.getText(app.t('planning:simulation.newLosses', { total: 2 })).waitFor();
  await captureScreen(app, '11-simulation');
  await app.press(app.t('planning:simulation.allMaterials'));
  await app.press('Cardamom');
  await captureScreen(app, '12-simulation-materials');
  await app.press(app.t('done'));
  await app.press(app.t('back'));
  // Last, because its toast would cover the other screens.
  await app.press(app.t('decisions:sections.suggestions'));
  await app.page.getByText(app.t('decisions:suggestions.dismiss')).first().click();
  await app.press(app.t('decisions:suggestions.showDismissed', { total: 1 }));
  await captureScreen(app, '19-dismissed');
});

test('demand of a hundred items', async ({ app }) => {
  await app.open({ caseName: 'usual', isPro: true, now: NOW });
  await app.openTab('Decisions');
  await captureSection(app, 'demand', '13-demand-100-items');
  await app.getByRole('button', app.t('decisions:demand.keep.name')).click();
  await captureScreen(app, '14-demand-zoomed');
});

test('decisions of a car wash', async ({ app }) => {
  await app.open({ caseName: 'car-wash', isPro: true, now: NOW });
  await app.openTab('Decisions');
  await app.getText(app.t('decisions:suggestions.ranking')).waitFor();
  await captureScreen(app, '20-slow-stock');
  await captureSection(app, 'demand', '15-demand-services');
  await app.press(app.t('planning:breakEven.title'));
  await captureScreen(app, '16-break-even-services');
});

test('decisions before there is anything to decide', async ({ app }) => {
  await app.open();
  await createEmptyBusiness(app);
  await openPaywall(app);
  await app.press(app.t('billing:paywall.signIn'));
  await submitSignIn(app, createTestEmail());
  await app.press(app.t('billing:paywall.startTrial'));
  const activationToast = app.getText(app.t('billing:paywall.active'));
  await activationToast.waitFor();
  await activationToast.waitFor({ state: 'hidden' });
  await app.press(app.t('back'));
  await app.openTab('Decisions');
  await captureSection(app, 'suggestions', '21-suggestions-empty');
  await captureSection(app, 'demand', '22-demand-empty');
  await captureSection(app, 'radar', '23-radar-empty');
  await captureSection(app, 'buyingList', '24-buying-list-empty');
  await app.press(app.t('planning:breakEven.title'));
  await captureScreen(app, '25-break-even-empty');
  await app.press(app.t('back'));
  await app.press(app.t('planning:simulation.shortTitle'));
  await captureScreen(app, '26-simulation-empty');
});

test('decisions on the free tier', async ({ app }) => {
  await app.open({ caseName: 'home-bakery', now: NOW });
  await app.openTab('Decisions');
  await app.getText(app.t('decisions:suggestions.ranking')).waitFor();
  await captureScreen(app, '17-suggestions-free');
  await captureSection(app, 'radar', '18-radar-locked');
});
