import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Plan, PlansResult } from '@/services/billing';
import { useStores } from '@/stores/StoresProvider';

interface PlansState {
  status: PlansResult['status'] | 'loading' | 'offline';
  plans: Plan[];
  reload(): void;
}

/** The plans on sale to `accountId`, or to a signed-out owner when it is null. */
export function usePlans(accountId: string | null): PlansState {
  const { subscription, syncStore } = useStores();
  const isOnline = useStore(syncStore, (sync) => sync.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState<{ requestKey: string; result: PlansResult } | null>(null);
  const requestKey = `${accountId}/${isOnline}/${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    void subscription.getPlans().then((result) => isCurrent && setResponse({ requestKey, result }));
    return () => {
      isCurrent = false;
    };
  }, [subscription, requestKey]);

  const result = response?.requestKey === requestKey ? response.result : null;
  const storeStatus = result?.status ?? 'loading';
  return {
    status: isOnline || storeStatus === 'unavailable' ? storeStatus : 'offline',
    plans: result?.status === 'available' ? result.plans : [],
    reload: () => setAttemptCount((count) => count + 1),
  };
}
