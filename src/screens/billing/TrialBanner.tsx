import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useStores } from '@/stores/StoresProvider';
import { useActiveTrial } from '@/stores/useSubscription';

import { useExternalPages } from './useExternalPages';

/** Stands in for the trial's notification when that cannot fire: too little time remains, or it is not permitted. */
export function TrialBanner() {
  const t = useText('billing');
  const format = useFormat();
  const pages = useExternalPages();
  const { subscription, services } = useStores();
  const trial = useActiveTrial();
  const isReminderBlocked = useStore(subscription.trialReminder.store, (state) => state.isBlocked);
  if (trial === null) return null;

  const date = format.date(trial.endsAt);
  if (trial.reminderAt === null) {
    return (
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={t('trial.endingTitle')}
        message={t('trial.message', { date, time: format.time(trial.endsAt) })}
        action={{ label: t('settings.manage'), onPress: pages.openStoreSubscriptions }}
      />
    );
  }
  if (!isReminderBlocked) return null;
  return (
    <Banner
      icon="bell-off-outline"
      title={t('trial.title', { date })}
      message={t('trial.noPermission')}
      action={{ label: t('trial.allow'), onPress: () => void services.notifications.openSettings() }}
    />
  );
}
