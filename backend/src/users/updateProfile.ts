import type { UpdateProfileRequest } from '@tallygrove/core/api/userSchemas';
import { linkPersonToUser } from '@tallygrove/core/groups/buildPerson';
import type { Dependencies } from '../dependencies.ts';
import { lockUserGroups, runAccountWrite } from '../groups/lockUserGroups.ts';
import { updatePerson } from '../groups/personQueries.ts';
import type { UserRow } from './tables.ts';
import { updateUser } from './userQueries.ts';

type ProfileChanges = UpdateProfileRequest & { avatarUrl?: string | null };

/** Updates the user, and copies the fields that other members see to the user's people. */
export function updateProfile(
  dependencies: Dependencies,
  userId: string,
  changes: ProfileChanges,
): Promise<UserRow> {
  const isVisibleToMembers =
    'name' in changes || 'avatarUrl' in changes || 'paymentDetails' in changes;
  return runAccountWrite(dependencies, async (write) => {
    const groupWrites = isVisibleToMembers ? await lockUserGroups(write, userId) : [];
    const user = await updateUser(write, userId, changes);
    for (const groupWrite of groupWrites) {
      await updatePerson(groupWrite, linkPersonToUser(groupWrite.actor, user));
    }
    return user;
  });
}
