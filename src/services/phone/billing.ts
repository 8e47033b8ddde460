import { fetchEntitlement } from '@/api/billingCalls';
import type { ApiClient } from '@/api/client';

import type { Billing, BillingServices } from '../billing';
import { phoneNotifications } from './notifications';

/** The app has no store adapter, so it sells nothing. docs/subscriptions.md says what an adapter must do. */
function createBilling(api: ApiClient): Billing {
  return {
    getPlans: async () => ({ status: 'unavailable' }),
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => ({ status: 'unavailable' }),
    getEntitlement: () => fetchEntitlement(api),
  };
}

export function createPhoneBillingServices(): BillingServices {
  return { createBilling, notifications: phoneNotifications };
}
