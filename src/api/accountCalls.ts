import type { ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export function requestCode(api: ApiClient, body: Schemas['CodeRequest']): Promise<void> {
  return api.request({ method: 'POST', path: '/auth/request-code', body, token: null });
}

export function verifyCode(
  api: ApiClient,
  body: Schemas['VerifyRequest'],
): Promise<Schemas['VerifyResponse']> {
  return api.request({ method: 'POST', path: '/auth/verify', body, token: null });
}

export function revokeToken(api: ApiClient, token: string): Promise<void> {
  return api.request({ method: 'POST', path: '/auth/sign-out', token });
}

export function deleteCloudAccount(api: ApiClient, token: string | null): Promise<void> {
  return api.request({ method: 'DELETE', path: '/account', token });
}
