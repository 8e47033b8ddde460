import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { useText } from '@/i18n/LocaleProvider';

import { AccountBenefits } from './AccountBenefits';
import { parseEmail } from './signInInput';
import { StepIntro } from './StepIntro';

// An address reads from the left in both languages.
const EMAIL_STYLE = { textAlign: 'left', writingDirection: 'ltr' } as const;

interface EmailStepProps {
  initialEmail: string;
  isBusy: boolean;
  errorText: string | undefined;
  onEdit: () => void;
  onSubmit: (email: string) => void;
}

export function EmailStep({ initialEmail, isBusy, errorText, onEdit, onSubmit }: EmailStepProps) {
  const t = useText('account');
  const [text, setText] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);

  function submitEmail() {
    const email = parseEmail(text);
    setIsInvalid(email === null);
    if (email !== null && !isBusy) onSubmit(email);
  }

  return (
    <>
      <StepIntro icon="cloud-lock-outline" title={t('email.title')} message={t('email.message')} />
      <Card>
        <TextField
          label={t('email.label')}
          value={text}
          error={isInvalid ? t('errors.email') : errorText}
          onChangeText={(newText) => {
            setText(newText);
            setIsInvalid(false);
            onEdit();
          }}
          onSubmitEditing={submitEmail}
          style={EMAIL_STYLE}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
        <Button label={t('email.submit')} onPress={submitEmail} isLoading={isBusy} />
      </Card>
      <AccountBenefits />
    </>
  );
}
