import type { DefaultSplit, GroupSettings } from '@tallygrove/core/api/groupSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { assertPeopleInGroup } from '@tallygrove/core/expenses/assertValidChange';
import { splitAmount } from '@tallygrove/core/expenses/splitAmount';
import { recordActivity } from '../activity/recordActivity.ts';
import { invalidateInvitationLists, listInvitedEmails } from '../invitations/groupInvitations.ts';
import { skipElapsedGroupPeriods } from '../recurring/scheduleSeries.ts';
import { assertCreatorRights } from './groupPermissions.ts';
import { type GroupWrite, updateGroup } from './lockGroup.ts';
import { getPerson, updatePerson } from './personQueries.ts';

export async function updateGroupSettings(
  write: GroupWrite,
  settings: GroupSettings,
): Promise<void> {
  assertCreatorRights(write);
  await updateGroup(write, settings);
  await invalidateInvitationLists(write, await listInvitedEmails(write));
  await recordActivity(write, 'group_updated', write.group.id);
}

export async function setDefaultSplit(
  write: GroupWrite,
  defaultSplit: DefaultSplit | null,
): Promise<void> {
  if (defaultSplit) {
    // Splitting any amount validates the values.
    const shares = splitAmount(1, defaultSplit.splitMode, defaultSplit.shares);
    assertPeopleInGroup(
      shares.map(({ personId }) => personId),
      write.people,
    );
  }
  await updateGroup(write, { defaultSplit });
}

export async function deleteGroup(write: GroupWrite): Promise<void> {
  assertCreatorRights(write);
  if (write.group.deletedAt) return;
  await updateGroup(write, { deletedAt: write.now });
  await invalidateInvitationLists(write, await listInvitedEmails(write));
  await recordActivity(write, 'group_deleted', write.group.id);
}

export async function restoreGroup(write: GroupWrite): Promise<void> {
  assertCreatorRights(write);
  if (!write.group.deletedAt) return;
  await skipElapsedGroupPeriods(write, write.group.deletedAt);
  await updateGroup(write, { deletedAt: null });
  await invalidateInvitationLists(write, await listInvitedEmails(write));
  await recordActivity(write, 'group_restored', write.group.id);
}

export async function renamePlaceholder(
  write: GroupWrite,
  personId: string,
  name: string,
): Promise<void> {
  const person = getPerson(write, personId);
  if (person.userId)
    throw new DomainError(
      'person_already_claimed',
      `personId (${personId}) takes its name from its account`,
    );
  await updatePerson(write, { ...person, name });
}
