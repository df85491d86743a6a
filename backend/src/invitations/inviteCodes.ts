import { randomInt } from 'node:crypto';
import type { InviteCode } from '@tallygrove/core/api/invitationSchemas';
import {
  buildInviteUrl,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@tallygrove/core/groups/inviteCode';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { assertCreatorRights, assertNotPrivatePair } from '../groups/groupPermissions.ts';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { getActivePlaceholder } from '../groups/personQueries.ts';
import { type InviteCodeRow, inviteCodes } from './tables.ts';

function generateCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export async function insertInviteCode(
  write: GroupWrite,
  target: Pick<InviteCodeRow, 'personId' | 'invitationId'>,
): Promise<string> {
  const [row] = await write.db
    .insert(inviteCodes)
    .values({ ...target, code: generateCode(), groupId: write.group.id })
    .onConflictDoNothing()
    .returning();
  return row?.code ?? insertInviteCode(write, target);
}

function matchActiveCodes({ group }: GroupWrite, condition: SQL | undefined): SQL | undefined {
  return and(eq(inviteCodes.groupId, group.id), eq(inviteCodes.status, 'active'), condition);
}

function matchSharedCode(personId: string | null): SQL | undefined {
  return and(
    isNull(inviteCodes.invitationId),
    personId ? eq(inviteCodes.personId, personId) : isNull(inviteCodes.personId),
  );
}

export async function deactivateInviteCodes(
  write: GroupWrite,
  status: 'used' | 'reset',
  condition: SQL | undefined,
): Promise<void> {
  await write.db.update(inviteCodes).set({ status }).where(matchActiveCodes(write, condition));
}

/** Returns the code that members share: a placeholder's, or the group's when `personId` is null. */
export async function findOrCreateInviteCode(
  write: GroupWrite,
  personId: string | null,
): Promise<InviteCode> {
  if (personId) getActivePlaceholder(write, personId);
  else assertNotPrivatePair(write);

  const [row] = await write.db
    .select()
    .from(inviteCodes)
    .where(matchActiveCodes(write, matchSharedCode(personId)));
  const code = row?.code ?? (await insertInviteCode(write, { personId, invitationId: null }));
  return { code, url: buildInviteUrl(write.publicUrl, code) };
}

export async function resetInviteCode(
  write: GroupWrite,
  personId: string | null,
): Promise<InviteCode> {
  assertCreatorRights(write);
  await deactivateInviteCodes(write, 'reset', matchSharedCode(personId));
  return findOrCreateInviteCode(write, personId);
}
