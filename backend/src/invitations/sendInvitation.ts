import { DomainError } from '@tallygrove/core/errors';
import { buildInviteUrl } from '@tallygrove/core/groups/inviteCode';
import type { Language } from '@tallygrove/core/languages';
import { and, eq, ne } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { type AttemptLimit, consumeAttempt } from '../auth/attemptLimits.ts';
import { getActorUserId, type GroupWrite } from '../groups/lockGroup.ts';
import { lockUsers } from '../groups/lockUsers.ts';
import { getActivePlaceholder, updatePerson } from '../groups/personQueries.ts';
import { getTranslator } from '../i18n/getTranslator.ts';
import { enqueueJob } from '../jobs/enqueueJob.ts';
import type { MailMessage } from '../mail/mailer.ts';
import { findUserByEmail, getUserRow } from '../users/userQueries.ts';
import {
  closeInvitations,
  invalidateInvitationLists,
  listInvitedEmails,
} from './groupInvitations.ts';
import { insertInviteCode } from './inviteCodes.ts';
import { invitations } from './tables.ts';

const MINUTES_PER_DAY = 24 * 60;
const SENDER_LIMIT: AttemptLimit = {
  name: 'invitation',
  maxAttemptCount: 100,
  windowMinutes: MINUTES_PER_DAY,
};
/** Counted per sender, so that nobody can exhaust the limit of someone else's address. */
const RECIPIENT_LIMIT: AttemptLimit = {
  name: 'invitation_to_address',
  maxAttemptCount: 5,
  windowMinutes: MINUTES_PER_DAY,
};

function buildInvitationMail(
  { group, actor, publicUrl }: GroupWrite,
  email: string,
  code: string,
  language: Language,
): MailMessage {
  const t = getTranslator(language);
  const kind = group.isPrivatePair ? 'friend' : 'group';
  const values = {
    inviterName: actor.name,
    groupName: group.name,
    code,
    url: buildInviteUrl(publicUrl, code),
  };
  return {
    to: email,
    subject: t(`invitations.${kind}Subject`, values),
    text: `${t(`invitations.${kind}Introduction`, values)}\n\n${t('invitations.instructions', values)}`,
  };
}

/** Reuses the placeholder's open invitation, so that the link in an earlier email keeps working. */
async function findOrCreateInvitation(
  { db, group, actor, now }: GroupWrite,
  personId: string,
  email: string,
): Promise<string> {
  const [existing] = await db
    .select()
    .from(invitations)
    .where(
      and(
        eq(invitations.groupId, group.id),
        eq(invitations.personId, personId),
        eq(invitations.email, email),
      ),
    );
  if (existing) return existing.id;

  const id = uuidv7();
  await db.insert(invitations).values({
    groupId: group.id,
    id,
    personId,
    email,
    inviterId: actor.id,
    inviterName: actor.name,
    createdAt: now,
  });
  return id;
}

/** Invites `email` to become a placeholder. Throws `rate_limited` before it stores the invitation. */
async function sendInvitation(write: GroupWrite, personId: string, email: string): Promise<void> {
  const { db } = write;
  const inviter = await getUserRow(db, getActorUserId(write));
  // Lock order: users before attempt counters.
  await invalidateInvitationLists(write, [email]);
  await consumeAttempt(db, SENDER_LIMIT, inviter.id);
  await consumeAttempt(db, RECIPIENT_LIMIT, `${inviter.id}:${email}`);

  const invitationId = await findOrCreateInvitation(write, personId, email);
  const code = await insertInviteCode(write, { personId, invitationId });
  const { language } = (await findUserByEmail(db, email)) ?? inviter;
  await enqueueJob(db, 'sendMail', buildInvitationMail(write, email, code, language));
}

/**
 * Skips the invitation past the rate limit, because a 429 would block the device's mutation queue
 * until the window ends. `getInviteStatus` reports the placeholder, so the app can offer a retry.
 */
export async function sendInvitationWithinLimit(
  write: GroupWrite,
  personId: string,
  email: string,
): Promise<void> {
  try {
    await sendInvitation(write, personId, email);
  } catch (error) {
    if (!(error instanceof DomainError && error.code === 'rate_limited')) throw error;
  }
}

/** Invites an existing placeholder, and withdraws its invitation to any other address. */
export async function invitePlaceholder(
  write: GroupWrite,
  personId: string,
  email: string,
): Promise<void> {
  const placeholder = getActivePlaceholder(write, personId);
  await lockUsers(write, { emails: [email, ...(await listInvitedEmails(write))] });
  await closeInvitations(
    write,
    and(eq(invitations.personId, personId), ne(invitations.email, email)),
  );
  await updatePerson(write, { ...placeholder, email });
  await sendInvitation(write, personId, email);
}
