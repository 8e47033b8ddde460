import { consumeScans, openAiFeature, openWithConsent, recordAiRequests } from '../support/aiActions';
import { expect, test } from '../support/test';

test('an 11th scan shows the quota message and sends no request', async ({ app }) => {
  await openWithConsent(app, 'scan');
  await consumeScans(app, 10);
  const requests = recordAiRequests(app);

  await openAiFeature(app, 'scan');

  await expect(app.getText('You have used today’s 10 photo readings. They renew at midnight.')).toBeVisible();
  await expect(app.getByRole('button', 'Supplier invoice')).toBeHidden();
  expect(requests).toEqual([]);
});
