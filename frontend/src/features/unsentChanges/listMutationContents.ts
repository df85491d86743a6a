import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import type { Mutation } from '@tallygrove/core/sync/mutations';

export function listMutationContents(
  mutation: Mutation,
): { groupId: string; content: ExpenseContent }[] {
  if (mutation.type === 'createSettlement') return mutation.payments;
  return 'content' in mutation ? [mutation] : [];
}
