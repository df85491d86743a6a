import type { Person } from '@tallygrove/core/api/groupSchemas';
import type {
  JoinCandidate,
  JoinPreview,
  JoinRequest,
  JoinResponse,
} from '@tallygrove/core/api/invitationSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { isClaimableWithGroupCode } from '@tallygrove/core/groups/placeholders';
import { eq } from 'drizzle-orm';
import { type AttemptLimit, consumeAttempt, refundAttempt } from '../auth/attemptLimits.ts';
import type { Database } from '../db/database.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import { readSnapshot } from '../db/readSnapshot.ts';
import type { Dependencies } from '../dependencies.ts';
import { findMember, listPeople } from '../groups/assertGroupMember.ts';
import { findUserPerson } from '../groups/departures.ts';
import { assertGroupNotDeleted, type GroupWrite, lockGroupAsCreator } from '../groups/lockGroup.ts';
import { getActivePlaceholder } from '../groups/personQueries.ts';
import { groups } from '../groups/tables.ts';
import { runWrite } from '../sync/runWrite.ts';
import { joinGroup } from './joinGroup.ts';
import { type InviteCodeRow, inviteCodes } from './tables.ts';

const WRONG_CODE_LIMIT: AttemptLimit = {
  name: 'invite_code',
  maxAttemptCount: 10,
  windowMinutes: 15,
};

async function getInviteCode(db: Database, code: string): Promise<InviteCodeRow> {
  const [row] = await db.select().from(inviteCodes).where(eq(inviteCodes.code, code));
  if (!row) throw new DomainError('invite_code_invalid', 'code does not exist');
  return row;
}

/** `db` must not be a transaction: its rollback would erase the count of a wrong attempt. */
async function resolveGroupId(db: Database, userId: string, code: string): Promise<string> {
  await consumeAttempt(db, WRONG_CODE_LIMIT, userId);
  const { groupId } = await getInviteCode(db, code);
  await refundAttempt(db, WRONG_CODE_LIMIT, userId);
  return groupId;
}

function assertCodeActive({ status }: InviteCodeRow): void {
  if (status === 'used')
    throw new DomainError('invite_code_used', 'code is a one-time code that was used');
  if (status === 'reset') throw new DomainError('invite_code_reset', 'code was reset');
}

function toJoinCandidate({ id, contactId, name }: Person): JoinCandidate {
  return { id, contactId, name };
}

export async function previewJoin(
  dependencies: Dependencies,
  userId: string,
  code: string,
): Promise<JoinPreview> {
  const groupId = await resolveGroupId(dependencies.db, userId, code);
  return readSnapshot(dependencies.db, async (db) => {
    const inviteCode = await getInviteCode(db, code);
    const group = getOnlyRow(await db.select().from(groups).where(eq(groups.id, groupId)));
    const people = await listPeople(db, groupId);
    const isMember = findMember(people, userId) !== undefined;
    if (!isMember) assertCodeActive(inviteCode);
    assertGroupNotDeleted(group);

    const assignedPerson =
      (await findUserPerson({ db, group, people }, userId)) ??
      people.find(({ id }) => id === inviteCode.personId);
    const friend = group.isPrivatePair
      ? people.find((person) => person !== assignedPerson)
      : undefined;
    return {
      groupId,
      title: friend?.name ?? group.name,
      type: group.type,
      isPrivatePair: group.isPrivatePair,
      memberCount: people.filter(isActivePerson).length,
      isMember,
      assignedPerson: assignedPerson ? toJoinCandidate(assignedPerson) : null,
      placeholders: assignedPerson
        ? []
        : people.filter(isClaimableWithGroupCode).map(toJoinCandidate),
    };
  });
}

function selectPlaceholder(
  write: GroupWrite,
  inviteCode: InviteCodeRow,
  chosenPersonId: string | null,
): Person | null {
  if (inviteCode.personId) return getActivePlaceholder(write, inviteCode.personId);
  if (!chosenPersonId) return null;
  const placeholder = getActivePlaceholder(write, chosenPersonId);
  if (!isClaimableWithGroupCode(placeholder)) {
    throw new DomainError(
      'person_already_claimed',
      `personId (${chosenPersonId}) had an account and needs a one-time code`,
    );
  }
  return placeholder;
}

/** Succeeds with no effect for a current member, so a request whose response was lost can be retried. */
export async function joinWithCode(
  dependencies: Dependencies,
  userId: string,
  { code, personId }: JoinRequest,
): Promise<JoinResponse> {
  const groupId = await resolveGroupId(dependencies.db, userId, code);
  await runWrite(dependencies, async (write) => {
    const groupWrite = await lockGroupAsCreator(write, groupId);
    if (findMember(groupWrite.people, userId)) return;
    // A concurrent request can use or reset the code until this one holds the group's lock.
    const inviteCode = await getInviteCode(write.db, code);
    assertCodeActive(inviteCode);
    await joinGroup(groupWrite, userId, selectPlaceholder(groupWrite, inviteCode, personId));
  });
  return { groupId };
}
