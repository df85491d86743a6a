import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { hasSameContent } from '@tallygrove/core/expenses/expenseContent';

/**
 * Returns the `baseVersion` for an edit of `opened`, the expense as the form first showed it.
 * While the form is open, the user's own earlier edit can be accepted, which changes the version
 * but not the content. Any other change must conflict.
 */
export function getBaseVersion(opened: Expense, current: Expense | undefined): number {
  const isUnchanged = current?.deletedAt === null && hasSameContent(opened, current);
  return isUnchanged ? current.version : opened.version;
}
