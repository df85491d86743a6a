import type { ImportHeader } from '@tallygrove/core/api/csvSchemas';
import { buildImportedContent } from '@tallygrove/core/csv/buildImportedContent';
import type { CsvRow } from '@tallygrove/core/csv/csvImportTypes';
import { assertValidContent } from '@tallygrove/core/expenses/assertValidContent';
import { sumBy } from '@tallygrove/core/money/sumBy';
import { uuidv7 } from 'uuidv7';
import { recordActivity } from '../activity/recordActivity.ts';
import { getBatchRowCount, pauseBetweenBatches } from '../bulk/batching.ts';
import { insertBatch } from '../bulk/insertBatch.ts';
import { addToAbsoluteTotal, buildNewExpense } from '../expenses/saveExpense.ts';
import { expenses } from '../expenses/tables.ts';
import { createGroup } from '../groups/createGroup.ts';
import { type GroupWrite, reserveSequences } from '../groups/lockGroup.ts';
import type { Write } from '../sync/runWrite.ts';
import { insertFirstRevisions } from './insertFirstRevisions.ts';
import type { GroupImport } from './parseImportBody.ts';

/** Every member but the importer becomes a placeholder. `personIds` follows `memberNames`. */
async function createImportedGroup(
  write: Write,
  userId: string,
  { groupId, memberNames, importerIndex, ...settings }: ImportHeader,
): Promise<{ groupWrite: GroupWrite; personIds: string[] }> {
  const creatorId = uuidv7();
  const members = memberNames.map((name, memberIndex) => {
    const id = memberIndex === importerIndex ? creatorId : uuidv7();
    return { id, name, contactId: id, userId: null, email: null };
  });
  const groupWrite = await createGroup(write, userId, {
    ...settings,
    id: groupId,
    creatorId,
    isPrivatePair: false,
    people: members.filter(({ id }) => id !== creatorId),
  });
  return { groupWrite, personIds: members.map(({ id }) => id) };
}

async function insertRows(
  write: GroupWrite,
  rows: CsvRow[],
  personIds: string[],
  firstSequence: number,
): Promise<void> {
  const expenseRows = rows.map((row, rowIndex) => {
    const content = buildImportedContent(row, personIds, write.actor.id);
    assertValidContent(content);
    return {
      ...buildNewExpense(write, uuidv7(), content),
      creationSequence: firstSequence + rowIndex,
      changeSequence: firstSequence + rowIndex,
    };
  });
  await insertBatch(write.db, expenses, expenseRows);
}

/** Creates a group with one expense and revision for each row, and one activity event. */
export async function importGroup(
  write: Write,
  userId: string,
  { header, rows }: GroupImport,
): Promise<void> {
  const { groupWrite, personIds } = await createImportedGroup(write, userId, header);
  const absoluteTotalMinor = sumBy(rows, ({ amountMinor }) => Math.abs(amountMinor));
  await addToAbsoluteTotal(groupWrite, absoluteTotalMinor);
  const firstSequence = await reserveSequences(groupWrite, rows.length);

  // Building and validating an expense costs more than reading one, so these batches are smaller.
  const batchRowCount = Math.ceil(getBatchRowCount(personIds.length) / 2);
  for (let startIndex = 0; startIndex < rows.length; startIndex += batchRowCount) {
    const batch = rows.slice(startIndex, startIndex + batchRowCount);
    await insertRows(groupWrite, batch, personIds, firstSequence + startIndex);
    await pauseBetweenBatches();
  }
  await insertFirstRevisions(groupWrite);
  await recordActivity(groupWrite, 'group_imported', header.groupId);
}
