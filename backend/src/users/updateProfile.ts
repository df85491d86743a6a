import type { UpdateProfileRequest } from '@tallygrove/core/api/userSchemas';
import { linkPersonToUser } from '@tallygrove/core/groups/buildPerson';
import { lockUserGroups } from '../groups/lockGroup.ts';
import { updatePerson } from '../groups/personQueries.ts';
import type { Write } from '../sync/runWrite.ts';
import type { UserRow } from './tables.ts';
import { updateUser } from './userQueries.ts';

type ProfileChanges = UpdateProfileRequest & { avatarUrl?: string | null };

/** Updates the user, and copies the fields that other members see to the user's people. */
export async function updateProfile(
  write: Write,
  userId: string,
  changes: ProfileChanges,
): Promise<UserRow> {
  const isVisibleToMembers =
    'name' in changes || 'avatarUrl' in changes || 'paymentDetails' in changes;
  const groupWrites = isVisibleToMembers ? await lockUserGroups(write, userId) : [];
  const user = await updateUser(write, userId, changes);
  for (const groupWrite of groupWrites) {
    await updatePerson(groupWrite, linkPersonToUser(groupWrite.actor, user));
  }
  return user;
}
