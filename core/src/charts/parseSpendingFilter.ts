import { isSupportedDate, toCalendarDate, toLocalDate } from '../dates/calendarDate.ts';
import { CATEGORY_IDS } from '../expenses/expenseEnums.ts';
import { KNOWN_CURRENCIES } from '../money/currencies.ts';
import type { SpendingFilter } from './listSpending.ts';

interface SpendingParams {
  currency: string;
  categoryId?: string;
  from?: string;
  to?: string;
  measure?: string;
}

function isValidBound(date: string | null): boolean {
  return date === null || (isSupportedDate(date) && toCalendarDate(toLocalDate(date)) === date);
}

/** Parses the parameters of a link. Returns undefined when one of them is invalid. */
export function parseSpendingFilter(params: SpendingParams): SpendingFilter | undefined {
  const { currency, from = null, to = null, measure } = params;
  const categoryId = CATEGORY_IDS.find((id) => id === params.categoryId);
  if (!KNOWN_CURRENCIES.has(currency) || categoryId !== params.categoryId) return undefined;
  if (!isValidBound(from) || !isValidBound(to)) return undefined;
  return { currency, categoryId, dateRange: { from, to }, requiresMyShare: measure === 'myShare' };
}
