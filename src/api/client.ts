import axios, {
  type AxiosAdapter,
  type AxiosProgressEvent,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from 'axios';
import { z } from 'zod';

import { ApiError, createTransportError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
  /** Replaces the session's token; null sends none. A 401 then leaves the session alone. */
  token?: string | null;
}

export interface ApiClient {
  /** Resolves to the response body, and rejects only with an ApiError. */
  request<Response>(request: ApiRequest): Promise<Response>;
}

interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  /** Called, and awaited, when the server refuses the current session's token. */
  onUnauthorized(error: ApiError): Promise<void>;
  httpAdapter?: AxiosAdapter;
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  retryAfterSeconds: z.number().nullish(),
});

function toTransportError(error: unknown): ApiError {
  if (isCancel(error)) return createTransportError('cancelled', 'The request was aborted');
  const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT';
  return createTransportError(isTimeout ? 'timeout' : 'network', String(error));
}

function toResponseError({ status, data }: AxiosResponse): ApiError {
  const body = errorBodySchema.safeParse(data).data;
  // A proxy or a captive portal answers in its own format.
  if (!body) return new ApiError('invalid_response', status, `Status ${status} without an API error body`);
  return new ApiError(body.code, status, body.message, body.retryAfterSeconds);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.baseUrl,
    adapter: options.httpAdapter,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  async function request<Response>(apiRequest: ApiRequest): Promise<Response> {
    const isSessionRequest = apiRequest.token === undefined;
    const token = isSessionRequest ? options.getToken() : apiRequest.token;
    const response = await http
      .request<Response>({
        method: apiRequest.method,
        url: apiRequest.path,
        params: apiRequest.query,
        data: apiRequest.body,
        headers: { ...apiRequest.headers, ...(token && { Authorization: `Bearer ${token}` }) },
        timeout: apiRequest.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal: apiRequest.signal,
        onUploadProgress: apiRequest.onUploadProgress,
      })
      .catch((error: unknown) => Promise.reject(toTransportError(error)));

    if (isSessionRequest && token !== options.getToken()) {
      throw createTransportError('cancelled', 'The response belongs to an earlier session');
    }
    if (response.status < 300 && (response.status === 204 || typeof response.data === 'object')) {
      return response.data;
    }
    const error = toResponseError(response);
    const isTokenRefused = error.status === 401 && error.code !== 'invalid_response';
    if (isSessionRequest && token && isTokenRefused) await options.onUnauthorized(error);
    throw error;
  }

  return { request };
}
