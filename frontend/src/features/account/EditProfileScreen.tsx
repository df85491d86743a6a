import { LIMITS } from '@tallygrove/core/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../components/OfflineNotice';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { AvatarEditor } from '../photos/AvatarEditor';
import { saveProfile } from './saveProfile';
import { UserNameField } from './UserNameField';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const user = useUser();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { name: user.name, paymentDetails: user.paymentDetails },
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (profile) => {
    await saveProfile(session, profile);
    showToast(t('account.profile.saved'));
    allowRemoval();
    navigation.goBack();
  });
  const submit = useAsyncAction(() => submitForm(), 'inline');

  return (
    <Screen footer={<SubmitFooter label={t('shared.save')} action={submit} />}>
      <OfflineNotice />
      <Column align="center">
        <AvatarEditor />
      </Column>
      <UserNameField
        control={control}
        name="name"
        hint={t('account.profile.nameHint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('paymentDetails')}
      />
      <FormTextField
        control={control}
        name="paymentDetails"
        label={t('account.profile.paymentDetails')}
        placeholder={t('account.profile.paymentDetailsPlaceholder')}
        hint={t('account.profile.paymentDetailsHint')}
        maxLength={LIMITS.paymentDetailsLength}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
