import type { Route } from '@playwright/test';

import { createTestEmail, submitSignIn } from '../support/accountActions';
import {
  consumeScans,
  discardScan,
  grantCamera,
  openAiFeature,
  openWithConsent,
  pickFromGallery,
  scanDocument,
} from '../support/aiActions';
import { test } from '../support/test';
import { captureScreen } from './capture';

test('scan', async ({ app, page }) => {
  await openWithConsent(app, 'scan');
  await app.getText(app.t('scan:start.title')).waitFor();
  await captureScreen(app, 'scan-01-document-type');
  await app.press(app.t('scan:docTypes.invoice.name'));
  await app.getText(app.t('scan:camera.denied.title')).waitFor();
  await captureScreen(app, 'scan-02-camera-denied');
  await pickFromGallery(app, 'blank');
  await app.press(app.t('scan:crop.submit'));
  await app.getText(app.t('assistant:failures.unreadable.title')).waitFor();
  await captureScreen(app, 'scan-03-unreadable');

  await grantCamera(app);
  await app.press(app.t('scan:reading.retake'));
  await app.getByRole('button', app.t('scan:camera.shoot')).click({ trial: true });
  await captureScreen(app, 'scan-04-camera');
  await pickFromGallery(app, 'invoice');
  await page.getByLabel(app.t('scan:crop.corners.topLeft')).hover();
  await page.mouse.down();
  const photo = (await page.getByLabel(app.t('scan:photo.label')).boundingBox())!;
  await page.mouse.move(photo.x + photo.width * 0.07, photo.y + photo.height * 0.07, { steps: 10 });
  await page.mouse.up();
  await captureScreen(app, 'scan-05-crop');

  const heldUpload = new Promise<Route>((resolve) => page.route('**/ai/scan', resolve, { times: 1 }));
  await app.press(app.t('scan:crop.submit'));
  await app.getText(app.t('scan:reading.uploading')).waitFor();
  await captureScreen(app, 'scan-06-uploading');
  await (await heldUpload).continue();

  await app.press(app.t('scan:destination.registered.excluded'));
  await captureScreen(app, 'scan-07-invoice');
  await app.getText('Vanilla syrup').scrollIntoViewIfNeeded();
  await captureScreen(app, 'scan-08-invoice-rows');
  await app.press(app.t('scan:review.checkRows', { count: 2 }));
  await captureScreen(app, 'scan-09-doubtful-match');
  await app.press('Halloumi');
  await captureScreen(app, 'scan-10-match');
  await app.press('Halloumi');
  await app.press(app.t('scan:row.confirm'));
  await app.press(app.t('scan:review.checkRows', { count: 1 }));
  await captureScreen(app, 'scan-11-unparsed-value');
  await app.fill(app.t('scan:fields.packPrice'), '3.950');
  await captureScreen(app, 'scan-12-pad');
  await app.press(app.t('scan:row.confirm'));
  await app.press(app.t('save'));

  await openAiFeature(app, 'scan');
  await scanDocument(app, 'invoice');
  await app.press(app.t('scan:destination.registered.included'));
  await captureScreen(app, 'scan-13-invoice-warnings');
  await discardScan(app);
  await openAiFeature(app, 'scan');
  await scanDocument(app, 'menu');
  await app.press('Takeaway');
  await captureScreen(app, 'scan-14-menu');
  await discardScan(app);
  await openAiFeature(app, 'scan');
  await scanDocument(app, 'salesReport');
  await app.press('In-store');
  await captureScreen(app, 'scan-15-sales-report');
  await discardScan(app);

  await openAiFeature(app, 'scan');
  await consumeScans(app, 6);
  await openAiFeature(app, 'scan');
  await app.getText(app.t('assistant:blockers.quota.title')).waitFor();
  await captureScreen(app, 'scan-16-quota');
});

test('assistant', async ({ app, page, context }) => {
  await app.open({ caseName: 'cafe', isPro: true });
  await openAiFeature(app, 'assistant');
  await app.getByRole('button', app.t('assistant:consent.allow')).waitFor();
  await captureScreen(app, 'assistant-1-consent');
  await app.press(app.t('assistant:consent.decline'));
  await captureScreen(app, 'assistant-2-declined');
  await app.press(app.t('assistant:blockers.noConsent.action'));
  await app.press(app.t('assistant:consent.allow'));
  await app.getText(app.t('assistant:empty.title')).waitFor();
  await captureScreen(app, 'assistant-3-starters');

  await app.press(app.t('assistant:starters.profit'));
  await app.getText(app.t('assistant:disclaimer')).waitFor();
  const heldQuestion = new Promise<Route>((resolve) => page.route('**/ai/ask', resolve, { times: 1 }));
  await app.fill(app.t('assistant:composer.label'), app.t('assistant:starters.losses'));
  await app.press(app.t('assistant:composer.send'));
  const question = await heldQuestion;
  await captureScreen(app, 'assistant-3-thinking');
  await page.route('**/ai/ask', (route) => route.abort());
  await question.abort();
  await app.getByRole('button', app.t('retry')).waitFor();
  await captureScreen(app, 'assistant-4-chat');
  await context.setOffline(true);
  await app.getText(app.t('assistant:blockers.offline.title')).waitFor();
  await captureScreen(app, 'assistant-5-offline');

  await app.press(app.t('back'));
  await app.press(app.t('shell:settings.title'));
  await app.getText(app.t('assistant:settings.label')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'consent-settings');
});

test('access', async ({ app, context }) => {
  await app.open({ caseName: 'car-wash' });
  await openAiFeature(app, 'scan');
  await captureScreen(app, 'access-1-signed-out');
  await app.press(app.t('assistant:blockers.signedOut.action'));
  await submitSignIn(app, createTestEmail());
  await app.getByRole('button', app.t('billing:locked.action')).waitFor();
  await captureScreen(app, 'access-2-free-tier');
  await context.setOffline(true);
  await app.getText(app.t('assistant:blockers.offline.title')).waitFor();
  await captureScreen(app, 'access-3-offline');
});
