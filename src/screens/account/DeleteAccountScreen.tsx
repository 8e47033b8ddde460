import { useEffect } from 'react';

import { useWriteGuard } from '@/components/business/useSave';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/components/ui/Dialog';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useStores } from '@/stores/StoresProvider';
import { useSession, useSync } from '@/stores/useAccount';

import { PointList } from './PointList';
import { StepIntro } from './StepIntro';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const t = useText('account');
  const { sessionStore } = useStores();
  const { confirm } = useDialog();
  const guardWrite = useWriteGuard();
  const email = useSession((state) => state.email);
  const syncStatus = useSync((state) => state.status);
  const isSignedOut = useSession((state) => state.status === 'signedOut');

  // Another device can delete the account while this screen is open.
  useEffect(() => {
    if (isSignedOut && navigation.isFocused()) navigation.goBack();
  }, [isSignedOut, navigation]);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email }),
      confirmLabel: t('deletion.confirm'),
      icon: 'alert-outline',
      tone: 'loss',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { requestDeletion, resume } = sessionStore.getState();
    // AccountPrompts covers the app from here until the deletion is finished.
    if (await guardWrite(requestDeletion())) await resume();
  }

  return (
    <Screen
      header={<Header title={t('deletion.action')} />}
      footer={
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('deletion.submit')}
          isDisabled={syncStatus === 'offline' || syncStatus === 'signInRequired'}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <StepIntro
        icon="account-remove-outline"
        tone="loss"
        title={t('deletion.title')}
        message={t('deletion.message', { email })}
      />
      {syncStatus === 'offline' && <Banner tone="warning" icon="wifi-off" message={t('deletion.offline')} />}
      {syncStatus === 'signInRequired' && (
        <Banner
          tone="warning"
          message={t('deletion.signInFirst')}
          action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      <PointList
        tone="loss"
        points={[
          { icon: 'cloud-remove-outline', text: t('deletion.cloud') },
          { icon: 'cellphone-remove', text: t('deletion.phone') },
          { icon: 'cellphone-link-off', text: t('deletion.otherDevices') },
        ]}
      />
      <Banner
        tone="warning"
        icon="credit-card-outline"
        title={t('deletion.subscriptionTitle')}
        message={t('deletion.subscription')}
      />
    </Screen>
  );
}
