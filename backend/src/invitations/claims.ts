import type { Person } from '@tallygrove/core/api/groupSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { convertToPlaceholder } from '@tallygrove/core/groups/placeholders';
import { and, eq } from 'drizzle-orm';
import { recordActivity } from '../activity/recordActivity.ts';
import type { Database } from '../db/database.ts';
import { assertCreatorRights } from '../groups/groupPermissions.ts';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { getActivePerson, updatePerson } from '../groups/personQueries.ts';
import { revokeAccess } from '../groups/revokeAccess.ts';
import { claims } from './tables.ts';

export async function insertClaim(
  db: Database,
  { groupId, id, name, hasHadAccount }: Person,
): Promise<void> {
  await db.insert(claims).values({ groupId, personId: id, name, hasHadAccount });
}

/** Returns the fields from before the claim, or undefined when `person` was not claimed. */
export async function deleteClaim(
  db: Database,
  { groupId, id }: Person,
): Promise<Pick<Person, 'name' | 'hasHadAccount'> | undefined> {
  const [placeholderFields] = await db
    .delete(claims)
    .where(and(eq(claims.groupId, groupId), eq(claims.personId, id)))
    .returning({ name: claims.name, hasHadAccount: claims.hasHadAccount });
  return placeholderFields;
}

/** Turns a claimed person back into its placeholder. No expense changes. */
export async function undoClaim(write: GroupWrite, personId: string): Promise<void> {
  assertCreatorRights(write);
  if (personId === write.actor.id)
    throw new DomainError('invalid_request', `personId (${personId}) must not be the caller`);
  const person = getActivePerson(write, personId);
  const placeholderFields = await deleteClaim(write.db, person);
  if (!placeholderFields)
    throw new DomainError('not_found', `personId (${personId}) is not a claimed placeholder`);

  await revokeAccess(write, person);
  await updatePerson(write, { ...convertToPlaceholder(person), ...placeholderFields });
  await recordActivity(write, 'group_updated', write.group.id);
}
