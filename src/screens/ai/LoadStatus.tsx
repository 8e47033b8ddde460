import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useText } from '@/i18n/LocaleProvider';

/** Stands in for a screen's content until its stored data has been read. */
export function LoadStatus({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }) {
  const t = useText('assistant');
  const tCommon = useText('common');
  if (!hasFailed) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-outline"
      tone="loss"
      title={t('failures.storage.title')}
      message={t('failures.storage.message')}
      action={{ label: tCommon('retry'), onPress: onRetry }}
    />
  );
}
