import type { Route } from '@playwright/test';

import { putBusiness, putMaterial, putSaleLine } from '@testing/testDevice';

import {
  connectDevice,
  createTestEmail,
  getSyncButtonName,
  signInFromHome,
  submitSignIn,
} from '../support/accountActions';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/test';
import { captureScreen } from './capture';

const SYNC_URL = /\/sync(\?|$)/;

async function captureWithText(app: AppDriver, key: string, name: string, values = {}): Promise<void> {
  await app.getText(app.t(`account:${key}`, values)).scrollIntoViewIfNeeded();
  await captureScreen(app, name);
}

/** Lets another device's edits of a material and an item arrive just before a push, and spoils a fixed cost. */
async function pushWithIssues(route: Route): Promise<void> {
  if (route.request().method() !== 'PUT') return route.continue();
  const { records } = route.request().postDataJSON();
  const findRecord = (type: string) => records.find((record) => record.type === type);
  const stamp = { deviceId: 'other-device', updatedAt: new Date().toISOString() };
  const material = findRecord('material');
  const otherRecords = [
    { ...material, ...stamp, payload: { ...material.payload, packPrice: '9.75' } },
    { ...findRecord('item'), ...stamp, isDeleted: true },
  ];
  await route.fetch({ postData: { records: otherRecords } });
  findRecord('fixedCost').payload.amount = 'invalid';
  await route.continue({ postData: { records } });
}

test('sign-in, the choice of data, and the download', async ({ app }) => {
  const email = createTestEmail();
  const otherDevice = await connectDevice(email);
  await otherDevice.save([putBusiness(), putMaterial('Milk'), putSaleLine('2026-12', 'latte')]);
  await otherDevice.sync.syncNow();

  await app.open({ caseName: 'cafe' });
  await app.press(getSyncButtonName(app, 'signedOut'));
  await captureWithText(app, 'signedOut.title', 'signed-out');
  await app.press(app.t('account:signIn'));
  await captureWithText(app, 'email.title', 'email');
  await app.fill(app.t('account:email.label'), 'owner@example');
  await app.press(app.t('account:email.submit'));
  await captureWithText(app, 'errors.email', 'email-error');
  await app.fill(app.t('account:email.label'), email);
  await app.press(app.t('account:email.submit'));
  await app.fill(app.t('account:code.label'), '4821');
  await captureScreen(app, 'code');
  await app.fill(app.t('account:code.label'), '482193');
  await captureWithText(app, 'errors.codeIncorrect', 'code-error');
  await app.fill(app.t('account:code.label'), '000000');
  await captureWithText(app, 'choice.title', 'choice');
  await app.press(app.t('account:choice.useCloud'));
  await captureWithText(app, 'choice.confirmTitle', 'choice-confirmation');

  const heldRoute = new Promise<Route>((resolve) => void app.page.route(SYNC_URL, resolve, { times: 1 }));
  await app.press(app.t('account:choice.confirm'));
  await captureWithText(app, 'download.title', 'download');
  await app.page.context().setOffline(true);
  await (await heldRoute).abort();
  await captureWithText(app, 'download.interruptedTitle', 'download-paused');
  await app.page.context().setOffline(false);
  await expect(app.getText('Corner Café', { exact: false })).toBeVisible();

  await otherDevice.session.requestDeletion();
  await otherDevice.session.resume();
  await captureWithText(app, 'deletedElsewhere.title', 'deleted-elsewhere');
});

test('sync status, sign-out and deletion', async ({ app }) => {
  const email = createTestEmail();
  await app.open({ caseName: 'cafe' });
  await app.page.route(SYNC_URL, pushWithIssues);
  await app.press(app.t('shell:settings.title'));
  await captureWithText(app, 'signInDetail', 'settings-signed-out');
  await app.press(app.t('account:signIn'));
  await submitSignIn(app, email);
  await captureWithText(app, 'toReview', 'settings-signed-in', { count: 3 });
  await app.page.unroute(SYNC_URL);
  await app.press(app.t('back'));
  await captureScreen(app, 'home-to-review');
  await app.press(app.t('account:statusButton', { status: app.t('account:toReview', { count: 3 }) }));
  await captureWithText(app, 'rejected.title', 'rejected');
  await app.page.mouse.move(160, 400);
  await app.page.mouse.wheel(0, 3000);
  await captureWithText(app, 'conflicts.keepCurrent', 'replaced-edits');

  await app.page.context().setOffline(true);
  await app.press(app.t('account:conflicts.restore'));
  await app.press(app.t('account:conflicts.keepCurrent'));
  await captureWithText(app, 'status.offline', 'offline');
  await app.press(app.t('back'));
  await app.press(app.t('shell:settings.title'));
  await app.press(app.t('account:signOut.action'));
  await captureWithText(app, 'signOut.unsentMessage', 'sign-out-unsent');
  await app.press(app.t('account:signOut.keep'));
  await app.page.context().setOffline(false);
  await app.press(app.t('account:signIn'));
  await submitSignIn(app, createTestEmail());
  await captureWithText(app, 'otherAccount.title', 'other-account');
});

test('a synced phone, an ended session and an interrupted deletion', async ({ app }) => {
  await app.open({ caseName: 'car-wash' });
  const email = createTestEmail();
  await signInFromHome(app, email);
  await app.restart();
  await app.press(getSyncButtonName(app, 'synced'));
  await captureWithText(app, 'explanation.synced', 'synced');

  const headers = { 'Access-Control-Allow-Origin': '*' };
  const answerWith = (status: number, code: string) =>
    app.page.route(SYNC_URL, (route) => route.fulfill({ status, headers, json: { code, message: code } }));
  await answerWith(503, 'service_unavailable');
  await app.press(app.t('account:syncNow'));
  await captureWithText(app, 'explanation.server', 'failed');
  await answerWith(401, 'unauthorized');
  await captureWithText(app, 'later', 'session-ended');
  await app.page.unroute(SYNC_URL);
  await app.press(app.t('account:later'));
  await app.press(app.t('account:signIn'));
  await submitSignIn(app, email);
  await expect(app.getText(app.t('account:status.synced'))).toBeVisible();

  await app.restart();
  await app.press(app.t('shell:settings.title'));
  await app.press(app.t('account:deletion.action'));
  await captureWithText(app, 'deletion.title', 'deletion');
  await app.press(app.t('account:deletion.submit'));
  await captureWithText(app, 'deletion.confirmTitle', 'deletion-confirmation');
  await app.page.route(/\/account$/, (route) => route.abort());
  await app.press(app.t('account:deletion.confirm'));
  await captureWithText(app, 'deletion.interruptedTitle', 'deletion-interrupted');
});
