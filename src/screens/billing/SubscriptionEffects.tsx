import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui/Toast';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useStores } from '@/stores/StoresProvider';
import { useActiveTrial } from '@/stores/useSubscription';

import { useOutcomeDialog } from './useOutcomeDialog';

/** Keeps the scheduled reminder in step with the entitlement, the language and the permission. */
function useTrialReminder(): void {
  const t = useText('billing');
  const format = useFormat();
  const { subscription, services } = useStores();
  const isLoaded = useStore(subscription.entitlementStore, (state) => state.isLoaded);
  const trial = useActiveTrial();

  useEffect(() => {
    if (!isLoaded) return undefined;
    if (!trial?.reminderAt) {
      void subscription.trialReminder.cancel();
      return undefined;
    }
    const reminder = {
      firesAt: trial.reminderAt,
      title: t('trial.reminderTitle'),
      body: t('trial.message', { date: format.date(trial.endsAt), time: format.time(trial.endsAt) }),
      channelName: t('trial.channelName'),
    };
    const scheduleReminder = () => void subscription.trialReminder.schedule(reminder);
    scheduleReminder();
    // The permission can change in the system settings while the app is in the background.
    return services.connectivity.subscribeToForeground(scheduleReminder);
  }, [subscription, services, isLoaded, trial, t, format]);
}

/** Reports the outcome of an interrupted verification, on whichever screen is open when it finishes. */
function useResumedOutcome(): void {
  const t = useText('billing');
  const { verificationStore } = useStores().subscription;
  const showOutcome = useOutcomeDialog();

  useEffect(
    () =>
      verificationStore.subscribe(({ resumedOutcome }, previous) => {
        if (resumedOutcome === null || resumedOutcome === previous.resumedOutcome) return;
        if (resumedOutcome === 'subscribed') showToast({ message: t('paywall.active') });
        else showOutcome(resumedOutcome);
      }),
    [verificationStore, showOutcome, t],
  );
}

export function SubscriptionEffects() {
  useTrialReminder();
  useResumedOutcome();
  return null;
}
