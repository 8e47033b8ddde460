import type { ReactNode } from 'react';
import { ActivityIndicator, Modal } from 'react-native';

import { useWriteGuard } from '@/components/business/useSave';
import { Button } from '@/components/ui/Button';
import { DialogLayer } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { RootView } from '@/components/ui/RootView';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/i18n/LocaleProvider';
import { useSession, useSync } from '@/stores/useAccount';
import { useTheme } from '@/theme/ThemeProvider';

function Spinner() {
  const t = useText('common');
  const { colors } = useTheme();
  return <ActivityIndicator color={colors.primary} accessibilityLabel={t('loading')} className="mt-3" />;
}

function DownloadProgress() {
  const t = useText('account');
  const tCommon = useText('common');
  const guardWrite = useWriteGuard();
  const { status, failure, recordCount, syncNow } = useSync((state) => state);
  const signOut = useSession((state) => state.signOut);
  const cancelButton = (
    <Button variant="plain" label={t('download.cancel')} onPress={() => void guardWrite(signOut('erase'))} />
  );

  if (status !== 'failed' && status !== 'offline' && status !== 'signInRequired') {
    return (
      <Screen footer={cancelButton}>
        <EmptyState
          icon="cloud-download-outline"
          title={t('download.title')}
          message={recordCount > 0 ? t('download.progress', { count: recordCount }) : t('download.message')}
        >
          <Spinner />
        </EmptyState>
      </Screen>
    );
  }
  // A failure of the retry shows in `status`.
  const retryAction = { label: tCommon('retry'), onPress: () => void syncNow().catch(() => undefined) };
  const reason = failure === 'storage' ? 'errors.storage' : 'download.interrupted';
  return (
    <Screen footer={cancelButton}>
      <EmptyState
        icon="cloud-alert-outline"
        tone="warning"
        title={t('download.interruptedTitle')}
        message={t(status === 'signInRequired' ? 'download.sessionEnded' : reason)}
        action={status === 'signInRequired' ? undefined : retryAction}
      />
    </Screen>
  );
}

function RemovalProgress() {
  const t = useText('account');
  const tCommon = useText('common');
  const { status, isInterrupted, resume } = useSession((state) => state);
  const isDeleting = status === 'deleting';
  return (
    <Screen>
      {isInterrupted ? (
        <EmptyState
          icon="cloud-alert-outline"
          tone="warning"
          title={t(isDeleting ? 'deletion.interruptedTitle' : 'erasing.interruptedTitle')}
          message={t(isDeleting ? 'deletion.interrupted' : 'errors.storage')}
          action={{ label: tCommon('retry'), onPress: () => void resume() }}
        />
      ) : (
        <EmptyState
          icon="trash-can-outline"
          tone="loss"
          title={t(isDeleting ? 'deletion.progress' : 'erasing.progress')}
        >
          <Spinner />
        </EmptyState>
      )}
    </Screen>
  );
}

function Cover({ children }: { children: ReactNode }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent>
      <RootView>
        <DialogLayer>{children}</DialogLayer>
      </RootView>
    </Modal>
  );
}

/** Covers the app while its data is arriving or leaving, when an edit would be wrong or lost. */
export function AccountProgress() {
  const sessionStatus = useSession((state) => state.status);
  const isDownloading = useSync((state) => state.isDownloading);
  const isRemoving = sessionStatus === 'deleting' || sessionStatus === 'erasing';
  if (!isRemoving && !isDownloading) return null;
  return <Cover>{isRemoving ? <RemovalProgress /> : <DownloadProgress />}</Cover>;
}
