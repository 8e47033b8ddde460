import type { ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export type ScanResponse = Schemas['ScanResponse'];

// A slow uplink needs time for the photo on top of the 12 s that the server may take to answer.
const UPLOAD_TIMEOUT_MS = 90_000;

export function fetchAiProvider(api: ApiClient): Promise<Schemas['AiProviderResponse']> {
  return api.request({ method: 'GET', path: '/ai/provider' });
}

export function askQuestion(api: ApiClient, body: Schemas['AskRequest']): Promise<Schemas['AskResponse']> {
  return api.request({ method: 'POST', path: '/ai/ask', body });
}

interface ScanOptions {
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Resolves to null while the server is still reading: call again with the same id and no image. */
export async function requestScan(
  api: ApiClient,
  body: Schemas['ScanRequest'],
  { signal, onProgress }: ScanOptions,
): Promise<ScanResponse | null> {
  const response = await api.request<ScanResponse | Schemas['ScanPendingResponse']>({
    method: 'POST',
    path: '/ai/scan',
    body,
    signal,
    timeoutMs: body.image ? UPLOAD_TIMEOUT_MS : undefined,
    onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
  });
  return 'rows' in response ? response : null;
}
