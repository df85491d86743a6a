import { hash } from '@node-rs/argon2';
import { createSession } from '@tallygrove/backend/auth/sessions';
import { saveFxRates } from '@tallygrove/backend/fx/saveFxRates';
import { lockGroup } from '@tallygrove/backend/groups/lockGroup';
import { addMembership } from '@tallygrove/backend/groups/memberships';
import { insertPerson } from '@tallygrove/backend/groups/personQueries';
import { runWrite } from '@tallygrove/backend/sync/runWrite';
import {
  findOrCreateUser,
  getUserRow,
  toUser,
  updateUser,
} from '@tallygrove/backend/users/userQueries';
import { buildUserPerson } from '@tallygrove/core/groups/buildPerson';
import { addYears } from 'date-fns/addYears';
import { uuidv7 } from 'uuidv7';
import type { DevServer } from '../server/startDevServer.ts';
import type { TestControl } from './testControl.ts';
import { generateTestEmail } from './testUser.ts';

export function createTestControl({
  url,
  dependencies,
  mailer,
  pushSender,
}: DevServer): TestControl {
  const { db } = dependencies;
  return {
    async createAccount({ email = generateTestEmail(), name = 'Ana', password, ...fields }) {
      const { id } = await findOrCreateUser(db, email);
      const passwordHash = password ? await hash(password) : null;
      const proExpiresAt = fields.isPro ? addYears(new Date(), 1).toISOString() : null;
      const row = await runWrite(dependencies, (write) =>
        updateUser(write, id, { name, passwordHash, proExpiresAt, ...fields }),
      );
      return { apiUrl: url, user: toUser(row), token: await createSession(db, id) };
    },
    addMember: (groupId, inviterUserId, userId) =>
      runWrite(dependencies, async (write) => {
        const groupWrite = await lockGroup(write, inviterUserId, groupId);
        const person = buildUserPerson(groupId, uuidv7(), await getUserRow(write.db, userId));
        await insertPerson(groupWrite, person);
        await addMembership(groupWrite, userId, person.id);
        return person.id;
      }),
    saveFxRates: (days) => saveFxRates(db, days),
    listMail: async (email) => mailer.messages.filter(({ to }) => to === email),
    listPushEvents: async (userId) =>
      pushSender.messages.filter((message) => message.userId === userId).map(({ event }) => event),
    listDeviceTokens: async (userId) =>
      [...pushSender.tokensBySessionId.values()].filter((token) => token.userId === userId),
  };
}
