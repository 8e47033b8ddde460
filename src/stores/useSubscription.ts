import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Entitlement, findActiveTrial, type Trial } from '@/domain/subscription';
import type { Tier } from '@/domain/tiers';

import { useStores } from './StoresProvider';

export function useTier(): Tier {
  return useStore(useStores().subscription.entitlementStore, (state) => state.tier);
}

/** The server's latest answer, for display. `useTier` decides access. */
export function useEntitlement(): Entitlement | null {
  return useStore(useStores().subscription.entitlementStore, (state) => state.entitlement);
}

export function useActiveTrial(): Trial | null {
  return useStore(
    useStores().subscription.entitlementStore,
    useShallow((state) => findActiveTrial(state.entitlement, state.evaluatedAt)),
  );
}
