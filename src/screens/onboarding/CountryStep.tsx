import { useState } from 'react';

import { CountryChoice } from '@/components/business/BusinessChoices';
import { AmountField } from '@/components/forms/AmountField';
import { useFieldErrorText } from '@/components/forms/useFieldErrorText';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup, SectionLabel } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { ChoiceRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COUNTRY_PRESETS, hasVat } from '@/domain/countries';
import { toStoredDecimal } from '@/domain/decimal';
import type { Country } from '@/domain/records';
import { FIELD_RULES, parseField } from '@/domain/validation';
import { useText } from '@/i18n/LocaleProvider';

import { getCountryAnswers, type StepProps } from './answers';
import { StepScreen } from './StepScreen';

interface CountryStepProps extends Omit<StepProps, 'onNext'> {
  isSaving: boolean;
  onFinish: (country: Country, vatRate: string) => void;
}

export function CountryStep({ answers, onChange, onBack, isSaving, onFinish }: CountryStepProps) {
  const t = useText('shell');
  const tCommon = useText('common');
  const describeError = useFieldErrorText();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { country, isVatRegistered, vatRateText } = answers;
  const vatRate = parseField(isVatRegistered ? vatRateText : '0', FIELD_RULES.vatRate);

  function submitStep() {
    setIsSubmitted(true);
    if (country && isVatRegistered !== null && vatRate.ok)
      onFinish(country, toStoredDecimal(vatRate.value ?? '0'));
  }

  return (
    <StepScreen
      step={2}
      title={t('onboarding.countryTitle')}
      onBack={onBack}
      footer={<Button label={t('onboarding.finish')} isLoading={isSaving} onPress={submitStep} />}
    >
      <Card className="gap-2">
        <CountryChoice value={country} onChange={(value) => onChange(getCountryAnswers(value))} />
        {country && (
          <Text variant="caption" color="secondary">
            {t('onboarding.currencyNote', {
              currency: tCommon(`currencyNames.${COUNTRY_PRESETS[country].currency}`),
            })}
          </Text>
        )}
        {isSubmitted && !country && <FieldError message={t('onboarding.countryRequired')} />}
      </Card>
      {country && hasVat(country) && (
        <>
          <SectionLabel title={t('onboarding.vatQuestion')} />
          <RowGroup>
            <ChoiceRow
              title={t('onboarding.registered')}
              isSelected={isVatRegistered === true}
              onPress={() => onChange({ isVatRegistered: true })}
            />
            <ChoiceRow
              title={t('onboarding.notRegistered')}
              subtitle={t('onboarding.notRegisteredHint')}
              isSelected={isVatRegistered === false}
              onPress={() => onChange({ isVatRegistered: false })}
            />
          </RowGroup>
          {isSubmitted && isVatRegistered === null && <FieldError message={t('onboarding.vatRequired')} />}
        </>
      )}
      {isVatRegistered && (
        <Card>
          <AmountField
            label={t('business.vatRate')}
            suffix="%"
            value={vatRateText}
            onChangeText={(text) => onChange({ vatRateText: text })}
            hint={t('business.vatIncludedOn')}
            error={isSubmitted && !vatRate.ok ? describeError(vatRate.error) : undefined}
          />
        </Card>
      )}
    </StepScreen>
  );
}
