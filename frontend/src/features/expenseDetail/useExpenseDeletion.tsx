import type { SeriesScope } from '@tallygrove/core/api/expenseSchemas';
import type { ReactNode } from 'react';
import { SeriesScopeSheet } from '../../components/SeriesScopeSheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import type { GroupExpense } from '../../store/selectors';
import { useSheetState } from '../../ui/useSheetState';
import { deleteExpense } from './expenseCommands';

interface ExpenseDeletion {
  /** Deletes at once, or opens `scopeSheet` when the expense belongs to an active series. */
  requestDeletion: () => void;
  /** The caller renders it. */
  scopeSheet: ReactNode;
}

export function useExpenseDeletion(entry: GroupExpense, onDeleted?: () => void): ExpenseDeletion {
  const session = useSession();
  const sheet = useSheetState();
  const deletion = useAsyncAction(async (seriesScope: SeriesScope) => {
    await deleteExpense(session, entry, seriesScope);
    onDeleted?.();
  });

  const series = entry.view.series.find(({ id }) => id === entry.expense.seriesId);
  if (!series?.nextDueDate)
    return { requestDeletion: () => deletion.run('single'), scopeSheet: null };

  const scopeSheet = (
    <SeriesScopeSheet
      action="delete"
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onSelect={deletion.run}
    />
  );
  return { requestDeletion: sheet.open, scopeSheet };
}
