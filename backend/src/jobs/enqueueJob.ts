import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import type { MailMessage } from '../mail/mailer.ts';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- graphile-worker reads payload types from this namespace.
  namespace GraphileWorker {
    interface Tasks {
      sendMail: MailMessage;
      sendActivityPush: { groupId: string; eventId: string };
      createDueCopies: Record<string, never>;
    }
  }
}

const MAX_JOB_ATTEMPTS = 10;

/** When `db` is a transaction, the job runs only if that transaction commits. */
export async function enqueueJob<Name extends keyof GraphileWorker.Tasks>(
  db: Database,
  name: Name,
  payload: GraphileWorker.Tasks[Name],
): Promise<void> {
  await db.execute(
    sql`select 1 from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_JOB_ATTEMPTS})`,
  );
}
