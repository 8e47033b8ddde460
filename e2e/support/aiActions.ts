import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { API_URL } from './baseConfig';

type DocType = 'invoice' | 'menu' | 'salesReport';

/** Opens the camera or the assistant from the central add button. */
export async function openAiFeature(app: AppDriver, feature: 'scan' | 'assistant'): Promise<void> {
  await app.press(app.t('shell:quickAdd.title'));
  await app.press(app.t(`shell:quickAdd.${feature}`));
}

/** Opens the café as a subscriber, and consents on the way into `feature`. */
export async function openWithConsent(app: AppDriver, feature: 'scan' | 'assistant'): Promise<void> {
  await app.open({ caseName: 'cafe', isPro: true });
  await openAiFeature(app, feature);
  await app.press(app.t('assistant:consent.allow'));
}

/** Allows Chromium's fake camera. It has no optics, and rejects a focus request that is pending when it stops. */
export async function grantCamera({ page }: AppDriver): Promise<void> {
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => {
    MediaStreamTrack.prototype.applyConstraints = async () => {};
  });
}

/** Goes from the camera to the crop step, with one of the pictures of dev/standIns/drawnGallery.ts. */
export async function pickFromGallery(app: AppDriver, picture: DocType | 'blank'): Promise<void> {
  await app.page.evaluate((name) => {
    const url = new URL(location.href);
    url.searchParams.set('photo', name);
    history.replaceState(null, '', url);
  }, picture);
  // The gallery button moves when the permission check ends, which would lose a click in progress.
  const readyShutter = app.page.getByRole('button', { name: app.t('scan:camera.shoot'), disabled: false });
  await app.getText(app.t('scan:camera.denied.title')).or(readyShutter).waitFor();
  await app.press(app.t('scan:camera.gallery'));
}

/** Goes from the choice of document type to the review. */
export async function scanDocument(app: AppDriver, docType: DocType): Promise<void> {
  await app.press(app.t(`scan:docTypes.${docType}.name`));
  await pickFromGallery(app, docType);
  await app.press(app.t('scan:crop.submit'));
  await app.getByRole('heading', app.t('scan:review.title')).waitFor();
}

export async function discardScan(app: AppDriver): Promise<void> {
  await app.press(app.t('cancel'));
  await app.press(app.t('scan:discard.confirm'));
}

/** Returns a list that receives the body of each request that could reach the provider. */
export function recordAiRequests({ page }: AppDriver): Record<string, unknown>[] {
  const bodies: Record<string, unknown>[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().includes('/ai/')) bodies.push(request.postDataJSON());
  });
  return bodies;
}

/** Scans a menu and discards it, then repeats that request with new ids until `scanCount` scans are charged. */
export async function consumeScans(app: AppDriver, scanCount: number): Promise<void> {
  const upload = app.page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/ai/scan'),
  );
  await scanDocument(app, 'menu');
  const request = await upload;
  for (let count = 1; count < scanCount; count++) {
    const response = await app.page.request.post(`${API_URL}/ai/scan`, {
      headers: { authorization: request.headers().authorization },
      data: { ...request.postDataJSON(), id: randomUUID() },
    });
    expect(response.status()).toBe(200);
  }
  await discardScan(app);
}

/** The stored records, by storage key. */
export function readStoredRecords({ page }: AppDriver): Promise<Record<string, string>> {
  return page.evaluate(() =>
    Object.fromEntries(Object.entries(localStorage).filter(([, value]) => value.includes('"payload"'))),
  );
}
