import type { Stores } from '@/stores/createStores';

/** Signs in to a new account and starts the monthly plan's trial in the fake store. */
export async function subscribeDevice({ services, sessionStore, subscription }: Stores): Promise<void> {
  const email = `owner-${services.createId().slice(0, 8)}@example.test`;
  await sessionStore.getState().requestCode(email, 'en');
  await sessionStore.getState().signIn(email, '000000');

  const outcome = await subscription.purchase({
    id: 'monthly',
    price: '9.99',
    priceText: '$9.99',
    trialDayCount: 7,
  });
  if (outcome !== 'subscribed') throw new Error(`The purchase for ${email} ended as "${outcome}".`);
}
