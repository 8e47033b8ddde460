import { openItem } from '../support/itemSteps';
import { expect, test } from '../support/test';

test('using a liquid by the piece is flagged as a mismatch', async ({ app }) => {
  await app.open({ caseName: 'cafe' });
  await openItem(app, 'Flat white');
  await app.press('Edit');

  await app.press('Fresh milk');
  await app.press('piece');
  await app.press('Done');

  await expect(app.getText('Unit does not match. Tap to fix')).toBeVisible();
  await app.press('Save');
  await expect(app.getText('Unit does not match: Fresh milk')).toBeVisible();
});
