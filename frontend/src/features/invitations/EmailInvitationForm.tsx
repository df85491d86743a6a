import type { Person } from '@tallygrove/core/api/groupSchemas';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { InviteeEmailField } from './InviteeEmailField';
import { normalizeEmail } from './normalizeEmail';

export function EmailInvitationForm({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { control, handleSubmit } = useForm({ defaultValues: { email: person.email ?? '' } });

  const submitForm = handleSubmit(async (values) => {
    const email = normalizeEmail(values.email);
    await requestAndSync(session, {
      method: 'POST',
      url: `/groups/${person.groupId}/people/${person.id}/invitation`,
      data: { email },
    });
    showToast(t('invitations.invite.sent', { email }));
  });
  const submit = useAsyncAction(() => submitForm(), 'inline');

  return (
    <Column gap="sm">
      <InviteeEmailField
        control={control}
        name="email"
        label={t('invitations.invite.email')}
        error={submit.errorMessage}
        onSubmitEditing={submit.run}
      />
      <Button
        variant="bordered"
        icon={Mail}
        label={t('invitations.invite.send')}
        onPress={submit.run}
        isBusy={submit.isRunning}
      />
    </Column>
  );
}
