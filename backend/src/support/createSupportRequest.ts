import { uuidv7 } from 'uuidv7';
import { type AttemptLimit, consumeAttempt } from '../auth/attemptLimits.ts';
import type { Dependencies } from '../dependencies.ts';
import { enqueueJob } from '../jobs/enqueueJob.ts';
import { runWrite } from '../sync/runWrite.ts';
import { lockUser } from '../users/userQueries.ts';
import { supportRequests } from './tables.ts';

const SUPPORT_REQUEST_LIMIT: AttemptLimit = {
  name: 'support_request',
  maxAttemptCount: 5,
  windowMinutes: 60,
};

/** Stores the request and enqueues its email to the operator, whose reply goes to the user. */
export function createSupportRequest(
  dependencies: Dependencies,
  userId: string,
  message: string,
): Promise<void> {
  return runWrite(dependencies, async ({ db, now }) => {
    const { name, email, language } = await lockUser(db, userId);
    await consumeAttempt(db, SUPPORT_REQUEST_LIMIT, userId);
    const id = uuidv7();
    await db.insert(supportRequests).values({ id, userId, message, createdAt: now });
    await enqueueJob(db, 'sendMail', {
      to: dependencies.settings.supportEmail,
      replyTo: email,
      subject: `Tallygrove support request ${id}`,
      text: `User id: ${userId}\nEmail: ${email}\nLanguage: ${language}\nName: ${name}\n\n${message}`,
    });
  });
}
