import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../components/CurrencyField';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import { getDeviceCurrency } from '../../i18n/deviceLocale';
import { getCurrentLanguage } from '../../i18n/i18n';
import { useSession, useSessionManager } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { saveProfile } from '../account/saveProfile';
import { UserNameField } from '../account/UserNameField';
import { AuthHeading } from './AuthHeading';
import { BrandCard } from './BrandCard';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const signOut = useAsyncAction(useSessionManager().signOut);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '', defaultCurrency: getDeviceCurrency() },
  });

  const submitForm = handleSubmit((profile) =>
    saveProfile(session, { ...profile, language: getCurrentLanguage() }),
  );
  const submit = useAsyncAction(() => submitForm(), 'inline');

  return (
    <Screen frame="full" footer={<SubmitFooter label={t('shared.continue')} action={submit} />}>
      <BrandCard />
      <AuthHeading title={t('auth.setupTitle')} message={t('auth.setupMessage')} />
      <UserNameField control={control} name="name" autoFocus returnKeyType="done" />
      <Controller
        control={control}
        name="defaultCurrency"
        render={({ field }) => (
          <CurrencyField
            label={t('auth.defaultCurrency')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button variant="ghost" label={t('auth.useAnotherEmail')} onPress={signOut.run} />
    </Screen>
  );
}
