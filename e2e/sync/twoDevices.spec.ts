import { createTestEmail } from '../support/accountActions';
import { test } from '../support/test';
import { createSharedBusiness, editPackPrice, expectPackPrice, openSharedBusiness } from './sharedBusiness';

test("two devices see each other's edits live", async ({ app, secondApp }) => {
  const email = createTestEmail();
  await createSharedBusiness(email);
  await openSharedBusiness(app, email);
  await openSharedBusiness(secondApp, email);

  await editPackPrice(app, '3.100');
  await expectPackPrice(secondApp, '3.100');

  await editPackPrice(secondApp, '4.250');
  await expectPackPrice(app, '4.250');
});
