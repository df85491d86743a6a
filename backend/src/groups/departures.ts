import type { Person } from '@tallygrove/core/api/groupSchemas';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import type { GroupWrite } from './lockGroup.ts';
import { departures } from './tables.ts';

function matchDeparture({ groupId, id }: Person): SQL | undefined {
  return and(eq(departures.groupId, groupId), eq(departures.personId, id));
}

export async function findDepartedUserId(
  db: Database,
  person: Person,
): Promise<string | undefined> {
  const [departure] = await db.select().from(departures).where(matchDeparture(person));
  return departure?.userId;
}

export async function deleteDeparture(db: Database, person: Person): Promise<void> {
  await db.delete(departures).where(matchDeparture(person));
}

/** Returns a user's one person in a group: active, removed, or a placeholder since they left. */
export async function findUserPerson(
  { db, group, people }: Pick<GroupWrite, 'db' | 'group' | 'people'>,
  userId: string,
): Promise<Person | undefined> {
  const [departure] = await db
    .select()
    .from(departures)
    .where(and(eq(departures.groupId, group.id), eq(departures.userId, userId)));
  return people.find((person) => person.userId === userId || person.id === departure?.personId);
}
