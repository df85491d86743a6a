import { compareStrings } from '@tallygrove/core/compareStrings';
import { ACTIVE_CURRENCIES } from '@tallygrove/core/money/currencies';
import type { GroupView } from './appStore';

const EXPENSES_PER_GROUP = 50;

/** Returns the active currencies of the latest expenses, newest first, then the groups' defaults. */
export function listRecentCurrencies(views: GroupView[]): string[] {
  const latestExpenses = views
    .flatMap(({ expenses }) => expenses.slice(-EXPENSES_PER_GROUP))
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt));
  const currencies = new Set([
    ...latestExpenses.map(({ currency }) => currency),
    ...views.map(({ group }) => group.defaultCurrency),
  ]);
  return [...currencies].filter((currency) => ACTIVE_CURRENCIES.includes(currency));
}
