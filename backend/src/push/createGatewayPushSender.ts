import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { sessions } from '../auth/tables.ts';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { postSignedJson } from '../http/postSignedJson.ts';
import type { PushSender } from './pushSender.ts';
import { deviceTokens } from './tables.ts';

const gatewayResponseSchema = z.object({ invalidTokens: z.array(z.string()).default([]) });

const getDevicesQuery = memoizeQuery((db) =>
  db
    .select({ token: deviceTokens.token, platform: deviceTokens.platform })
    .from(deviceTokens)
    .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
    .where(
      and(eq(deviceTokens.userId, sql.placeholder('userId')), gt(sessions.expiresAt, sql`now()`)),
    )
    .prepare('list_user_devices'),
);

/** A gateway may answer with JSON that lists the tokens of devices that no longer have the app. */
async function readInvalidTokens(response: Response): Promise<string[]> {
  const body = await response.text();
  if (!body || !response.headers.get('content-type')?.includes('application/json')) return [];
  return gatewayResponseSchema.parse(JSON.parse(body)).invalidTokens;
}

/** Stores device tokens, and posts each notification with its devices to the operator's gateway. */
export function createGatewayPushSender(
  db: Database,
  gatewayUrl: string,
  secret: string,
): PushSender {
  return {
    register: (deviceToken) =>
      db.transaction(async (transaction) => {
        // The lock makes a concurrent sign-out wait, and finds no row after a finished one.
        const [session] = await transaction
          .select({ id: sessions.id })
          .from(sessions)
          .where(eq(sessions.id, deviceToken.sessionId))
          .for('no key update');
        if (!session) return;
        await transaction
          .delete(deviceTokens)
          .where(eq(deviceTokens.sessionId, deviceToken.sessionId));
        await transaction
          .insert(deviceTokens)
          .values(deviceToken)
          .onConflictDoUpdate({ target: deviceTokens.token, set: deviceToken });
      }),

    async unregister(sessionId) {
      await db.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId));
    },

    async send(userId, { id, title, body, path }) {
      const devices = await getDevicesQuery(db).execute({ userId });
      if (devices.length === 0) return;

      const payload = { devices, title, body, data: { path } };
      const invalidTokens = await readInvalidTokens(
        await postSignedJson(gatewayUrl, secret, id, payload),
      );
      if (invalidTokens.length === 0) return;
      await db
        .delete(deviceTokens)
        .where(and(eq(deviceTokens.userId, userId), inArray(deviceTokens.token, invalidTokens)));
    },
  };
}
