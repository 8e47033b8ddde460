import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { hasApiErrorCode } from '@/api/apiError';
import { EditorHeader } from '@/components/forms/EditorHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playOutcomeHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { useLocale, useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useStores } from '@/stores/StoresProvider';
import type { BindingChoice, BindingConflict } from '@/sync/binding';

import { CodeStep } from './CodeStep';
import { BothHaveDataStep, OtherAccountStep } from './DataChoiceStep';
import { EmailStep } from './EmailStep';
import { useSignInErrorText } from './useSignInErrorText';

const RESEND_DELAY_SECONDS = 60;

type Step =
  { name: 'email' } | { name: 'code'; resendTime: number } | { name: 'choice'; conflict: BindingConflict };

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const t = useText('account');
  const tCommon = useText('common');
  const { language } = useLocale();
  const { sessionStore, recordStore, syncStore, services } = useStores();
  const getErrorText = useSignInErrorText();
  const [step, setStep] = useState<Step>({ name: 'email' });
  const [email, setEmail] = useState(() => sessionStore.getState().email ?? '');
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function returnToEmail() {
    setError(null);
    setStep({ name: 'email' });
  }

  const goBack = step.name === 'code' ? returnToEmail : navigation.goBack;
  useAndroidBack(step.name === 'code', returnToEmail);
  useEffect(() => sessionStore.getState().cancelSignIn, [sessionStore]);

  async function runRequest(request: () => Promise<void>) {
    setIsBusy(true);
    setError(null);
    try {
      await request();
    } catch (requestError) {
      playOutcomeHaptic('error');
      setError(requestError);
    }
    setIsBusy(false);
  }

  async function sendCode(address: string) {
    let delaySeconds = RESEND_DELAY_SECONDS;
    try {
      await sessionStore.getState().requestCode(address, language);
    } catch (requestError) {
      // The code that was sent a moment ago is still valid.
      if (!hasApiErrorCode(requestError, 'resend_too_soon')) throw requestError;
      delaySeconds = requestError.retryAfterSeconds ?? delaySeconds;
    }
    setEmail(address);
    setStep({ name: 'code', resendTime: services.clock.now() + delaySeconds * 1000 });
  }

  function finishSignIn() {
    const isNewAccount = recordStore.getState().records === null && !syncStore.getState().isDownloading;
    showToast({ message: t(isNewAccount ? 'signedInToEmpty' : 'signedIn') });
    // Replacing the phone's data has closed this screen already.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function submitCode(code: string) {
    const conflict = await sessionStore.getState().signIn(email, code);
    Keyboard.dismiss();
    if (conflict) setStep({ name: 'choice', conflict });
    else finishSignIn();
  }

  async function submitChoice(conflict: BindingConflict, choice: BindingChoice) {
    await sessionStore.getState().resolveConflict(conflict, choice);
    finishSignIn();
  }

  const errorText = error === null ? undefined : getErrorText(error);
  const formProps = { isBusy, errorText, onEdit: () => setError(null) };

  function renderChoice(conflict: BindingConflict) {
    const onChoose = (choice: BindingChoice) => void runRequest(() => submitChoice(conflict, choice));
    return (
      <>
        {conflict.kind === 'bothHaveData' ? (
          <BothHaveDataStep conflict={conflict} isBusy={isBusy} onChoose={onChoose} />
        ) : (
          <OtherAccountStep conflict={conflict} isBusy={isBusy} onChoose={onChoose} />
        )}
        {errorText !== undefined && <Banner tone="loss" message={errorText} />}
        <Button variant="neutral" label={tCommon('cancel')} onPress={goBack} isDisabled={isBusy} />
      </>
    );
  }

  return (
    <Screen header={<EditorHeader title={t('signIn')} onBack={goBack} />}>
      {step.name === 'email' && (
        <EmailStep
          {...formProps}
          initialEmail={email}
          onSubmit={(address) => void runRequest(() => sendCode(address))}
        />
      )}
      {step.name === 'code' && (
        <CodeStep
          {...formProps}
          email={email}
          resendTime={step.resendTime}
          isCodeRefused={hasApiErrorCode(error, 'code_incorrect', 'code_expired')}
          onSubmit={(code) => void runRequest(() => submitCode(code))}
          onResend={() => void runRequest(() => sendCode(email))}
          onChangeEmail={returnToEmail}
        />
      )}
      {step.name === 'choice' && renderChoice(step.conflict)}
    </Screen>
  );
}
