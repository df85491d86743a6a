import type { Expense } from '../api/expenseSchemas.ts';
import type { Conversion } from '../api/fxSchemas.ts';
import type { Person } from '../api/groupSchemas.ts';
import { DomainError } from '../errors.ts';
import { assertValidChange } from '../expenses/assertValidChange.ts';
import { convertContent } from './convertContent.ts';

/** Converts at the rate for the expense's date. The app's preview and the server both call it. */
export function convertExpense(
  expense: Expense,
  { toCurrency, ratesByDate }: Conversion,
  people: readonly Person[],
): Expense {
  const { date } = expense;
  const datedRate = ratesByDate[date];
  if (!datedRate)
    throw new DomainError('fx_rate_not_found', `ratesByDate has no rate for date (${date})`, {
      date,
    });
  const converted = { ...expense, ...convertContent(expense, toCurrency, datedRate) };
  assertValidChange(expense, converted, people);
  return converted;
}
