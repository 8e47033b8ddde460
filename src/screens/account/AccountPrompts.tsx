import { useEffect, useEffectEvent } from 'react';

import { useWriteGuard } from '@/components/business/useSave';
import { useDialog } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/Toast';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { SessionState } from '@/stores/sessionStore';
import { useStores } from '@/stores/StoresProvider';

import { AccountProgress } from './AccountProgress';

type SessionStatus = SessionState['status'];

/** Tells the owner, on whichever screen is open, what has happened to the account. */
export function AccountPrompts() {
  const t = useText('account');
  const navigation = useAppNavigation();
  const { sessionStore, syncStore } = useStores();
  const { choose, confirm } = useDialog();
  const guardWrite = useWriteGuard();

  async function askToSignIn() {
    const isConfirmed = await confirm({
      title: t('status.signInRequired'),
      message: t('explanation.signInRequired'),
      confirmLabel: t('signIn'),
      cancelLabel: t('later'),
      icon: 'cloud-lock-outline',
      tone: 'warning',
    });
    if (isConfirmed) navigation.navigate('SignIn');
  }

  async function askAboutPhoneCopy() {
    const { email, signOut } = sessionStore.getState();
    const choice = await choose({
      title: t('deletedElsewhere.title'),
      message: t('deletedElsewhere.message', { email }),
      icon: 'account-remove-outline',
      tone: 'warning',
      actions: [{ value: 'erase', label: t('deletedElsewhere.erase'), variant: 'danger' }],
      cancelLabel: t('deletedElsewhere.keep'),
    });
    await guardWrite(signOut(choice ?? 'keep'));
  }

  const handleStatus = useEffectEvent((status: SessionStatus, previousStatus: SessionStatus) => {
    if (status === previousStatus) return;
    if (status === 'erasing' && previousStatus === 'deleting') showToast({ message: t('deletion.done') });
    // A part of a download is not worth keeping, and AccountProgress offers the way out.
    if (syncStore.getState().isDownloading) return;
    if (status === 'accountDeleted') void askAboutPhoneCopy();
    // A session that was expired at launch shows on Home, without a dialog at every start.
    if (status === 'expired' && previousStatus !== 'loading') void askToSignIn();
  });

  useEffect(() => {
    handleStatus(sessionStore.getState().status, 'loading');
    return sessionStore.subscribe((session, previous) => handleStatus(session.status, previous.status));
  }, [sessionStore]);

  return <AccountProgress />;
}
