import { useState } from 'react';

import { BusinessTypeChoice } from '@/components/business/BusinessChoices';
import { useFieldErrorText } from '@/components/forms/useFieldErrorText';
import { Button } from '@/components/ui/Button';
import { Card, SectionLabel } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { validateName } from '@/domain/validation';
import { useText } from '@/i18n/LocaleProvider';

import type { StepProps } from './answers';
import { StepScreen } from './StepScreen';

export function BusinessStep({ answers, onChange, onBack, onNext }: StepProps) {
  const t = useText('shell');
  const tCommon = useText('common');
  const describeError = useFieldErrorText();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = validateName(answers.name);

  function submitStep() {
    setIsSubmitted(true);
    if (!nameError && answers.type) onNext();
  }

  return (
    <StepScreen
      step={1}
      title={t('onboarding.businessTitle')}
      onBack={onBack}
      footer={<Button label={tCommon('continue')} onPress={submitStep} />}
    >
      <Card>
        <TextField
          label={t('business.name')}
          value={answers.name}
          onChangeText={(name) => onChange({ name })}
          error={isSubmitted && nameError ? describeError(nameError) : undefined}
          autoCapitalize="words"
        />
      </Card>
      <SectionLabel title={t('business.type')} />
      <BusinessTypeChoice value={answers.type} onChange={(type) => onChange({ type })} />
      {isSubmitted && !answers.type && <FieldError message={t('onboarding.typeRequired')} />}
    </StepScreen>
  );
}
