import { getFriendId } from '@tallygrove/core/groups/groupRoles';
import { deriveNameFromEmail, type MemberInput } from '@tallygrove/core/groups/parseMemberInput';
import { LIMITS } from '@tallygrove/core/limits';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../components/OfflineNotice';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useAppState } from '../../store/hooks';
import { selectActiveGroups } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { requestConfirmation } from '../../ui/confirmation';
import { FormTextField } from '../../ui/FormTextField';
import { IconCircle } from '../../ui/IconCircle';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { type ExistingFriend, findExistingFriend } from './findExistingFriend';
import { InviteeEmailField } from './InviteeEmailField';
import { normalizeEmail } from './normalizeEmail';
import { useCreateFriendship } from './useCreateFriendship';

const METHODS = ['email', 'code', 'nameOnly'] as const;
type Method = (typeof METHODS)[number];

const METHOD_ICONS = { email: Mail, code: QrCode, nameOnly: UserRound };

interface FriendValues {
  name: string;
  email: string;
}

function toMemberInput(values: FriendValues, method: Method): MemberInput {
  const name = values.name.trim();
  if (method !== 'email') return { name, email: null };
  const email = normalizeEmail(values.email);
  return { name: name || deriveNameFromEmail(email), email };
}

export function AddFriendScreen({ navigation }: ScreenProps<'AddFriend'>): ReactNode {
  const { t } = useTranslation();
  const views = useAppState(selectActiveGroups);
  const createFriendship = useCreateFriendship();
  const [method, setMethod] = useState<Method>('email');
  const { control, handleSubmit, clearErrors, formState } = useForm<FriendValues>({
    defaultValues: { name: '', email: '' },
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);
  const usesEmail = method === 'email';

  async function offerExistingFriend({ person, matchedField }: ExistingFriend): Promise<void> {
    const { name } = person;
    const opensFriend = await requestConfirmation({
      title: t('invitations.addFriend.existing.title', { name }),
      message: t(`invitations.addFriend.existing.${matchedField}Message`),
      confirmLabel: t('invitations.addFriend.existing.open', { name }),
      cancelLabel: t('shared.discard.keep'),
    });
    if (!opensFriend) return;
    allowRemoval();
    navigation.replace('FriendDetail', { friendId: getFriendId(person) });
  }

  const submitForm = handleSubmit(async (values) => {
    const friend = toMemberInput(values, method);
    const existingFriend = findExistingFriend(views, friend);
    if (existingFriend) return offerExistingFriend(existingFriend);

    const { groupId, friendId } = await createFriendship(friend);
    allowRemoval();
    if (method === 'code') navigation.replace('Invite', { groupId });
    else navigation.replace('FriendDetail', { friendId });
  });
  const submit = useAsyncAction(() => submitForm(), 'inline');

  return (
    <Screen
      footer={<SubmitFooter label={t(`invitations.addFriend.${method}.submit`)} action={submit} />}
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
      {usesEmail && (
        <InviteeEmailField
          control={control}
          name="email"
          label={t('invitations.addFriend.emailLabel')}
          onSubmitEditing={submit.run}
        />
      )}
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
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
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
