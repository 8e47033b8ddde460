import { useState, useSyncExternalStore } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useText } from '@/i18n/LocaleProvider';
import { useServices } from '@/stores/StoresProvider';

import { CodeInput } from './CodeInput';
import { CODE_LENGTH } from './signInInput';
import { StepIntro } from './StepIntro';

function subscribeToSeconds(onTick: () => void): () => void {
  const interval = setInterval(onTick, 1000);
  return () => clearInterval(interval);
}

/** Counts down by the clock, because timers stop while the owner is in the mail app. */
function ResendControl({ resendTime, onResend }: { resendTime: number; onResend: () => void }) {
  const t = useText('account');
  const { clock } = useServices();
  const count = useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((resendTime - clock.now()) / 1000)),
  );
  if (count === 0) return <Button variant="plain" label={t('code.resend')} onPress={onResend} />;
  return (
    <Text color="secondary" align="center" className="py-2.5">
      {t('code.resendIn', { count })}
    </Text>
  );
}

interface CodeStepProps {
  email: string;
  resendTime: number;
  isBusy: boolean;
  errorText: string | undefined;
  /** The server refused the digits, so the next key starts a new code. */
  isCodeRefused: boolean;
  onEdit: () => void;
  onSubmit: (code: string) => void;
  onResend: () => void;
  onChangeEmail: () => void;
}

export function CodeStep(props: CodeStepProps) {
  const { email, isBusy, errorText, isCodeRefused, onEdit, onSubmit } = props;
  const t = useText('account');
  const [typedCode, setTypedCode] = useState('');
  const code = isCodeRefused ? '' : typedCode;

  function changeCode(newCode: string) {
    if (isBusy || newCode === code) return;
    setTypedCode(newCode);
    onEdit();
    if (newCode.length === CODE_LENGTH) onSubmit(newCode);
  }

  return (
    <>
      <StepIntro icon="email-open-outline" title={t('code.title')} message={t('code.message', { email })} />
      <Card>
        <Field label={t('code.label')} hint={t('code.hint')} error={errorText}>
          <CodeInput label={t('code.label')} code={code} hasError={isCodeRefused} onChange={changeCode} />
        </Field>
        <Button
          label={t('signIn')}
          onPress={() => onSubmit(code)}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isBusy}
        />
        <ResendControl
          resendTime={props.resendTime}
          onResend={() => {
            setTypedCode('');
            props.onResend();
          }}
        />
      </Card>
      <Button variant="plain" label={t('code.changeEmail')} onPress={props.onChangeEmail} />
    </>
  );
}
