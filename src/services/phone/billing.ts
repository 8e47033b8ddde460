import type { BillingServices } from '../billing';

export function createPhoneBillingServices(): BillingServices {
  return {};
}
