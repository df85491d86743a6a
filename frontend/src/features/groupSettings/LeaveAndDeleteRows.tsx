import type { Person } from '@tallygrove/core/api/groupSchemas';
import { findSuccessor } from '@tallygrove/core/groups/findSuccessor';
import { hasCreatorRights } from '@tallygrove/core/groups/groupRoles';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getGroupTitle } from '../../components/personNames';
import { showErrorToast, useAsyncAction } from '../../components/useAsyncAction';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import { useIsOffline } from '../../store/hooks';
import { getRepaymentPlans } from '../../store/selectors';
import { requestConfirmation } from '../../ui/confirmation';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { showToast } from '../../ui/toast';
import { useRemovalCheck } from './useRemovalCheck';

interface RowProps {
  view: GroupView;
  /** Called after the user has left or deleted the group. */
  onDone: () => void;
}

function LeaveRow({ view, successor, onDone }: RowProps & { successor: Person }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isOffline = useIsOffline();
  const checkRemovable = useRemovalCheck(view);
  const { group, me } = view;

  const leave = useAsyncAction(async () => {
    if (!(await checkRemovable(me.id))) return;
    const isConfirmed = await requestConfirmation({
      title: t('groupSettings.leave.title', { name: group.name }),
      message:
        group.creatorId === me.id
          ? t('groupSettings.leave.creatorMessage', { name: successor.name })
          : t('groupSettings.leave.message'),
      confirmLabel: t('groupSettings.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await requestAndSync(session, { method: 'DELETE', url: `/groups/${group.id}/people/${me.id}` });
    showToast(t('groupSettings.leave.done', { name: group.name }));
    onDone();
  });

  return (
    <ListRow
      icon={LogOut}
      color="negative"
      title={t('groupSettings.leave.action')}
      subtitle={isOffline ? t('shared.needsConnection') : undefined}
      disabled={isOffline || leave.isRunning}
      onPress={leave.run}
    />
  );
}

function DeleteRow({ view, onDone }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const groupId = view.group.id;
  const textKey = view.group.isPrivatePair ? 'deletePair' : 'deleteGroup';

  function undoDeletion(): void {
    engine.enqueueMutation({ type: 'restoreGroup', groupId }).catch(showErrorToast);
  }

  const deleteGroup = useAsyncAction(async () => {
    const hasOpenBalances = getRepaymentPlans(view.expenses).some(
      ({ transfers }) => transfers.length > 0,
    );
    const isConfirmed = await requestConfirmation({
      title: t(`groupSettings.${textKey}.title`, { name: getGroupTitle(view) }),
      message: hasOpenBalances
        ? t(`groupSettings.${textKey}.openBalancesMessage`)
        : t(`groupSettings.${textKey}.message`),
      confirmLabel: t('shared.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await engine.enqueueMutation({ type: 'deleteGroup', groupId });
    showToast(t(`groupSettings.${textKey}.done`), {
      action: { label: t('shared.undo'), onPress: undoDeletion },
    });
    onDone();
  });

  return (
    <ListRow
      icon={Trash}
      color="negative"
      title={t(`groupSettings.${textKey}.action`)}
      onPress={deleteGroup.run}
    />
  );
}

/** The last member with an account cannot leave, because nobody could open the group again. */
export function LeaveAndDeleteRows({ view, onDone }: RowProps): ReactNode {
  const { group, people, me } = view;
  const successor = findSuccessor(people, me.id);
  return (
    <RowGroup>
      {successor && !group.isPrivatePair && (
        <LeaveRow view={view} successor={successor} onDone={onDone} />
      )}
      {hasCreatorRights(group, me.id) && <DeleteRow view={view} onDone={onDone} />}
    </RowGroup>
  );
}
