import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { hideToast, showToast } from '@/components/ui/Toast';
import type { PlanId } from '@/domain/subscription';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import type { Plan } from '@/services/billing';
import { useStores } from '@/stores/StoresProvider';
import type { PurchaseOutcome } from '@/stores/subscriptionStores';
import { useSession } from '@/stores/useAccount';
import { useTier } from '@/stores/useSubscription';

import { PaywallPitch } from './PaywallPitch';
import { PlanPicker } from './PlanPicker';
import { useExternalPages } from './useExternalPages';
import { useOutcomeDialog } from './useOutcomeDialog';
import { usePlans } from './usePlans';

const NOTICE_ICONS = {
  unavailable: 'store-off-outline',
  offline: 'wifi-off',
  failed: 'alert-circle-outline',
  unverified: 'timer-sand',
} as const;

type BusyAction = 'purchase' | 'restore' | 'verify';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const t = useText('billing');
  const tCommon = useText('common');
  const { subscription } = useStores();
  const tier = useTier();
  const isFocused = useIsFocused();
  const accountId = useSession((session) => (session.status === 'signedIn' ? session.accountId : null));
  const hasUnverifiedPurchase = useStore(
    subscription.verificationStore,
    (state) => state.unverifiedPurchase?.accountId === accountId,
  );
  const { status: plansStatus, plans, reload } = usePlans(accountId);
  const pages = useExternalPages();
  const showOutcome = useOutcomeDialog();
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  const [busyAction, setBusyAction] = useState<BusyAction | null>(null);

  // A toast from the previous screen would cover the price above the purchase button.
  useEffect(() => {
    if (isFocused) hideToast();
  }, [isFocused]);

  // A purchase, a restore, a sign-in or another device can each bring the paid tier.
  useEffect(() => {
    if (tier !== 'pro' || !isFocused) return;
    showToast({ message: t('paywall.active') });
    navigation.goBack();
  }, [tier, isFocused, navigation, t]);

  const isSignedIn = accountId !== null;
  const isVerificationInterrupted = hasUnverifiedPurchase && (busyAction === null || busyAction === 'verify');
  const status = isVerificationInterrupted ? 'unverified' : plansStatus;
  const selectedPlan = plans.find((plan) => plan.id === selectedId) ?? plans[0];
  const openSignIn = () => navigation.navigate('SignIn');

  async function runAction(action: BusyAction, getOutcome: () => Promise<PurchaseOutcome | void>) {
    if (!isSignedIn) return openSignIn();
    setBusyAction(action);
    const outcome = await getOutcome();
    setBusyAction(null);
    if (outcome) showOutcome(outcome);
  }

  function renderPurchaseFooter(plan: Plan) {
    const billed = t(`plans.billed.${plan.id}`, { price: plan.priceText });
    const purchaseLabel = t(plan.trialDayCount === null ? 'paywall.subscribe' : 'paywall.startTrial');
    return (
      <>
        <Divider className="-mx-4 -mt-2" />
        <Text weight="semibold" align="center">
          {plan.trialDayCount === null
            ? t('plans.noTrial', { billed })
            : t('plans.trial', { count: plan.trialDayCount, billed })}
        </Text>
        <Button
          label={isSignedIn ? purchaseLabel : t('paywall.signIn')}
          isLoading={busyAction === 'purchase'}
          isDisabled={busyAction === 'restore'}
          onPress={() => void runAction('purchase', () => subscription.purchase(plan))}
        />
      </>
    );
  }

  function renderFooter() {
    switch (status) {
      case 'available':
        return selectedPlan && renderPurchaseFooter(selectedPlan);
      case 'loading':
        return null;
      case 'failed':
        return <Button label={tCommon('retry')} onPress={reload} />;
      case 'unverified':
        return (
          <Button
            label={tCommon('retry')}
            isLoading={busyAction === 'verify'}
            onPress={() => void runAction('verify', subscription.resumeVerification)}
          />
        );
      case 'offline':
      case 'unavailable':
        return <Button variant="tinted" label={t('paywall.continueFree')} onPress={navigation.goBack} />;
    }
  }

  const canSignInForPro = status === 'unavailable' && !isSignedIn;
  const notice = status !== 'available' && status !== 'loading' && (
    <Banner
      tone={status === 'unavailable' ? 'primary' : 'warning'}
      icon={NOTICE_ICONS[status]}
      title={t(`notices.${status}.title`)}
      message={t(`notices.${status}.message`)}
      action={canSignInForPro ? { label: t('paywall.signInToCheck'), onPress: openSignIn } : undefined}
    />
  );

  // The key scrolls to the top when a notice appears there.
  return (
    <Screen key={notice ? 'notice' : 'offer'} header={<Header title={t('pro')} />} footer={renderFooter()}>
      {notice}
      <PaywallPitch request={route.params?.request} />
      {status === 'loading' && <LoadingState message={t('plans.loading')} />}
      {status === 'available' && selectedPlan && (
        <>
          <PlanPicker plans={plans} selectedId={selectedPlan.id} onSelect={setSelectedId} />
          <Text variant="footnote" color="secondary" align="center">
            {t('paywall.renewalTerms')}
          </Text>
        </>
      )}
      <View className="-mt-2 flex-row flex-wrap justify-center gap-x-3">
        {(status === 'available' || status === 'failed') && (
          <Button
            variant="plain"
            label={t('paywall.restore')}
            isLoading={busyAction === 'restore'}
            isDisabled={busyAction === 'purchase'}
            onPress={() => void runAction('restore', subscription.restore)}
          />
        )}
        <Button variant="plain" label={t('paywall.terms')} onPress={pages.openTerms} />
        <Button variant="plain" label={t('paywall.privacy')} onPress={pages.openPrivacyPolicy} />
      </View>
    </Screen>
  );
}
