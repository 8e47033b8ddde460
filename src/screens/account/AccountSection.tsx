import { useWriteGuard } from '@/components/business/useSave';
import { Badge } from '@/components/ui/Badge';
import { RowGroup, SectionLabel } from '@/components/ui/Card';
import { useDialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/Toast';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStores } from '@/stores/StoresProvider';
import { useSession } from '@/stores/useAccount';

import { useSyncSummary } from './useSyncSummary';

function useSignOut(): () => Promise<void> {
  const t = useText('account');
  const { sessionStore, syncStore } = useStores();
  const { choose } = useDialog();
  const guardWrite = useWriteGuard();

  return async () => {
    const { pendingCount, rejectedCount } = syncStore.getState();
    const count = pendingCount + rejectedCount;
    const phoneCopy = await choose({
      title: count > 0 ? t('unsent', { count }) : t('signOut.title'),
      message: t(count > 0 ? 'signOut.unsentMessage' : 'signOut.message'),
      icon: count > 0 ? 'cloud-alert-outline' : 'logout',
      tone: count > 0 ? 'warning' : 'primary',
      actions: [
        { value: 'keep', label: t('signOut.keep') },
        { value: 'erase', label: t('signOut.erase'), variant: 'danger' },
      ],
    });
    if (phoneCopy && (await guardWrite(sessionStore.getState().signOut(phoneCopy)))) {
      showToast({ message: t('signOut.done') });
    }
  };
}

export function AccountSection() {
  const t = useText('account');
  const format = useFormat();
  const navigation = useAppNavigation();
  const email = useSession((state) => state.email);
  const { status, icon, tone, title, detail, issueCount } = useSyncSummary();
  const signOut = useSignOut();

  return (
    <>
      <SectionLabel title={t('section')} />
      {status === 'signedOut' ? (
        <RowGroup>
          <Row
            icon="cloud-upload-outline"
            title={t('signIn')}
            subtitle={t('signInDetail')}
            hasChevron
            onPress={() => navigation.navigate('SignIn')}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <Row
            icon={icon}
            tone={tone}
            title={title}
            subtitle={
              issueCount > 0 ? <Badge tone="warning" label={t('toReview', { count: issueCount })} /> : detail
            }
            hasChevron
            onPress={() => navigation.navigate('SyncStatus')}
          />
          <Row
            icon="logout"
            tone="secondary"
            title={t('signOut.action')}
            subtitle={email && format.isolate(email)}
            onPress={() => void signOut()}
          />
          <Row
            icon="account-remove-outline"
            tone="loss"
            titleColor="loss"
            title={t('deletion.action')}
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      )}
    </>
  );
}
