import type { Services } from '@/services/services';
import { createBillingStandIns } from '@dev/standIns/billing';
import { addBillingRoutes } from '@testing/fakeBillingRoutes';
import { createErrorResponse, createTransportFailure } from '@testing/fakeSyncServer';
import { createTestServer, putBusiness, TestDevice } from '@testing/testDevice';

import { createSubscriptionStores } from './subscriptionStores';

const PLAN = { id: 'monthly', price: '9.99', priceText: '$9.99', trialDayCount: 7 } as const;
const FREE = { tier: 'free', plan: null, trialEndsAt: null, expiresAt: null } as const;
const REMINDER = { title: 'Title', body: 'Body', channelName: 'Channel', firesAt: 1 };

const stopFunctions: (() => void)[] = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

async function startSubscription(device: TestDevice) {
  const services = { ...device.services, ...createBillingStandIns(device.storage, device.clock) };
  const subscription = createSubscriptionStores({
    ...device.stores,
    services: services as unknown as Services,
  });
  stopFunctions.push(subscription.stop);
  await subscription.start();
  return { ...services, subscription, getTier: () => subscription.entitlementStore.getState().tier };
}

/** A signed-in phone on the free tier, on 10 January 2027. */
async function createPhone() {
  const server = createTestServer();
  addBillingRoutes(server, server.serverClock);
  const device = new TestDevice(server);
  const phone = await startSubscription(device);
  await device.recordState.load();
  await device.session.resume();
  await device.save([putBusiness()]);
  await device.signIn();
  return { server, device, ...phone };
}

async function createSubscribedPhone() {
  const phone = await createPhone();
  await phone.subscription.purchase(PLAN);
  return phone;
}

async function restartPhone(device: TestDevice) {
  await device.restart();
  return startSubscription(device);
}

function failNextVerification(server) {
  server.interceptOnce('POST /billing/verify', () => Promise.reject(createTransportFailure('network')));
}

describe('a purchase', () => {
  it('brings the paid tier once the server has verified it', async () => {
    const { subscription, getTier } = await createPhone();

    expect([await subscription.purchase(PLAN), getTier()]).toEqual(['subscribed', 'pro']);
  });

  it.each(['pending', 'cancelled', 'failed', 'unavailable'] as const)(
    'changes nothing when it ends as %s',
    async (purchaseStatus) => {
      const { subscription, getTier, fakeStore, server } = await createPhone();
      await fakeStore.update({ purchaseStatus });

      expect([await subscription.purchase(PLAN), getTier(), server.entitlement]).toEqual([
        purchaseStatus,
        'free',
        FREE,
      ]);
    },
  );

  it('does not change the tier while it is unverified', async () => {
    const { subscription, getTier, server } = await createPhone();
    failNextVerification(server);

    expect([await subscription.purchase(PLAN), getTier()]).toEqual(['interrupted', 'free']);
  });

  it('resumes an interrupted verification with the first sync after a restart', async () => {
    const { subscription, server, device } = await createPhone();
    failNextVerification(server);
    await subscription.purchase(PLAN);
    const restarted = await restartPhone(device);
    const outcome = new Promise((resolve) =>
      restarted.subscription.verificationStore.subscribe(
        ({ resumedOutcome }) => resumedOutcome && resolve(resumedOutcome),
      ),
    );

    await device.sync.syncNow();

    expect([await outcome, restarted.getTier()]).toEqual(['subscribed', 'pro']);
  });

  it('is not resumed for another account', async () => {
    const { subscription, server, device } = await createPhone();
    failNextVerification(server);
    await subscription.purchase(PLAN);
    device.stores.sessionStore.setState({ accountId: 'another-account' });

    await subscription.resumeVerification();

    expect(server.entitlement).toEqual(FREE);
  });

  it('is not submitted again after the server refused it', async () => {
    const { subscription, server } = await createPhone();
    server.interceptOnce('POST /billing/verify', async () => createErrorResponse(409, 'purchase_in_use'));

    const outcome = await subscription.purchase(PLAN);
    await subscription.resumeVerification();

    expect([outcome, server.entitlement]).toEqual(['otherAccount', FREE]);
  });

  it('is not undone by a pull that began before it', async () => {
    const { subscription, server, device, getTier } = await createPhone();
    server.interceptOnce('GET /sync', async (_request, respond) => {
      const response = await respond();
      await subscription.purchase(PLAN);
      return response;
    });

    await device.sync.syncNow();

    expect(getTier()).toBe('pro');
  });
});

describe('the plans', () => {
  it('have no trial for an account that has had one', async () => {
    const { subscription, server } = await createPhone();
    server.entitlement = { ...FREE, trialEndsAt: '2026-06-01T00:00:00.000Z' };

    expect(await subscription.getPlans()).toMatchObject({
      plans: [{ trialDayCount: null }, { trialDayCount: null }],
    });
  });

  it("are withheld while the account's entitlement is unknown", async () => {
    const { subscription, server } = await createPhone();
    server.intercept = () => Promise.reject(createTransportFailure('network'));

    expect(await subscription.getPlans()).toEqual({ status: 'failed' });
  });
});

describe('the cached entitlement', () => {
  it.each([
    ['2027-01-20T08:59:59.000Z', 'pro'],
    ['2027-01-20T09:00:00.000Z', 'free'],
  ])('gives a phone that starts offline at %s the tier %s', async (time, expectedTier) => {
    const { device } = await createSubscribedPhone();
    device.clock.setTime(time);

    expect((await restartPhone(device)).getTier()).toBe(expectedTier);
  });

  it('ends at once when the server reports the free tier', async () => {
    const { device, server, getTier } = await createSubscribedPhone();
    server.entitlement = FREE;

    await device.sync.syncNow();

    expect(getTier()).toBe('free');
  });

  it("follows the server when the phone's clock is a year ahead", async () => {
    const { device, subscription, getTier } = await createSubscribedPhone();
    device.clock.setTime('2028-01-10T09:00:00.000Z');

    await subscription.refreshEntitlement();

    expect(getTier()).toBe('pro');
  });

  it('is checked with the server once its period has run out', async () => {
    const { device, server, subscription } = await createSubscribedPhone();
    server.entitlement = FREE;
    device.clock.setTime('2027-01-17T09:00:00.000Z');
    const newEntitlement = new Promise((resolve) =>
      subscription.entitlementStore.subscribe(
        ({ tier, entitlement }) => tier === 'free' && resolve(entitlement),
      ),
    );

    device.connectivity.enterForeground();

    expect(await newEntitlement).toEqual(FREE);
  });

  it('outlasts a refused token', async () => {
    const { device, getTier } = await createSubscribedPhone();

    await device.session.expire();

    expect(getTier()).toBe('pro');
  });

  it.each(['keep', 'erase'] as const)(
    'is gone after signing out with "%s", also after a restart',
    async (phoneCopy) => {
      const { device, getTier } = await createSubscribedPhone();

      await device.session.signOut(phoneCopy);

      expect([getTier(), (await restartPhone(device)).getTier()]).toEqual(['free', 'free']);
    },
  );

  it('does not pass to another account', async () => {
    const { device, getTier } = await createSubscribedPhone();
    await device.session.expire();

    const conflict = await device.session.signIn('other@example.test', '000000');
    await device.session.resolveConflict(conflict!, 'erasePhone');

    expect(getTier()).toBe('free');
  });
});

describe('the trial reminder', () => {
  it('asks for permission only once', async () => {
    const { subscription, notifications } = await createSubscribedPhone();
    await notifications.update({ acceptsPrompt: false });

    await subscription.trialReminder.schedule(REMINDER);
    await subscription.trialReminder.schedule(REMINDER);

    expect(await notifications.read()).toMatchObject({ promptCount: 1, scheduled: [] });
  });

  it('is cancelled by deleting the account', async () => {
    const { subscription, notifications, device } = await createSubscribedPhone();
    await subscription.trialReminder.schedule(REMINDER);

    await device.session.requestDeletion();
    await device.session.resume();

    expect((await notifications.read()).scheduled).toEqual([]);
  });
});
