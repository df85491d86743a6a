import type { SetPasswordRequest } from '@tallygrove/core/api/authSchemas';
import { LIMITS } from '@tallygrove/core/limits';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import { OfflineNotice } from '../../components/OfflineNotice';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { CODE_LENGTH, CodeInput } from '../auth/CodeInput';
import { PasswordField } from '../auth/PasswordField';
import { requestSignInCode } from '../auth/requestSignInCode';

/** Sets, changes or recovers the password. The user confirms with the current one or an email code. */
export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { email, hasPassword } = useUser();
  const codeInputRef = useRef<OtpInputRef>(null);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [code, setCode] = useState('');
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);
  const minLength = LIMITS.passwordMinLength;

  const sendCode = useAsyncAction(async () => {
    await requestSignInCode(session.api, email);
    codeInputRef.current?.setValue('');
    if (isCodeSent) showToast(t('auth.codeResent'));
    setIsCodeSent(true);
  });

  const submitForm = handleSubmit(async ({ currentPassword, newPassword }) => {
    if (isCodeSent && code.length < CODE_LENGTH) return codeInputRef.current?.focus();
    const data: SetPasswordRequest = isCodeSent
      ? { newPassword, code }
      : { newPassword, currentPassword };
    await requestAndSync(session, { method: 'PUT', url: '/me/password', data });
    showToast(t('account.password.saved'));
    allowRemoval();
    navigation.goBack();
  });
  const submit = useAsyncAction(() => submitForm(), 'inline');

  if (!hasPassword && !isCodeSent) {
    return (
      <Screen>
        <OfflineNotice />
        <EmptyState
          icon={LockKeyhole}
          title={t('account.security.setPassword')}
          message={t('account.password.setMessage')}
          action={{ label: t('auth.sendCode'), onPress: sendCode.run, isBusy: sendCode.isRunning }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <SubmitFooter
          label={t('account.password.save')}
          action={submit}
          disabled={isCodeSent && code.length < CODE_LENGTH}
        />
      }
    >
      <OfflineNotice />
      <AppText color="secondaryText">
        {isCodeSent ? t('auth.codeMessage', { email }) : t('account.password.changeMessage')}
      </AppText>
      {isCodeSent ? (
        <CodeInput ref={codeInputRef} onChange={setCode} onFilled={() => setFocus('newPassword')} />
      ) : (
        <PasswordField
          control={control}
          name="currentPassword"
          rules={{ required: t('auth.passwordRequired') }}
          label={t('account.password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={control}
        name="newPassword"
        rules={{
          validate: ({ length }) =>
            length >= minLength || t('account.password.tooShort', { minLength }),
        }}
        label={t('account.password.new')}
        hint={t('account.password.hint', { minLength })}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
      <Button
        variant="ghost"
        label={t(isCodeSent ? 'auth.resendCode' : 'auth.useCode')}
        onPress={sendCode.run}
        isBusy={sendCode.isRunning}
      />
    </Screen>
  );
}
