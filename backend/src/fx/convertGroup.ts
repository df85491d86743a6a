import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import type { ConvertGroupRequest } from '@tallygrove/core/api/fxSchemas';
import {
  hasPaymentInCurrency,
  listConvertibleEntries,
} from '@tallygrove/core/conversion/conversionScope';
import { convertExpense } from '@tallygrove/core/conversion/convertExpense';
import { DomainError } from '@tallygrove/core/errors';
import { sumBy } from '@tallygrove/core/money/sumBy';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { recordActivity } from '../activity/recordActivity.ts';
import { getBatchRowCount } from '../bulk/batching.ts';
import { insertBatch } from '../bulk/insertBatch.ts';
import { buildRevisionRow } from '../expenses/revisions.ts';
import { addToAbsoluteTotal } from '../expenses/saveExpense.ts';
import { expenseColumns, expenseRevisions, expenses } from '../expenses/tables.ts';
import { type GroupWrite, reserveSequences } from '../groups/lockGroup.ts';

type ConvertedRow = Expense & { changeSequence: number };

/** Returns the ids to convert. Throws unless they are exactly the previewed expenses and versions. */
async function listPreviewedIds(
  { db, group }: GroupWrite,
  { fromCurrency, baseVersions }: ConvertGroupRequest,
): Promise<string[]> {
  const { id, version, kind, currency, deletedAt, paymentStatus } = expenseColumns;
  const entries = await db
    .select({ id, version, kind, currency, deletedAt, paymentStatus })
    .from(expenses)
    .where(and(eq(expenses.groupId, group.id), eq(currency, fromCurrency)))
    .orderBy(expenses.creationSequence);
  if (hasPaymentInCurrency(entries, fromCurrency)) {
    throw new DomainError(
      'conversion_blocked',
      `the group has a payment in fromCurrency (${fromCurrency})`,
    );
  }

  const convertibleEntries = listConvertibleEntries(entries, fromCurrency);
  const matchesPreview =
    convertibleEntries.length === Object.keys(baseVersions).length &&
    convertibleEntries.every((entry) => baseVersions[entry.id] === entry.version);
  if (!matchesPreview) {
    throw new DomainError(
      'conversion_outdated',
      `baseVersions must hold the current version of each expense in fromCurrency (${fromCurrency})`,
    );
  }
  if (convertibleEntries.length === 0) {
    throw new DomainError(
      'invalid_request',
      `the group has no expense in fromCurrency (${fromCurrency})`,
    );
  }
  return convertibleEntries.map((entry) => entry.id);
}

function matchExpenses(groupId: string, ids: string[]): SQL | undefined {
  return and(eq(expenses.groupId, groupId), inArray(expenses.id, ids));
}

/** Writes the columns that a conversion changes, in one statement. */
async function updateConvertedRows(
  { db, group, now }: GroupWrite,
  rows: ConvertedRow[],
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  // The list of ids lets PostgreSQL use the primary key instead of scanning the group for the join.
  await db.execute(sql`
    update ${expenses}
    set amount_minor = batch."amountMinor", currency = batch.currency, payers = batch.payers,
      shares = batch.shares, items = batch.items, converted_from = batch."convertedFrom",
      version = batch.version, change_sequence = batch."changeSequence", updated_at = ${now}
    from jsonb_to_recordset(${JSON.stringify(rows)}) as batch(
      id uuid, "amountMinor" bigint, currency text, payers jsonb, shares jsonb, items jsonb,
      "convertedFrom" jsonb, version integer, "changeSequence" bigint
    )
    where ${matchExpenses(group.id, ids)} and ${expenses.id} = batch.id
  `);
}

function sumAbsoluteMinor(rows: Expense[]): number {
  return sumBy(rows, ({ amountMinor }) => Math.abs(amountMinor));
}

/** Returns the change to the group's absolute total. */
async function convertBatch(
  write: GroupWrite,
  request: ConvertGroupRequest,
  ids: string[],
  firstSequence: number,
): Promise<number> {
  const { db, group, people } = write;
  const originals = await db
    .select(expenseColumns)
    .from(expenses)
    .where(matchExpenses(group.id, ids));
  const rows = originals.map((original, index) => ({
    ...convertExpense(original, request, people),
    version: original.version + 1,
    changeSequence: firstSequence + index,
  }));
  await updateConvertedRows(write, rows);
  await insertBatch(
    db,
    expenseRevisions,
    rows.map((row) => buildRevisionRow(write, row, 'edited')),
  );
  return sumAbsoluteMinor(rows) - sumAbsoluteMinor(originals);
}

/** Converts a group's expenses and IOUs in one currency, with a revision each and one activity event. */
export async function convertGroup(write: GroupWrite, request: ConvertGroupRequest): Promise<void> {
  const ids = await listPreviewedIds(write, request);
  const firstSequence = await reserveSequences(write, ids.length);
  const batchRowCount = getBatchRowCount(write.people.length);
  let differenceMinor = 0;
  for (let startIndex = 0; startIndex < ids.length; startIndex += batchRowCount) {
    const batchIds = ids.slice(startIndex, startIndex + batchRowCount);
    differenceMinor += await convertBatch(write, request, batchIds, firstSequence + startIndex);
  }
  await addToAbsoluteTotal(write, differenceMinor);
  await recordActivity(write, 'group_converted', write.group.id);
}
