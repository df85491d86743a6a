import {
  Logger as WorkerLogger,
  run,
  type Runner,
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

const WORKER_CONCURRENCY = 4;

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

function createTaskList(dependencies: Dependencies): TaskList {
  return {
    sendMail: createTask<'sendMail'>((message) => dependencies.mailer.send(message)),
    sendActivityPush: createTask<'sendActivityPush'>((payload) =>
      sendActivityPush(dependencies, payload),
    ),
    createDueCopies: createTask(() => createDueCopies(dependencies, new Date())),
    expirePendingPayments: createTask(() => expirePendingPayments(dependencies, new Date())),
    refreshSubscriptions: createTask(() => refreshSubscriptions(dependencies, new Date())),
    purgeExpiredData: createTask(() => purgeExpiredData(dependencies, new Date())),
    deleteUnusedImages: createTask(() => deleteUnusedImages(dependencies, new Date())),
    importFxFeed: createTask(() => importFxFeed(dependencies)),
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const { pool, logger } = dependencies;
  return run({
    pgPool: pool,
    concurrency: WORKER_CONCURRENCY,
    taskList: createTaskList(dependencies),
    crontab: CRONTAB,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}
