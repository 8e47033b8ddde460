import { test } from '../support/test';
import { captureScreen } from './capture';

test('onboarding', async ({ app }) => {
  await app.open();
  await captureScreen(app, 'onboarding-1-welcome');
  await app.press(app.t('shell:onboarding.start'));
  await app.press(app.t('continue'));
  await captureScreen(app, 'onboarding-2-errors');
  await app.fill(app.t('shell:business.name'), app.language === 'ar' ? 'مقهى الدلّة' : 'Dallah Café');
  await app.press(app.t('shell:businessTypes.food'));
  await app.press(app.t('continue'));
  await app.press(app.t('shell:onboarding.registered'));
  await captureScreen(app, 'onboarding-3-country');
  await app.getField(app.t('shell:business.vatRate')).click();
  await app.typeOnPad('2×5');
  await captureScreen(app, 'onboarding-4-pad');
  await app.press(app.t('shell:onboarding.finish'));
  await app.press(app.t('shell:quickAdd.title'));
  await captureScreen(app, 'quick-add');
  await app.press(app.t('close'));
  await captureScreen(app, 'home-checklist');
});

test('home and settings', async ({ app }) => {
  await app.open({ caseName: 'cafe', now: '2027-01-10T09:00:00Z' });
  await captureScreen(app, 'home');
  await app.press(app.t('shell:settings.title'));
  await captureScreen(app, 'settings');
  await app.press('Dallah Café');
  await app.press(app.t('shell:countries.SA'));
  await captureScreen(app, 'settings-business');
  await app.press(app.t('currencies.SAR'));
  await app.press(app.t('save'));
  await captureScreen(app, 'settings-currency-change');
});

test('a loss and damaged storage', async ({ app }) => {
  await app.open({ caseName: 'edge-cases', now: '2027-01-10T09:00:00Z' });
  await captureScreen(app, 'home-loss');
  await app.page.evaluate(() => localStorage.setItem('maksab/data/records/manifest', '{'));
  await app.restart();
  await captureScreen(app, 'startup-read-failure');
});
