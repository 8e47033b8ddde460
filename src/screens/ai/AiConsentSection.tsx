import { useState } from 'react';

import { RowGroup, SectionLabel } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Row';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsSignedIn } from '@/stores/ai/useAi';
import { useRecords } from '@/stores/useRecords';

import { ConsentSheet, useSaveConsent } from './ConsentSheet';

export function AiConsentSection() {
  const t = useText('assistant');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { aiConsent } = useRecords();
  const isSignedIn = useIsSignedIn();
  const saveConsent = useSaveConsent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeConsent(isGranted: boolean) {
    if (!isGranted) void saveConsent(null);
    else if (isSignedIn) setIsSheetOpen(true);
    else navigation.navigate('SignIn');
  }

  return (
    <>
      <SectionLabel title={t('settings.title')} />
      <RowGroup>
        <SwitchRow
          icon="creation-outline"
          title={t('settings.label')}
          subtitle={
            aiConsent?.granted && aiConsent.grantedAt
              ? t('settings.granted', { date: format.date(aiConsent.grantedAt) })
              : t(isSignedIn ? 'settings.notGranted' : 'settings.signedOut')
          }
          value={aiConsent?.granted ?? false}
          onChange={changeConsent}
        />
      </RowGroup>
      {isSheetOpen && <ConsentSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
