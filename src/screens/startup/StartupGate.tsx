import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useWriteGuard } from '@/components/business/useSave';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/i18n/LocaleProvider';
import { useStores } from '@/stores/StoresProvider';
import { FONT_ASSETS } from '@/theme/fonts';

/** The last resort for data that is damaged for good. A signed-in phone then downloads its cloud copy. */
function EraseButton() {
  const t = useText('shell');
  const { sessionStore } = useStores();
  const { confirm } = useDialog();
  const guardWrite = useWriteGuard();

  async function confirmErase() {
    const isConfirmed = await confirm({
      title: t('readFailure.eraseTitle'),
      message: t('readFailure.eraseMessage'),
      confirmLabel: t('readFailure.erase'),
      isDestructive: true,
    });
    if (isConfirmed) await guardWrite(sessionStore.getState().eraseLocalData());
  }

  return <Button variant="plain" label={t('readFailure.erase')} onPress={confirmErase} />;
}

/** Keeps the splash screen until the fonts and the stored data are read, and offers a retry if a read fails. */
export function StartupGate({ children }: { children: ReactNode }) {
  const t = useText('shell');
  const { recordStore, settingsStore } = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const recordStatus = useStore(recordStore, (state) => state.status);
  const errorCode = useStore(recordStore, (state) => state.errorCode);
  const settingsStatus = useStore(settingsStore, (state) => state.status);
  const statuses = [recordStatus, settingsStatus];
  const isLoading = (!areFontsLoaded && !fontError) || statuses.includes('loading');

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  function retryLoad() {
    void settingsStore.getState().load();
    void recordStore.getState().load();
  }

  if (isLoading) return null;
  if (!statuses.includes('failed')) return children;
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        tone="loss"
        title={t('readFailure.title')}
        message={t(errorCode === 'newerFormat' ? 'readFailure.newerFormat' : 'readFailure.message')}
        action={{ label: t('readFailure.retry'), onPress: retryLoad }}
      >
        {errorCode === 'invalidData' && <EraseButton />}
      </EmptyState>
    </Screen>
  );
}
