import type { GroupChanges } from '@tallygrove/core/api/syncSchemas';
import { commentColumns, comments } from '../comments/tables.ts';
import type { Database } from '../db/database.ts';
import { formatRowAsJson } from '../db/formatRowAsJson.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { expenseColumns, expenses } from '../expenses/tables.ts';
import { type GroupRow, people, personColumns, toGroup } from '../groups/tables.ts';
import { recurringSeries, seriesColumns } from '../recurring/tables.ts';
import { matchSequenceRange, type SequenceRange } from './sequenceRange.ts';
import { serializeWithArray } from './serializeWithArray.ts';

const getChangeQueries = memoizeQuery((db) => ({
  people: db
    .select(personColumns)
    .from(people)
    .where(matchSequenceRange(people))
    .prepare('list_changed_people'),
  expenses: db
    .select({ json: formatRowAsJson(expenseColumns) })
    .from(expenses)
    .where(matchSequenceRange(expenses))
    .prepare('list_changed_expenses'),
  comments: db
    .select(commentColumns)
    .from(comments)
    .where(matchSequenceRange(comments))
    .prepare('list_changed_comments'),
  series: db
    .select(seriesColumns)
    .from(recurringSeries)
    .where(matchSequenceRange(recurringSeries))
    .prepare('list_changed_series'),
}));

/** Returns the JSON text of the `GroupChanges` in `range`. */
export async function readGroupChanges(
  db: Database,
  group: GroupRow,
  range: SequenceRange,
): Promise<string> {
  const queries = getChangeQueries(db);
  const parameters = { ...range, groupId: group.id };
  const fields: Omit<GroupChanges, 'expenses'> = {
    group: toGroup(group),
    isSnapshot: range.afterSequence === 0,
    people: await queries.people.execute(parameters),
    comments: await queries.comments.execute(parameters),
    series: await queries.series.execute(parameters),
  };
  const expenseRows = await queries.expenses.execute(parameters);
  return serializeWithArray(
    fields,
    'expenses',
    expenseRows.map(({ json }) => json),
  );
}
