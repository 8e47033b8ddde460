import { expectSyncStatus } from '../support/accountActions';
import {
  discardScan,
  openAiFeature,
  openWithConsent,
  readStoredRecords,
  scanDocument,
} from '../support/aiActions';
import { expect, test } from '../support/test';

test('cancelling the review of an invoice changes no record', async ({ app }) => {
  await openWithConsent(app, 'scan');
  await app.press('Back');
  await expectSyncStatus(app, 'synced');
  const storedRecords = await readStoredRecords(app);
  await openAiFeature(app, 'scan');
  await scanDocument(app, 'invoice');
  await expect(app.getText('9.500 → 10.250 for 1 kg')).toBeVisible();

  await discardScan(app);

  await expect(app.getText('476.864')).toBeVisible();
  expect(JSON.stringify(storedRecords)).toContain('Espresso beans');
  expect(await readStoredRecords(app)).toEqual(storedRecords);
});
