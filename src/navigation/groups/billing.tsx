import type { AccessRequest } from '@/domain/tiers';
import { PaywallScreen } from '@/screens/billing/PaywallScreen';

import { Stack } from '../routes';

export type BillingRoutes = {
  /** `request` is what the free tier refused. */
  Paywall: { request?: AccessRequest } | undefined;
};

export const billingScreens = <Stack.Screen name="Paywall" component={PaywallScreen} />;
