import { expect } from '@playwright/test';

import { putBusiness, putMaterial, type TestDevice } from '@testing/testDevice';

import { connectDevice, expectSyncStatus, submitSignIn } from '../support/accountActions';
import type { AppDriver } from '../support/appDriver';

/** Creates an account with one material, Saffron at 2.000 for 1 kg, and returns the phone that did it. */
export async function createSharedBusiness(email: string): Promise<TestDevice> {
  const device = await connectDevice(email);
  await device.save([putBusiness({ vatRate: '0' }), putMaterial('saffron', { name: 'Saffron' })]);
  await device.sync.syncNow();
  return device;
}

/** Signs in on a new install, and leaves it on the list of materials. */
export async function openSharedBusiness(app: AppDriver, email: string): Promise<void> {
  await app.open();
  await app.press('I already have an account');
  await submitSignIn(app, email);
  await expectSyncStatus(app, 'synced');
  await app.openTab('Costing');
  await app.getByRole('tab', 'Ingredients').click();
}

export async function expectPackPrice(app: AppDriver, packPrice: string): Promise<void> {
  await expect(app.getByRole('button', new RegExp(`Saffron.*${packPrice} for 1`))).toBeVisible();
}

export async function editPackPrice(app: AppDriver, packPrice: string): Promise<void> {
  await app.getByRole('button', /Saffron/).click();
  await app.fill('Pack price', packPrice);
  await app.press('Save');
  await expectPackPrice(app, packPrice);
}
