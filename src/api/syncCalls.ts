import type { ApiClient, ApiRequest } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];
type RequestOptions = Pick<ApiRequest, 'signal' | 'token'>;

/** A SyncRecord of any type, including those that only a newer app version knows. */
export type WireRecord = Omit<Schemas['SyncRecord'], 'type' | 'payload'> & {
  type: string;
  payload: Readonly<Record<string, unknown>>;
};
export type PullResponse = Schemas['PullResponse'];
export type PushResponse = Schemas['PushResponse'];
export type PushResult = PushResponse['results'][number];

/** The server's limit for a pull page and for a push. */
export const MAX_BATCH_SIZE = 1000;

export function pullRecords(
  api: ApiClient,
  cursor: string | null,
  limit: number,
  options: RequestOptions,
): Promise<PullResponse> {
  return api.request({
    method: 'GET',
    path: '/sync',
    query: { since: cursor ?? undefined, limit },
    ...options,
  });
}

export function pushRecords(
  api: ApiClient,
  records: WireRecord[],
  options: RequestOptions,
): Promise<PushResponse> {
  return api.request({ method: 'PUT', path: '/sync', body: { records }, ...options });
}
