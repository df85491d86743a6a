import { LIMITS } from '@tallygrove/core/limits';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineNotice } from '../../components/OfflineNotice';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';

const styles = StyleSheet.create({ message: { minHeight: 180 } });

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { email } = useUser();
  const [isSent, setIsSent] = useState(false);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { message: '' } });
  useDiscardGuard(formState.isDirty && !isSent);

  const submitForm = handleSubmit(async (data) => {
    await api.request({ method: 'POST', url: '/support', data });
    setIsSent(true);
  });
  const submit = useAsyncAction(() => submitForm(), 'inline');

  if (isSent) {
    return (
      <Screen>
        <EmptyState
          icon={MailCheck}
          title={t('account.support.sentTitle')}
          message={t('account.support.sentMessage', { email })}
          action={{ label: t('shared.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen footer={<SubmitFooter label={t('account.support.send')} action={submit} />}>
      <OfflineNotice />
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('account.support.title')}
        </AppText>
        <AppText color="secondaryText">{t('account.support.intro', { email })}</AppText>
      </Column>
      <FormTextField
        control={control}
        name="message"
        rules={{
          validate: (message) => message.trim() !== '' || t('account.support.messageRequired'),
        }}
        label={t('account.support.message')}
        placeholder={t('account.support.placeholder')}
        maxLength={LIMITS.supportMessageLength}
        multiline
        style={styles.message}
      />
    </Screen>
  );
}
