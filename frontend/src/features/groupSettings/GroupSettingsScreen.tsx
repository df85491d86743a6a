import { useNavigation } from '@react-navigation/native';
import { hasCreatorRights, isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/SubmitFooter';
import { SyncNotice } from '../../components/SyncNotice';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import { useGroup } from '../../store/hooks';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { saveCoverChange } from '../photos/saveCoverChange';
import { FormerMembersSection } from './FormerMembersSection';
import { DefaultCurrencyField, GroupFields } from './GroupFields';
import { LeaveAndDeleteRows } from './LeaveAndDeleteRows';
import { MembersSection } from './MembersSection';
import { ReadOnlySettings } from './ReadOnlySettings';
import { type GroupForm, useGroupForm } from './useGroupForm';
import { useMemberInput } from './useMemberInput';

function SettingsFields({ view, form }: { view: GroupView; form: GroupForm }): ReactNode {
  if (view.group.isPrivatePair) return <DefaultCurrencyField form={form} />;
  if (!hasCreatorRights(view.group, view.me.id)) return <ReadOnlySettings view={view} />;
  return <GroupFields form={form} coverUrl={view.group.coverUrl} />;
}

function GroupSettingsContent({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { id: groupId, isPrivatePair } = view.group;
  const form = useGroupForm(view.group);
  const memberInput = useMemberInput(view.people.filter(isActivePerson));
  const canSave = form.hasChanges && hasCreatorRights(view.group, view.me.id);
  const { allowRemoval } = useDiscardGuard(canSave || memberInput.hasText);

  useLayoutEffect(() => {
    if (isPrivatePair) navigation.setOptions({ title: t('groupSettings.pairTitle') });
  }, [isPrivatePair, navigation, t]);

  const save = useAsyncAction(async () => {
    const settings = await form.validateSettings();
    if (!settings) return;
    if (memberInput.hasText) {
      const person = memberInput.parsePerson();
      if (!person) return;
      await session.engine.enqueueMutation({ type: 'addPerson', groupId, person });
      memberInput.changeText('');
    }
    if (form.hasSettingsChanges)
      await session.engine.enqueueMutation({ type: 'updateGroup', groupId, settings });
    if (form.coverChange) await saveCoverChange(session, groupId, form.coverChange);
    showToast(t('groupSettings.saved'));
    allowRemoval();
    navigation.goBack();
  }, 'inline');

  function returnToTabs(): void {
    allowRemoval();
    navigation.navigate('Tabs', { screen: isPrivatePair ? 'Friends' : 'Groups' }, { pop: true });
  }

  return (
    <Screen footer={canSave && <SubmitFooter label={t('shared.save')} action={save} />}>
      <SyncNotice />
      <SettingsFields view={view} form={form} />
      <MembersSection view={view} input={memberInput} />
      <FormerMembersSection people={view.people} />
      <LeaveAndDeleteRows view={view} onDone={returnToTabs} />
    </Screen>
  );
}

export function GroupSettingsScreen({ route }: ScreenProps<'GroupSettings'>): ReactNode {
  const view = useGroup(route.params.groupId);
  if (!view || view.group.deletedAt) return <UnavailableScreen />;
  return <GroupSettingsContent key={view.group.id} view={view} />;
}
