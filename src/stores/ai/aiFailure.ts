import { ApiError } from '@/api/apiError';
import { StorageError } from '@/storage/storageError';

export const AI_FAILURES = [
  'connection',
  'server',
  'storage',
  'provider',
  'unreadable',
  'photo',
  'notConfigured',
  'quota',
  'attempts',
  'access',
  'consent',
] as const;

export type AiFailure = (typeof AI_FAILURES)[number];

const FAILURES_BY_ERROR_CODE: Record<string, AiFailure> = {
  network: 'connection',
  timeout: 'connection',
  provider_failed: 'provider',
  provider_timeout: 'provider',
  unreadable_document: 'unreadable',
  invalid_image: 'photo',
  payload_too_large: 'photo',
  ai_not_configured: 'notConfigured',
  quota_exceeded: 'quota',
  attempt_limit_exceeded: 'attempts',
  unauthorized: 'access',
  subscription_required: 'access',
  consent_required: 'consent',
};

const INCONCLUSIVE_FAILURES: readonly AiFailure[] = ['connection', 'server', 'storage', 'access'];

export function getAiFailure(error: unknown): AiFailure {
  if (error instanceof StorageError) return 'storage';
  return (error instanceof ApiError && FAILURES_BY_ERROR_CODE[error.code]) || 'server';
}

/**
 * Whether the server may have answered and charged the call. Its retry must then keep the id; any other needs a
 * new one, since the server remembers a failure too. `failure` is null when the app was closed mid-call.
 */
export function isOutcomeUnknown(failure: AiFailure | null): boolean {
  return failure === null || INCONCLUSIVE_FAILURES.includes(failure);
}
