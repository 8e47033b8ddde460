import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { getDayId } from '@/domain/calendar';
import type { Business, BusinessRecords } from '@/domain/records';

import { useServices, useStores } from './StoresProvider';

const CLOCK_CHECK_INTERVAL_MS = 60_000;

function requireBusiness<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error('This screen is mounted without a business.');
  return value;
}

/** For screens past onboarding. */
export function useRecords(): BusinessRecords {
  return requireBusiness(useStore(useStores().recordStore, (state) => state.records));
}

export function useBusiness(): Business {
  return requireBusiness(useStore(useStores().recordStore, (state) => state.records?.business));
}

/** Today as `YYYY-MM-DD` in the business's time zone. It follows midnight while the app is open. */
export function useToday(): string {
  const { clock, connectivity } = useServices();
  const { country } = useBusiness();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
      const unsubscribe = connectivity.subscribeToForeground(onChange);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [connectivity],
  );
  return useSyncExternalStore(subscribe, () => getDayId(clock.now(), country));
}

/** The current month as `YYYY-MM`. */
export function useCurrentMonthId(): string {
  return useToday().slice(0, 7);
}
