import type { AccessRequest } from '@/domain/tiers';

export type BillingRoutes = {
  /** `request` is what the free tier refused. */
  Paywall: { request?: AccessRequest } | undefined;
};

export const billingScreens = <></>;
