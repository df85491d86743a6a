import type { ReactNode } from 'react';
import { getPersonName } from '../../components/personNames';
import { useAsyncAction } from '../../components/useAsyncAction';
import { i18n } from '../../i18n/i18n';
import type { Session } from '../../session/openSession';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import type { QueueEntry } from '../../sync/queueEntry';
import { Button } from '../../ui/Button';
import { applyConflictedEntry } from '../expenseDetail/applyConflictedEntry';
import { restoreMember } from '../groupSettings/restoreMember';

interface ResendButtonProps {
  entry: QueueEntry;
  view: GroupView | undefined;
}

interface ResendAction {
  label: string;
  run: () => Promise<void>;
}

/** Selects how to send an entry again from the reason that it was refused. */
function getResendAction(session: Session, { entry, view }: ResendButtonProps): ResendAction {
  const { mutation, status, error } = entry;
  if (status === 'conflicted') {
    const editsDeletedExpense =
      mutation.type === 'updateExpense' &&
      view?.expenses.some(({ id, deletedAt }) => id === mutation.id && deletedAt);
    return {
      label: i18n.t(
        editsDeletedExpense ? 'unsentChanges.restoreAndApply' : 'unsentChanges.applyMine',
      ),
      run: () => applyConflictedEntry(session, entry),
    };
  }

  const personId = error?.details?.personId;
  if (error?.code === 'person_removed' && typeof personId === 'string' && view) {
    return {
      label: i18n.t('unsentChanges.addBack', { name: getPersonName(view, personId) }),
      async run() {
        await restoreMember(session, view.group.id, personId);
        await session.engine.retryEntry(entry.id);
      },
    };
  }
  return {
    label: i18n.t(
      error?.code === 'missing_after_restore' ? 'unsentChanges.sendAgain' : 'shared.retry',
    ),
    run: () => session.engine.retryEntry(entry.id),
  };
}

export function ResendButton({ entry, view }: ResendButtonProps): ReactNode {
  const resendAction = getResendAction(useSession(), { entry, view });
  const resend = useAsyncAction(resendAction.run);
  return <Button label={resendAction.label} isBusy={resend.isRunning} onPress={resend.run} />;
}
