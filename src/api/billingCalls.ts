import type { ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export type PurchaseEvidence = Schemas['PurchaseEvidence'];

export function fetchEntitlement(api: ApiClient): Promise<Schemas['Entitlement']> {
  return api.request({ method: 'GET', path: '/billing/entitlement' });
}

export function verifyPurchase(api: ApiClient, body: PurchaseEvidence): Promise<Schemas['Entitlement']> {
  return api.request({ method: 'POST', path: '/billing/verify', body });
}
