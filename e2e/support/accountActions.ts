import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { TEST_CODE } from '@testing/fakeSyncServer';
import { TestDevice } from '@testing/testDevice';

import type { AppDriver } from './appDriver';
import { API_URL } from './baseConfig';

export function createTestEmail(): string {
  return `owner.${randomUUID().slice(0, 8)}@example.test`;
}

export function getSyncButtonName(app: AppDriver, status: string): string {
  return app.t('account:statusButton', { status: app.t(`account:status.${status}`) });
}

/** Waits on Home until its sync button shows `status`. */
export async function expectSyncStatus(app: AppDriver, status: string): Promise<void> {
  await expect(app.getByRole('button', getSyncButtonName(app, status))).toBeVisible();
}

/** Fills in the open sign-in screen. */
export async function submitSignIn(app: AppDriver, email: string): Promise<void> {
  await app.fill(app.t('account:email.label'), email);
  await app.press(app.t('account:email.submit'));
  await app.fill(app.t('account:code.label'), TEST_CODE);
}

/** Goes from Home to the sign-in screen, and back to Home once the phone has synced. */
export async function signInFromHome(app: AppDriver, email: string): Promise<void> {
  await app.press(getSyncButtonName(app, 'signedOut'));
  await app.press(app.t('account:signIn'));
  await submitSignIn(app, email);
  await expect(app.getText(app.t('account:status.synced'))).toBeVisible();
  await app.press(app.t('back'));
}

/** Another phone of the account, without a browser, after its first sync. */
export async function connectDevice(email: string): Promise<TestDevice> {
  const device = new TestDevice(undefined, {
    apiBaseUrl: API_URL,
    httpAdapter: undefined,
    clock: { now: Date.now },
  });
  await device.signIn(email);
  await device.sync.syncNow();
  return device;
}
