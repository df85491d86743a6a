import type { SeriesScope } from '@tallygrove/core/api/expenseSchemas';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import type { GroupExpense } from '../../store/selectors';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useSheetState } from '../../ui/useSheetState';
import { deleteExpense } from './expenseCommands';

interface ExpenseDeletion {
  /** Deletes at once, or opens `scopeSheet` when the expense belongs to an active series. */
  requestDeletion: () => void;
  /** The caller renders it. */
  scopeSheet: ReactNode;
}

export function useExpenseDeletion(entry: GroupExpense, onDeleted?: () => void): ExpenseDeletion {
  const { t } = useTranslation();
  const session = useSession();
  const sheet = useSheetState();
  const deletion = useAsyncAction(async (seriesScope: SeriesScope) => {
    sheet.close();
    await deleteExpense(session, entry, seriesScope);
    onDeleted?.();
  });

  const series = entry.view.series.find(({ id }) => id === entry.expense.seriesId);
  if (!series?.nextDueDate)
    return { requestDeletion: () => deletion.run('single'), scopeSheet: null };

  const scopeSheet = (
    <Sheet
      title={t('expenseDetail.deletion.scopeTitle')}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
    >
      <ListRow
        icon={Trash}
        color="negative"
        title={t('expenseDetail.deletion.single')}
        subtitle={t('expenseDetail.deletion.singleHint')}
        onPress={() => deletion.run('single')}
      />
      <ListRow
        icon={CalendarX}
        color="negative"
        title={t('expenseDetail.deletion.future')}
        subtitle={t('expenseDetail.deletion.futureHint')}
        onPress={() => deletion.run('future')}
      />
    </Sheet>
  );
  return { requestDeletion: sheet.open, scopeSheet };
}
