import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import { ApiError } from '../../api/errors';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useSessionManager } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { AuthHeading } from './AuthHeading';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { requestSignInCode } from './requestSignInCode';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { publicApi, signIn } = useSessionManager();
  const inputRef = useRef<OtpInputRef>(null);
  const [typedCode, setTypedCode] = useState('');

  const verify = useAsyncAction(async (code: string) => {
    try {
      await signIn({ email, code });
    } catch (error) {
      // After a network failure the same code can be sent again.
      if (error instanceof ApiError) inputRef.current?.setValue('');
      throw error;
    }
  }, 'inline');

  const resend = useAsyncAction(async () => {
    await requestSignInCode(publicApi, email);
    inputRef.current?.setValue('');
    showToast(t('auth.codeResent'));
  });

  return (
    <Screen
      footer={
        <Button
          isLarge
          label={t('shared.continue')}
          onPress={() => verify.run(typedCode)}
          isBusy={verify.isRunning}
          disabled={typedCode.length < CODE_LENGTH}
        />
      }
    >
      <AuthHeading title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })} />
      <CodeInput ref={inputRef} onChange={setTypedCode} onFilled={verify.run} />
      <ErrorNotice message={verify.errorMessage} />
      <Button
        variant="ghost"
        label={t('auth.resendCode')}
        onPress={resend.run}
        isBusy={resend.isRunning}
      />
    </Screen>
  );
}
