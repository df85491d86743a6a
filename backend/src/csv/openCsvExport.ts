import type { CsvExportQuery } from '@tallygrove/core/api/csvSchemas';
import { buildCsvLayout } from '@tallygrove/core/csv/buildCsvLayout';
import {
  type CsvGroup,
  type CsvScope,
  isExportedExpense,
  selectCsvGroups,
} from '@tallygrove/core/csv/csvScope';
import { formatCsvHeader, formatCsvRows } from '@tallygrove/core/csv/formatCsv';
import { getCsvFileName } from '@tallygrove/core/csv/getCsvFileName';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import { DomainError } from '@tallygrove/core/errors';
import { inArray } from 'drizzle-orm';
import { getBatchRowCount } from '../bulk/batching.ts';
import { readInBatches } from '../bulk/readInBatches.ts';
import type { Download } from '../bulk/sendDownload.ts';
import type { Database } from '../db/database.ts';
import { expenses } from '../expenses/tables.ts';
import { assertGroupMember, listPeople } from '../groups/assertGroupMember.ts';
import { listMemberships } from '../groups/memberships.ts';

const EXPORTED_COLUMNS = {
  groupId: expenses.groupId,
  kind: expenses.kind,
  date: expenses.date,
  description: expenses.description,
  categoryId: expenses.categoryId,
  amountMinor: expenses.amountMinor,
  currency: expenses.currency,
  payers: expenses.payers,
  shares: expenses.shares,
  paymentStatus: expenses.paymentStatus,
  deletedAt: expenses.deletedAt,
};

/** The order of `compareExpensesByDate`. */
const ROW_ORDER = [expenses.date, expenses.createdAt, expenses.groupId, expenses.creationSequence];

function getScope({ groupId, friendId }: CsvExportQuery): CsvScope {
  if (groupId) return { type: 'group', groupId };
  return friendId ? { type: 'friend', friendId } : { type: 'everything' };
}

async function readGroups(db: Database, userId: string, scope: CsvScope): Promise<CsvGroup[]> {
  if (scope.type === 'group') await assertGroupMember(db, userId, scope.groupId);

  const candidateGroups: CsvGroup[] = [];
  for (const { group } of await listMemberships(db, userId)) {
    if (scope.type === 'group' && group.id !== scope.groupId) continue;
    candidateGroups.push({ group, people: await listPeople(db, group.id) });
  }
  const groups = selectCsvGroups(candidateGroups, scope);
  if (scope.type === 'friend' && groups.length === 0) {
    throw new DomainError(
      'not_found',
      `friendId (${scope.friendId}) is not a friend of the caller`,
    );
  }
  return groups;
}

/** Checks access and reads the columns. `snapshot` must stay open while the chunks are read. */
export async function openCsvExport(
  snapshot: Database,
  userId: string,
  query: CsvExportQuery,
): Promise<Download> {
  const scope = getScope(query);
  const groups = await readGroups(snapshot, userId, scope);
  const groupIds = groups.map(({ group }) => group.id);
  const layout = buildCsvLayout(groups, scope);
  const maxMemberCount = Math.max(1, ...groups.map(({ people }) => people.length));
  const dateRange = { from: query.from ?? null, to: query.to ?? null };

  async function* generateChunks(): AsyncGenerator<string> {
    yield formatCsvHeader(layout, query.separator);
    const batches = readInBatches(snapshot, {
      table: expenses,
      columns: EXPORTED_COLUMNS,
      where: inArray(expenses.groupId, groupIds),
      orderBy: ROW_ORDER,
      batchRowCount: getBatchRowCount(maxMemberCount),
    });
    for await (const batch of batches) {
      const exportedExpenses = batch.filter((expense) => isExportedExpense(expense, dateRange));
      yield formatCsvRows(exportedExpenses, layout, query.separator);
    }
  }

  return {
    fileName: getCsvFileName(groups, scope, getToday()),
    contentType: 'text/csv; charset=utf-8',
    chunks: generateChunks(),
  };
}
