import type { Services } from '@/services/services';

import { createAccountStores, type AccountStores } from './accountStores';
import { createAiStores } from './aiStores';
import { createBuyingListStore } from './buyingListStore';
import { createCostingCache } from './costingCache';
import { createSettingsStore } from './settingsStore';
import { createSubscriptionStores } from './subscriptionStores';
import { createSuggestionCache } from './suggestionCache';

/** What the stores of a feature are built on. */
export type CoreStores = Omit<AccountStores, 'start' | 'stop'> & {
  services: Services;
  getCosting: ReturnType<typeof createCostingCache>;
};

export function createStores(services: Services) {
  const account = createAccountStores(services);
  const core: CoreStores = { ...account, services, getCosting: createCostingCache() };
  const settingsStore = createSettingsStore(core.documents);
  const subscription = createSubscriptionStores(core);

  return {
    ...core,
    settingsStore,
    subscription,
    ai: createAiStores(core),
    buyingListStore: createBuyingListStore(core),
    getRankedSuggestions: createSuggestionCache(),

    async start(): Promise<void> {
      await Promise.all([settingsStore.getState().load(), subscription.start(), account.start()]);
    },

    stop(): void {
      subscription.stop();
      account.stop();
    },
  };
}

export type Stores = ReturnType<typeof createStores>;
