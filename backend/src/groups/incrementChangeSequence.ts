import type { Person } from '@tallygrove/core/api/groupSchemas';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database.ts';
import { formatRowAsJson } from '../db/formatRowAsJson.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { createGroupNotFoundError, listPeople } from './assertGroupMember.ts';
import { type GroupRow, groups, people, personColumns } from './tables.ts';

const getIncrementQuery = memoizeQuery((db) => {
  // A subquery sees the snapshot from before the lock was granted. Every change to a person takes a
  // sequence, so this one yields null if another write committed in between.
  const snapshotGroup = alias(groups, 'snapshot_group');
  const currentPeople = db
    .select({ json: sql`json_agg(${formatRowAsJson(personColumns)}::json order by ${people.id})` })
    .from(people)
    .innerJoin(snapshotGroup, eq(snapshotGroup.id, people.groupId))
    .where(
      and(
        eq(people.groupId, groups.id),
        eq(snapshotGroup.changeSequence, sql`${groups.changeSequence} - 1`),
      ),
    );

  return db
    .update(groups)
    .set({
      changeSequence: sql`${groups.changeSequence} + 1`,
      updatedAt: sql`coalesce(${sql.placeholder('updatedAt')}, ${groups.updatedAt})`,
    })
    .where(eq(groups.id, sql.placeholder('groupId')))
    .returning({
      ...getTableColumns(groups),
      currentPeople: sql<Person[] | null>`${currentPeople}`,
    })
    .prepare('lock_group_with_people');
});

/** Locks a group by taking its next sequence, and reads its people. A null `updatedAt` is ignored. */
export async function incrementChangeSequence(
  db: Database,
  groupId: string,
  updatedAt: string | null,
): Promise<{ group: GroupRow; people: Person[] }> {
  const [row] = await getIncrementQuery(db).execute({ groupId, updatedAt });
  if (!row) throw createGroupNotFoundError(groupId);
  const { currentPeople, ...group } = row;
  return { group, people: currentPeople ?? (await listPeople(db, groupId)) };
}
