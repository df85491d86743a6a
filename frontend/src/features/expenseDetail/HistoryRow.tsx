import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import { hasSameContent } from '@tallygrove/core/expenses/expenseContent';
import { isEditable } from '@tallygrove/core/expenses/expenseStatus';
import type { HistoryEntry } from '@tallygrove/core/history/buildHistory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonName } from '../../components/personNames';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useFormatters } from '../../i18n/useFormatters';
import type { Session } from '../../session/openSession';
import { useSession } from '../../session/SessionContext';
import type { GroupExpense } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/confirmation';
import { Column, Row } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { applyConflictedEntry } from './applyConflictedEntry';
import { ContentChanges } from './ContentChanges';
import { replaceExpenseContent } from './expenseCommands';

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  header: { gap: 12 },
});

/** Reuses the conflicted queue entry that holds `snapshot`, if any, so that its warning clears. */
function applySnapshot(
  session: Session,
  current: GroupExpense,
  snapshot: ExpenseContent,
): Promise<void> {
  const { entries } = session.engine.store.getState().queue;
  const conflictedEntry = entries.find(
    ({ status, mutation }) =>
      status === 'conflicted' &&
      mutation.type === 'updateExpense' &&
      mutation.id === current.expense.id &&
      hasSameContent(mutation.content, snapshot),
  );
  return conflictedEntry
    ? applyConflictedEntry(session, conflictedEntry)
    : replaceExpenseContent(session, current, snapshot);
}

export function HistoryRow({
  view,
  expense,
  revision,
  previousContent,
}: GroupExpense & HistoryEntry): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { formatDateTime } = useFormatters();
  const { action, editorId, isApplied, snapshot } = revision;
  const editorKey = editorId === view.me.id ? 'byYou' : 'byPerson';
  const setsContent = action === 'created' || action === 'edited';
  const canApply =
    setsContent && isEditable(expense) && !expense.deletedAt && !hasSameContent(expense, snapshot);

  const application = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('expenseDetail.history.applyTitle'),
      message: t('expenseDetail.history.applyMessage'),
      confirmLabel: t('expenseDetail.history.applyConfirm'),
    });
    if (!isConfirmed) return;
    await applySnapshot(session, { view, expense }, snapshot);
    showToast(t('expenseDetail.history.applied'));
  });

  return (
    <Column gap="sm" style={styles.row}>
      <Row accessible style={styles.header}>
        <PersonAvatar person={view.peopleById.get(editorId)} size={32} />
        <Column grows>
          <Row wraps gap="xs">
            <AppText variant="strong">
              {t(`expenseDetail.history.${editorKey}.${action}`, {
                name: getPersonName(view, editorId),
              })}
            </AppText>
            {!isApplied && <Badge tone="warning" label={t('expenseDetail.history.notApplied')} />}
          </Row>
          <AppText variant="caption" color="secondaryText">
            {formatDateTime(revision.changedAt)}
          </AppText>
        </Column>
      </Row>
      {previousContent && <ContentChanges view={view} previous={previousContent} next={snapshot} />}
      {canApply && (
        <Button
          variant={isApplied ? 'bordered' : 'primary'}
          label={t(isApplied ? 'expenseDetail.history.revert' : 'expenseDetail.history.apply')}
          onPress={application.run}
        />
      )}
    </Column>
  );
}
