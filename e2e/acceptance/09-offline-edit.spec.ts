import { createTestEmail, expectSyncStatus } from '../support/accountActions';
import { expect, test } from '../support/test';
import { createSharedBusiness, editPackPrice, openSharedBusiness } from '../sync/sharedBusiness';

test('a price edited offline is saved on the phone, and syncs on reconnect', async ({ app, context }) => {
  const email = createTestEmail();
  const otherDevice = await createSharedBusiness(email);
  await openSharedBusiness(app, email);

  await context.setOffline(true);
  await editPackPrice(app, '2.755');
  await app.openTab('Home');
  await expectSyncStatus(app, 'offline');
  await otherDevice.sync.syncNow();
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).toContain('2.755');
  expect(otherDevice.getPackPrice('saffron')).toBe('2');

  await context.setOffline(false);
  await expectSyncStatus(app, 'synced');
  await otherDevice.sync.syncNow();
  expect(otherDevice.getPackPrice('saffron')).toBe('2.755');
});
