import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { addDays } from 'date-fns/addDays';
import { afterAll, expect, it } from 'vitest';
import { consumeAttempt } from '../auth/attemptLimits.ts';
import { attemptCounters } from '../auth/tables.ts';
import { purgeExpiredData } from './purgeExpiredData.ts';

const LIMIT = { name: 'test', maxAttemptCount: 5, windowMinutes: 1 };

const server = await startTestServer();
const { db } = server.dependencies;
afterAll(server.close);

it('deletes expired attempt counters without waiting for one that a write has locked', async () => {
  await consumeAttempt(db, LIMIT, 'unlocked');
  await consumeAttempt(db, LIMIT, 'locked');

  await db.transaction(async (transaction) => {
    await consumeAttempt(transaction, LIMIT, 'locked');
    await purgeExpiredData(server.dependencies, addDays(new Date(), 1));
  });

  expect(await db.select().from(attemptCounters)).toMatchObject([{ key: 'test:locked' }]);
});
