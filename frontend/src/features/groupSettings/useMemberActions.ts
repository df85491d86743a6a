import { useNavigation } from '@react-navigation/native';
import type { Person } from '@tallygrove/core/api/groupSchemas';
import { hasCreatorRights } from '@tallygrove/core/groups/groupRoles';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import type { ColorName } from '../../theme/tokens';
import { requestConfirmation } from '../../ui/confirmation';
import { showToast } from '../../ui/toast';
import { useRemovalCheck } from './useRemovalCheck';

/** Each action needs a connection. */
export interface MemberAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  color?: ColorName;
  run: (person: Person) => Promise<void> | void;
}

/** Returns a function that lists the actions which the user's rights allow on another member. */
export function useMemberActions(
  view: GroupView,
  claimedPersonIds: string[],
): (person: Person) => MemberAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const checkRemovable = useRemovalCheck(view);
  const { group, me } = view;
  const groupUrl = `/groups/${group.id}`;

  const inviteAction: MemberAction = {
    title: t('groupSettings.invite.action'),
    subtitle: t('groupSettings.invite.hint'),
    icon: Send,
    run: ({ id }) => navigation.navigate('Invite', { groupId: group.id, personId: id }),
  };

  const transferAction: MemberAction = {
    title: t('groupSettings.transfer.action'),
    icon: Crown,
    async run({ id, name }) {
      const isConfirmed = await requestConfirmation({
        title: t('groupSettings.transfer.title', { name }),
        message: t('groupSettings.transfer.message'),
        confirmLabel: t('groupSettings.transfer.confirm'),
      });
      if (!isConfirmed) return;
      await requestAndSync(session, {
        method: 'PUT',
        url: `${groupUrl}/creator`,
        data: { personId: id },
      });
      showToast(t('groupSettings.transfer.done', { name }));
    },
  };

  const undoClaimAction: MemberAction = {
    title: t('groupSettings.undoClaim.action'),
    subtitle: t('groupSettings.undoClaim.hint'),
    icon: Undo2,
    async run({ id, name }) {
      const isConfirmed = await requestConfirmation({
        title: t('groupSettings.undoClaim.title', { name }),
        message: t('groupSettings.undoClaim.message'),
        confirmLabel: t('groupSettings.undoClaim.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await requestAndSync(session, { method: 'DELETE', url: `${groupUrl}/people/${id}/claim` });
      showToast(t('groupSettings.undoClaim.done', { name }));
    },
  };

  const removeAction: MemberAction = {
    title: t('groupSettings.remove.action'),
    icon: UserRoundMinus,
    color: 'negative',
    async run({ id, name, userId }) {
      if (!(await checkRemovable(id))) return;
      const isConfirmed = await requestConfirmation({
        title: t('groupSettings.remove.title', { name }),
        message: t(
          userId ? 'groupSettings.remove.memberMessage' : 'groupSettings.remove.placeholderMessage',
        ),
        confirmLabel: t('groupSettings.remove.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await requestAndSync(session, { method: 'DELETE', url: `${groupUrl}/people/${id}` });
      showToast(t('groupSettings.remove.done', { name }));
    },
  };

  return function listActions({ id, userId }) {
    if (id === me.id) return [];
    const actions = userId ? [] : [inviteAction];
    if (!hasCreatorRights(group, me.id)) return actions;
    if (userId && !group.isPrivatePair) actions.push(transferAction);
    if (claimedPersonIds.includes(id)) actions.push(undoClaimAction);
    if (!group.isPrivatePair) actions.push(removeAction);
    return actions;
  };
}
