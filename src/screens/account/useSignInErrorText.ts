import { ApiError } from '@/api/apiError';
import { useText } from '@/i18n/LocaleProvider';
import { StorageError } from '@/storage/storageError';

/** Returns the function that explains a failed step of signing in. */
export function useSignInErrorText(): (error: unknown) => string {
  const t = useText('account');
  return (error) => {
    if (error instanceof StorageError) return t('errors.storage');
    if (!(error instanceof ApiError)) return t('errors.unexpected');
    if (error.status === null) return t('errors.connection');
    if (error.status === 429) {
      return t('errors.tooManyTries', { count: Math.ceil((error.retryAfterSeconds ?? 60) / 60) });
    }
    if (error.code === 'code_incorrect') return t('errors.codeIncorrect');
    if (error.code === 'code_expired') return t('errors.codeExpired');
    return t(error.code === 'invalid_request' ? 'errors.email' : 'errors.unexpected');
  };
}
