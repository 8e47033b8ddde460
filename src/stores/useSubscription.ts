import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findActiveTrial, type Trial } from '@/domain/subscription';
import type { Tier } from '@/domain/tiers';

import { useStores } from './StoresProvider';

export function useTier(): Tier {
  return useStore(useStores().subscription.entitlementStore, (state) => state.tier);
}

export function useActiveTrial(): Trial | null {
  return useStore(
    useStores().subscription.entitlementStore,
    useShallow((state) => findActiveTrial(state.entitlement, state.evaluatedAt)),
  );
}
