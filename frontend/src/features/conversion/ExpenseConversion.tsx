import { getExpenseContent } from '@tallygrove/core/expenses/expenseContent';
import { type ReactNode, useMemo } from 'react';
import { getExpenseTitle } from '../../components/expenseText';
import { getDeviceTimeZone } from '../../i18n/deviceLocale';
import { useSession } from '../../session/SessionContext';
import type { GroupExpense } from '../../store/selectors';
import { ConversionForm } from './ConversionForm';
import type { ReadyPreview } from './useConversionPreview';
import { useFrozenValue } from './useFrozenValue';

/** Converts one expense as an ordinary edit, so it can conflict and history can reverse it. */
export function ExpenseConversion(current: GroupExpense): ReactNode {
  const { engine } = useSession();
  const [{ view, expense }, runFrozen] = useFrozenValue(current);
  const expenses = useMemo(() => [expense], [expense]);

  async function enqueueEdit({ converted }: ReadyPreview): Promise<void> {
    for (const convertedExpense of converted) {
      await engine.enqueueMutation({
        type: 'updateExpense',
        id: convertedExpense.id,
        groupId: convertedExpense.groupId,
        baseVersion: convertedExpense.version,
        content: getExpenseContent(convertedExpense),
        seriesScope: 'single',
        timeZone: getDeviceTimeZone(),
      });
    }
  }

  return (
    <ConversionForm
      // A typed rate is void once another member changes the expense's currency.
      key={expense.currency}
      target={{ view, expenses, fromCurrency: expense.currency }}
      title={getExpenseTitle(view, expense)}
      rateSources={['daily', 'own', 'charged']}
      onSubmit={(preview) => runFrozen(() => enqueueEdit(preview))}
    />
  );
}
