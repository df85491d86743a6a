import type { BalanceEntry } from '@tallygrove/core/balances/calculateBalances';
import { eq, isNull, max, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database.ts';
import { expenses } from '../expenses/tables.ts';

function selectPersonAmount(column: PgColumn, amountKey: string, personId: string): SQL {
  const item = sql`jsonb_path_query_first(${column}, '$[*] ? (@.personId == $personId)', ${JSON.stringify({ personId })})`;
  return sql`coalesce((${item} -> ${amountKey}::text)::bigint, 0)`;
}

/**
 * Merges a group's entries into a few that give one person the same balances and pending payments,
 * whatever the length of the history. They hold no other person's amounts.
 */
export async function sumPersonEntries(
  db: Database,
  groupId: string,
  personId: string,
): Promise<BalanceEntry[]> {
  const { id, currency, paymentStatus, deletedAt, payers, shares } = expenses;
  // Pending payments stay apart, because a sent and a received one would cancel out.
  const pendingPaymentId = sql`case when ${paymentStatus} = 'pending' then ${id} end`;
  const rows = await db
    .select({
      currency,
      paymentStatus,
      deletedAt: max(deletedAt),
      paidMinor: sql`sum(${selectPersonAmount(payers, 'amountMinor', personId)})`.mapWith(Number),
      owedMinor: sql`sum(${selectPersonAmount(shares, 'owedMinor', personId)})`.mapWith(Number),
    })
    .from(expenses)
    .where(eq(expenses.groupId, groupId))
    .groupBy(currency, paymentStatus, isNull(deletedAt), pendingPaymentId);

  return rows.map(({ paidMinor, owedMinor, ...fields }) => ({
    ...fields,
    payers: [{ personId, amountMinor: paidMinor }],
    shares: [{ personId, value: owedMinor, owedMinor }],
  }));
}
