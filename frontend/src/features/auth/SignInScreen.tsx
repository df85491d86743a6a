import { isEmailAddress } from '@tallygrove/core/isEmailAddress';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useSessionManager } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { AuthHeading } from './AuthHeading';
import { BrandCard } from './BrandCard';
import { LegalLinks } from './LegalLinks';
import { PasswordField } from './PasswordField';
import { requestSignInCode } from './requestSignInCode';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { publicApi, signIn } = useSessionManager();
  const [usesPassword, setUsesPassword] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    await requestSignInCode(publicApi, email);
    navigation.navigate('VerifyCode', { email: email.trim() });
  });
  const submitPassword = handleSubmit((credentials) => signIn(credentials));
  // Each method has its own action, so that its error does not show for the other.
  const sendCode = useAsyncAction(() => submitEmail(), 'inline');
  const signInWithPassword = useAsyncAction(() => submitPassword(), 'inline');
  const submit = usesPassword ? signInWithPassword : sendCode;

  return (
    <Screen
      frame="full"
      footer={
        <>
          <Button
            isLarge
            label={t(usesPassword ? 'auth.signIn' : 'auth.sendCode')}
            onPress={submit.run}
            isBusy={submit.isRunning}
          />
          <Button
            variant="ghost"
            label={t(usesPassword ? 'auth.useCode' : 'auth.usePassword')}
            onPress={() => setUsesPassword(!usesPassword)}
          />
        </>
      }
    >
      <BrandCard />
      <AuthHeading title={t('auth.title')} message={t('auth.purpose')} />
      <Column gap="md">
        <ErrorNotice message={submit.errorMessage} />
        <FormTextField
          control={control}
          name="email"
          rules={{ validate: (email) => isEmailAddress(email) || t('auth.emailInvalid') }}
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          hint={usesPassword ? undefined : t('auth.emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType={usesPassword ? 'next' : 'send'}
          submitBehavior="submit"
          onSubmitEditing={usesPassword ? () => setFocus('password') : submit.run}
        />
        {usesPassword && (
          <PasswordField
            control={control}
            name="password"
            rules={{ required: t('auth.passwordRequired') }}
            label={t('auth.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submit.run}
          />
        )}
      </Column>
      <Column style={{ marginTop: 'auto' }}>
        <LegalLinks />
      </Column>
    </Screen>
  );
}
