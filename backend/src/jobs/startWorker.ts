import {
  Logger as WorkerLogger,
  run,
  type RunnerOptions,
  type Task,
  type TaskList,
} from 'graphile-worker';
import { refreshSubscriptions } from '../billing/refreshSubscriptions.ts';
import { unwrapQueryError } from '../db/unwrapQueryError.ts';
import type { Dependencies } from '../dependencies.ts';
import { importFxFeed } from '../fx/importFxFeed.ts';
import { deleteUnusedImages } from '../images/deleteUnusedImages.ts';
import { expirePendingPayments } from '../payments/expirePendingPayments.ts';
import { purgeExpiredData } from '../purge/purgeExpiredData.ts';
import { sendActivityPush } from '../push/sendActivityPush.ts';
import { createDueCopies } from '../recurring/createDueCopies.ts';

const RUNNER_CONCURRENCY = 3;

/** Times are UTC. */
const CRONTAB = `
*/15 * * * * createDueCopies
*/5 * * * * expirePendingPayments
20 * * * * refreshSubscriptions
10 3 * * * purgeExpiredData ?fill=1d
40 * * * * deleteUnusedImages
30 16 * * * importFxFeed ?fill=1d
`;

/** graphile-worker logs and stores a failed job's error, which must not hold SQL or parameters. */
function createTask<Name extends string>(runJob: Task<Name>): Task<Name> {
  return async (payload, helpers) => {
    try {
      await runJob(payload, helpers);
    } catch (error) {
      throw unwrapQueryError(error);
    }
  };
}

function createScheduledTasks(dependencies: Dependencies): TaskList {
  return {
    createDueCopies: createTask(() => createDueCopies(dependencies, new Date())),
    expirePendingPayments: createTask(() => expirePendingPayments(dependencies, new Date())),
    refreshSubscriptions: createTask(() => refreshSubscriptions(dependencies, new Date())),
    purgeExpiredData: createTask(() => purgeExpiredData(dependencies, new Date())),
    deleteUnusedImages: createTask(() => deleteUnusedImages(dependencies, new Date())),
    importFxFeed: createTask(() => importFxFeed(dependencies)),
  };
}

/** Mail and push each have their own runner, so an outage of either delays no other job. */
export async function startWorker(
  dependencies: Dependencies,
): Promise<{ stop(): Promise<unknown> }> {
  const { pool, logger, mailer } = dependencies;
  const options: RunnerOptions = {
    pgPool: pool,
    concurrency: RUNNER_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  };
  const mailTasks = { sendMail: createTask<'sendMail'>((message) => mailer.send(message)) };
  const pushTasks = {
    sendActivityPush: createTask<'sendActivityPush'>((payload) =>
      sendActivityPush(dependencies, payload),
    ),
  };

  const runners = await Promise.all([
    run({ ...options, taskList: createScheduledTasks(dependencies), crontab: CRONTAB }),
    run({ ...options, taskList: mailTasks, parsedCronItems: [] }),
    run({ ...options, taskList: pushTasks, parsedCronItems: [] }),
  ]);
  return { stop: () => Promise.all(runners.map((runner) => runner.stop())) };
}
