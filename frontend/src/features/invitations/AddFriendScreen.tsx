import { buildNewPlaceholder } from '@tallygrove/core/groups/buildNewPerson';
import { deriveNameFromEmail } from '@tallygrove/core/groups/parseMemberInput';
import { LIMITS } from '@tallygrove/core/limits';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useServices, useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { IconCircle } from '../../ui/IconCircle';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { InviteeEmailField, normalizeEmail } from './InviteeEmailField';

const METHODS = ['email', 'code', 'nameOnly'] as const;
const METHOD_ICONS = { email: Mail, code: QrCode, nameOnly: UserRound };

export function AddFriendScreen({ navigation }: ScreenProps<'AddFriend'>): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { generateId } = useServices();
  const { defaultCurrency } = useUser();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('email');
  const { control, handleSubmit, setFocus, clearErrors, formState } = useForm({
    defaultValues: { name: '', email: '' },
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);
  const usesEmail = method === 'email';

  const submitForm = handleSubmit(async (values) => {
    const email = normalizeEmail(values.email);
    const name = values.name.trim() || deriveNameFromEmail(email);
    const groupId = generateId();
    const creatorId = generateId();
    const friend = buildNewPlaceholder(generateId(), { name, email: usesEmail ? email : null });
    await engine.enqueueMutation({
      type: 'createGroup',
      group: {
        id: groupId,
        creatorId,
        name,
        type: 'other',
        defaultCurrency,
        isPrivatePair: true,
        people: [friend],
      },
    });
    allowRemoval();
    if (method === 'code') navigation.replace('Invite', { groupId });
    else navigation.replace('FriendDetail', { friendId: friend.contactId });
  });
  const submit = useAsyncAction(() => submitForm(), 'inline');

  return (
    <Screen
      footer={
        <>
          <ErrorNotice message={submit.errorMessage} />
          <Button
            isLarge
            label={t(`invitations.addFriend.${method}.submit`)}
            onPress={submit.run}
            isBusy={submit.isRunning}
          />
        </>
      }
    >
      <Segments
        label={t('invitations.addFriend.method')}
        options={METHODS.map((value) => ({
          value,
          label: t(`invitations.addFriend.${value}.label`),
        }))}
        value={method}
        onChange={(newMethod) => {
          setMethod(newMethod);
          clearErrors();
        }}
      />
      <OfflineNotice message={method === 'code' ? undefined : t('shared.sync.offline')} />
      <Row gap="md">
        <IconCircle icon={METHOD_ICONS[method]} size={48} />
        <AppText color="secondaryText">{t(`invitations.addFriend.${method}.hint`)}</AppText>
      </Row>
      <FormTextField
        control={control}
        name="name"
        rules={{
          validate: (name) =>
            usesEmail || name.trim() !== '' || t('invitations.addFriend.nameRequired'),
        }}
        label={t('invitations.addFriend.name')}
        placeholder={usesEmail ? t('invitations.addFriend.nameOptional') : undefined}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType={usesEmail ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={usesEmail ? () => setFocus('email') : submit.run}
      />
      {usesEmail && (
        <InviteeEmailField
          control={control}
          name="email"
          label={t('invitations.addFriend.emailLabel')}
          onSubmitEditing={submit.run}
        />
      )}
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t('invitations.addFriend.enterCode')}
          subtitle={t('invitations.addFriend.enterCodeHint')}
          onPress={() => navigation.replace('Join')}
        />
      </RowGroup>
    </Screen>
  );
}
