import { useEffect, useState } from 'react';

import { fetchAiProvider } from '@/api/aiCalls';
import { useSave } from '@/components/business/useSave';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { createConsentChange, WITHDRAW_CONSENT } from '@/domain/assistant/consent';
import { useText } from '@/i18n/LocaleProvider';
import { getAiFailure, type AiFailure } from '@/stores/ai/aiFailure';
import { useStores } from '@/stores/StoresProvider';

const CONSENT_POINTS = [
  { name: 'photos', icon: 'camera-outline' },
  { name: 'questions', icon: 'chat-processing-outline' },
  { name: 'control', icon: 'shield-check-outline' },
] as const;

type ProviderState = { name: string } | { failure: AiFailure } | null;

/** Returns a function that stores consent for the named provider, or withdraws it when the name is null. */
export function useSaveConsent(): (providerName: string | null) => Promise<boolean> {
  const { clock } = useStores().services;
  const save = useSave();
  return (providerName) =>
    save([providerName === null ? WITHDRAW_CONSENT : createConsentChange(providerName, clock.now())]);
}

/** The state is null while the name loads. */
function useProvider(): [ProviderState, () => void] {
  const { api } = useStores();
  const [provider, setProvider] = useState<ProviderState>(null);
  const isLoading = provider === null;
  useEffect(() => {
    if (!isLoading) return;
    fetchAiProvider(api).then(
      ({ name }) => setProvider(name === null ? { failure: 'notConfigured' } : { name }),
      (error: unknown) => setProvider({ failure: getAiFailure(error) }),
    );
  }, [api, isLoading]);
  return [provider, () => setProvider(null)];
}

/** Consent can be given only once the provider's name is on screen. */
export function ConsentSheet({ onClose }: { onClose: () => void }) {
  const t = useText('assistant');
  const tCommon = useText('common');
  const saveConsent = useSaveConsent();
  const [provider, reloadProvider] = useProvider();

  async function grantConsent(providerName: string) {
    if (await saveConsent(providerName)) onClose();
  }

  if (provider === null || 'failure' in provider) {
    return (
      <Sheet title={t('consent.title')} onClose={onClose}>
        {provider === null ? (
          <LoadingState />
        ) : (
          <Banner
            tone="warning"
            title={t(`failures.${provider.failure}.title`)}
            message={t(`failures.${provider.failure}.message`)}
            action={{ label: tCommon('retry'), onPress: reloadProvider }}
          />
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('consent.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('consent.allow')} onPress={() => void grantConsent(provider.name)} />
          <Button label={t('consent.decline')} variant="neutral" onPress={onClose} />
        </>
      }
    >
      <Text>{t('consent.intro', { provider: provider.name })}</Text>
      {CONSENT_POINTS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`consent.${name}.title`)}
          subtitle={t(`consent.${name}.message`)}
          className="items-start p-0"
        />
      ))}
    </Sheet>
  );
}
