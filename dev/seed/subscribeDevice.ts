import type { Stores } from '@/stores/createStores';

/** Signs in to a new account and subscribes. */
export async function subscribeDevice(_stores: Stores): Promise<void> {}
