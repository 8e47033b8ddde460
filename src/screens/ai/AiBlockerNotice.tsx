import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { LockedFeature } from '@/components/business/LockedFeature';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { DAILY_QUOTA } from '@/domain/assistant/quota';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AiBlocker } from '@/stores/ai/useAi';

import { ConsentSheet } from './ConsentSheet';

const APPEARANCES = {
  offline: { icon: 'wifi-off', tone: 'warning' },
  signedOut: { icon: 'account-lock-outline', tone: 'primary' },
  quota: { icon: 'weather-night', tone: 'warning' },
  noConsent: { icon: 'shield-check-outline', tone: 'primary' },
} as const;

interface AiBlockerNoticeProps {
  feature: 'scan' | 'assistant';
  blocker: AiBlocker;
  /** A banner beside other content, in place of a whole screen. */
  isCompact?: boolean;
}

/** Says why the feature cannot be used now, with the way forward. */
export function AiBlockerNotice({ feature, blocker, isCompact = false }: AiBlockerNoticeProps) {
  const t = useText('assistant');
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [isConsentRequested, setIsConsentRequested] = useState(!isCompact);

  if (blocker === 'freeTier')
    return <LockedFeature request={{ kind: 'feature', feature }} isCompact={isCompact} />;

  const actions = {
    signedOut: { label: t('blockers.signedOut.action'), onPress: () => navigation.navigate('SignIn') },
    noConsent: { label: t('blockers.noConsent.action'), onPress: () => setIsConsentRequested(true) },
    offline: undefined,
    quota: undefined,
  };
  const Notice = isCompact ? Banner : EmptyState;
  return (
    <>
      <Notice
        {...APPEARANCES[blocker]}
        title={t(`blockers.${blocker}.title`)}
        message={t(`blockers.${blocker}.${feature}`, { quota: DAILY_QUOTA })}
        action={actions[blocker]}
      />
      {/* A sheet would also cover the paywall, whose purchase leads to this state. */}
      {blocker === 'noConsent' && isConsentRequested && isFocused && (
        <ConsentSheet onClose={() => setIsConsentRequested(false)} />
      )}
    </>
  );
}
