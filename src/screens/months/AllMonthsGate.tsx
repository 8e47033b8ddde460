import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/i18n/LocaleProvider';
import { useStores } from '@/stores/StoresProvider';

/** Shows its children once every month is read from storage. Until then an old month would look empty. */
export function AllMonthsGate({ header, children }: { header: ReactNode; children: ReactNode }) {
  const t = useText('months');
  const tCommon = useText('common');
  const { recordStore } = useStores();
  const areAllMonthsLoaded = useStore(recordStore, (state) => state.areAllMonthsLoaded);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    recordStore
      .getState()
      .loadAllMonths()
      .catch(() => setHasFailed(true));
  }, [recordStore, hasFailed, areAllMonthsLoaded]);

  if (areAllMonthsLoaded) return children;
  return (
    <Screen header={header}>
      {hasFailed ? (
        <EmptyState
          icon="alert-outline"
          tone="loss"
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
          action={{ label: tCommon('retry'), onPress: () => setHasFailed(false) }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
