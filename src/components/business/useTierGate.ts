import { useCallback } from 'react';

import { getDayId } from '@/domain/calendar';
import { type AccessRequest, isAccessAllowed } from '@/domain/tiers';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStores } from '@/stores/StoresProvider';
import { useRecords, useToday } from '@/stores/useRecords';
import { useTier } from '@/stores/useSubscription';

interface TierGate {
  /** For rendering: the component renders again when the answer can have changed. */
  hasAccess(request: AccessRequest): boolean;
  /** For event handlers: opens the paywall when the answer is no. Its identity is stable. */
  requireAccess(request: AccessRequest): boolean;
}

export function useTierGate(): TierGate {
  const { recordStore, subscription, services } = useStores();
  const navigation = useAppNavigation();
  const tier = useTier();
  const records = useRecords();
  const dayId = useToday();

  const hasAccess = useCallback(
    (request: AccessRequest) => isAccessAllowed(request, { tier, records, dayId }),
    [tier, records, dayId],
  );

  const requireAccess = useCallback(
    (request: AccessRequest) => {
      const currentRecords = recordStore.getState().records;
      if (currentRecords === null) return false;
      const isAllowed = isAccessAllowed(request, {
        tier: subscription.entitlementStore.getState().tier,
        records: currentRecords,
        dayId: getDayId(services.clock.now(), currentRecords.business.country),
      });
      if (!isAllowed) navigation.navigate('Paywall', { request });
      return isAllowed;
    },
    [recordStore, subscription, services, navigation],
  );

  return { hasAccess, requireAccess };
}
