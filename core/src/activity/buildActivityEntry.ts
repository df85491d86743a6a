import type { ActivityEntry } from '../api/activitySchemas.ts';
import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { getNetMinor } from '../balances/personAmounts.ts';

/** Reduces `content` to what the feed and notifications tell the person `viewerId` about it. */
export function buildActivityEntry(
  id: string,
  content: ExpenseContent,
  viewerId: string,
): ActivityEntry {
  const { kind, description, amountMinor, currency } = content;
  const [payer] = content.payers;
  const [share] = content.shares;
  const payment =
    kind === 'payment' && payer && share
      ? { fromPersonId: payer.personId, toPersonId: share.personId }
      : null;
  return {
    id,
    kind,
    description,
    amountMinor,
    currency,
    netMinor: getNetMinor(content, viewerId),
    payment,
  };
}
