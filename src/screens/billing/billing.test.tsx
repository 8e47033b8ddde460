import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createPhoneBillingServices } from '@/services/phone/billing';
import { buildChanges, buildItem } from '@testing/builders';
import { createTestServices, renderApp } from '@testing/renderApp';
import { fill, press } from '@testing/screenActions';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const TEN_ITEMS = buildChanges({
  items: Array.from({ length: 10 }, (_, index) => buildItem({ id: `item-${index}` })),
});

async function openPaywall(services = createTestServices()) {
  await renderApp({ changes: buildChanges(), services });
  await press('Settings');
  await press(/Free plan/);
}

async function signInFromPaywall() {
  await press('Sign in to subscribe');
  await fill('Email', 'owner@example.test');
  await press('Send the code');
  await fill('Code', '000000');
}

function expectScheduled({ notifications }, expected) {
  return waitFor(async () => expect((await notifications.read()).scheduled).toMatchObject(expected));
}

describe('the paywall', () => {
  it('opens in place of the form for an 11th item', async () => {
    await renderApp({ changes: TEN_ITEMS });

    await press('Quick add');
    await press(/New item/);

    expect(await screen.findByText('Cost your whole menu')).toBeOnTheScreen();
  });

  it('states the trial and the billed amount of the chosen plan', async () => {
    await openPaywall();

    await press(/Monthly/);

    expect(screen.getByText('7 days free, then $9.99 a month')).toBeOnTheScreen();
  });

  it("shows no price with production's billing", async () => {
    await openPaywall({ ...createTestServices(), createBilling: createPhoneBillingServices().createBilling });

    expect(await screen.findByText('Subscriptions are not on sale here')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Monthly|Yearly/ })).toBeNull();
  });

  it("opens the server's privacy page in the app's language", async () => {
    await openPaywall();

    await press('Privacy');

    expect(openURL).toHaveBeenLastCalledWith('http://127.0.0.1/privacy?lang=en');
  });

  it('returns to the previous screen after sign-in and purchase', async () => {
    await openPaywall();
    await signInFromPaywall();

    await press('Start the free trial');

    expect(await screen.findByText('Free trial ends on 17 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByText('Start the free trial')).toBeNull();
  });
});

describe('the trial reminder', () => {
  it('is scheduled 24 hours before the trial ends', async () => {
    const services = await renderApp({ changes: buildChanges(), isPro: true });

    await expectScheduled(services, [
      { firesAt: Date.parse('2027-01-16T09:00:00Z'), title: 'Your free trial ends tomorrow' },
    ]);
  });

  it('follows a change of language', async () => {
    const services = await renderApp({ changes: buildChanges(), isPro: true });

    await press('Settings');
    await press('العربية');

    await expectScheduled(services, [{ title: 'تنتهي تجربتك المجانية غدًا' }]);
  });

  it('is cancelled when the entitlement ends', async () => {
    const services = await renderApp({ changes: buildChanges(), isPro: true });
    await expectScheduled(services, [{ id: 'trialReminder' }]);

    services.server.entitlement = { ...services.server.entitlement, tier: 'free', plan: null };
    await act(async () => services.connectivity.enterForeground());

    await expectScheduled(services, []);
  });

  it('becomes a banner on Home when permission is denied', async () => {
    const services = createTestServices();
    await services.notifications.update({ acceptsPrompt: false });

    await renderApp({ changes: buildChanges(), isPro: true, services });

    expect(await screen.findByText('Your free trial ends on 17 Jan 2027')).toBeOnTheScreen();
  });

  it('becomes a banner on Home when under 24 hours remain', async () => {
    const { clock, connectivity } = await renderApp({ changes: buildChanges(), isPro: true });

    clock.setTime('2027-01-16T09:00:01.000Z');
    await act(async () => connectivity.enterForeground());

    expect(await screen.findByText('Your free trial ends within a day')).toBeOnTheScreen();
  });
});
