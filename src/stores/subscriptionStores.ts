import type { CoreStores } from './createStores';

export function createSubscriptionStores(_core: CoreStores) {
  return { async start(): Promise<void> {}, stop(): void {} };
}
