import { connectDevice, createTestEmail, signInFromHome } from '../support/accountActions';
import { expect, test } from '../support/test';

test('after the account is deleted, the app reopens at onboarding with empty data', async ({ app }) => {
  const email = createTestEmail();
  await app.open({ caseName: 'cafe' });
  await signInFromHome(app, email);

  await app.press('Settings');
  await app.press('Delete account');
  await app.press('Delete my account');
  await app.press('Delete for good');
  await expect(app.getByRole('button', 'Get started')).toBeVisible();
  await app.restart();

  await expect(app.getByRole('button', 'Get started')).toBeVisible();
  const storedText = await app.page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(/Dallah|example\.test|sessionToken|records\//);
  expect((await connectDevice(email)).sync.recordCount).toBe(0);
});
