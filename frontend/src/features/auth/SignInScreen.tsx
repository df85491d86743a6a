import { parseInviteCode } from '@tallygrove/core/groups/inviteCode';
import { isEmailAddress } from '@tallygrove/core/isEmailAddress';
import { getLinkingURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/SubmitFooter';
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

/** Tells a user who followed an invite link that the invitation opens after sign-in. */
function SignInHeading(): ReactNode {
  const { t } = useTranslation();
  return parseInviteCode(getLinkingURL() ?? '') ? (
    <AuthHeading title={t('invitations.join.invited')} message={t('auth.invitedMessage')} />
  ) : (
    <AuthHeading title={t('auth.title')} message={t('auth.purpose')} />
  );
}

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
        <SubmitFooter label={t(usesPassword ? 'auth.signIn' : 'auth.sendCode')} action={submit} />
      }
    >
      <BrandCard />
      <SignInHeading />
      <Column gap="md">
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
        <Button
          variant="ghost"
          label={t(usesPassword ? 'auth.useCode' : 'auth.usePassword')}
          onPress={() => setUsesPassword(!usesPassword)}
        />
      </Column>
      <Column style={{ marginTop: 'auto' }}>
        <LegalLinks />
      </Column>
    </Screen>
  );
}
