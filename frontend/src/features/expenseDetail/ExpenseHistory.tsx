import type { RevisionList } from '@tallygrove/core/api/expenseSchemas';
import { isEditable } from '@tallygrove/core/expenses/expenseStatus';
import { buildHistory } from '@tallygrove/core/history/buildHistory';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleRowGroup } from '../../components/CollapsibleRowGroup';
import { LoadErrorState } from '../../components/LoadErrorState';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useSession } from '../../session/SessionContext';
import { useAppState, useIsOffline } from '../../store/hooks';
import type { GroupExpense } from '../../store/selectors';
import { Notice } from '../../ui/Notice';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { HistoryRow } from './HistoryRow';

const COLLAPSED_REVISION_COUNT = 3;

export function ExpenseHistory({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { id: expenseId, groupId } = expense;
  const isOffline = useIsOffline();
  const confirmedVersion = useAppState(
    ({ confirmed }) =>
      confirmed.groups.get(groupId)?.expenses.find(({ id }) => id === expenseId)?.version,
  );
  // A conflict adds a revision without changing the version.
  const conflictCount = useAppState(
    ({ queue }) => queue.entries.filter(({ status }) => status === 'conflicted').length,
  );
  const { data, error, refetch } = useQuery({
    queryKey: ['revisions', expenseId, confirmedVersion, conflictCount],
    queryFn: () =>
      api.request<RevisionList>({ url: `/expenses/${expenseId}/revisions`, params: { groupId } }),
    enabled: confirmedVersion !== undefined && !isOffline,
    placeholderData: keepPreviousData,
  });

  if (data) {
    // The `edited` revisions of an online payment are status changes, which no member made.
    const revisions = data.revisions.filter(
      ({ action }) => action !== 'edited' || isEditable(expense),
    );
    return (
      <CollapsibleRowGroup collapsedRowCount={COLLAPSED_REVISION_COUNT}>
        {buildHistory(revisions).map((entry) => (
          <HistoryRow key={entry.revision.id} view={view} expense={expense} {...entry} />
        ))}
      </CollapsibleRowGroup>
    );
  }
  if (confirmedVersion === undefined) return <Notice message={t('expenseDetail.history.unsent')} />;
  if (isOffline) return <Notice icon={CloudOff} message={t('expenseDetail.history.offline')} />;
  if (error) return <LoadErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  return <SkeletonRows rowCount={1} />;
}
