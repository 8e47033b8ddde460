import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useSave } from '@/components/business/useSave';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { COUNTRY_PRESETS, findCountry } from '@/domain/countries';
import { BUSINESS_ID, type BusinessType, type Channel, type Country } from '@/domain/records';
import { normalizeName } from '@/domain/validation';
import { useLocale, useText } from '@/i18n/LocaleProvider';
import { useServices } from '@/stores/StoresProvider';

import { getCountryAnswers, type Answers } from './answers';
import { BusinessStep } from './BusinessStep';
import { CountryStep } from './CountryStep';
import { WelcomeStep } from './WelcomeStep';

const FIRST_CHANNEL_KINDS: Record<BusinessType, Channel['kind']> = {
  food: 'inStore',
  home: 'directOrder',
  service: 'category',
};

export function OnboardingScreen() {
  const t = useText('common');
  const { language } = useLocale();
  const { deviceLocale, createId } = useServices();
  const save = useSave();
  const [step, setStep] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  const [answers, setAnswers] = useState<Answers>({
    name: '',
    type: null,
    ...getCountryAnswers(findCountry(deviceLocale.regionCode)),
  });
  const stepProps = {
    answers,
    onChange: (changes: Partial<Answers>) => setAnswers((current) => ({ ...current, ...changes })),
    onBack: () => setStep(step - 1),
  };
  useAndroidBack(useIsFocused() && step > 0, stepProps.onBack);

  async function createBusiness(type: BusinessType, country: Country, vatRate: string) {
    setIsSaving(true);
    await save([
      {
        action: 'put',
        type: 'business',
        id: BUSINESS_ID,
        payload: {
          name: normalizeName(answers.name),
          type,
          country,
          currency: COUNTRY_PRESETS[country].currency,
          vatRate,
          vatIncludedInPrice: true,
          language,
        },
      },
      {
        action: 'put',
        type: 'channel',
        id: createId(),
        payload: {
          name: t('terms.firstChannel', { context: type }),
          kind: FIRST_CHANNEL_KINDS[type],
          commissionPct: '0',
          commissionBase: 'price',
          fixedFee: '0',
          packagingCost: '0',
          usageFactor: '1',
        },
      },
    ]);
    setIsSaving(false);
  }

  const { type } = answers;
  if (step === 0) return <WelcomeStep onStart={() => setStep(1)} />;
  if (step === 1 || !type) return <BusinessStep {...stepProps} onNext={() => setStep(2)} />;
  return (
    <CountryStep
      {...stepProps}
      isSaving={isSaving}
      onFinish={(country, vatRate) => void createBusiness(type, country, vatRate)}
    />
  );
}
