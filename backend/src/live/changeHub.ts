import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from 'pino';

/** Carries "this user's data changed" hints between instances. A lost hint only delays a sync. */
export interface ChangeHub {
  publish(userIds: Iterable<string>): void;
  /** Returns the function that unsubscribes. */
  subscribe(userId: string, listener: () => void): () => void;
  close(): Promise<void>;
}

const CHANNEL = 'tallygrove_changes';
const PUBLISH_INTERVAL_MS = 50;
const RECONNECT_DELAY_MS = 500;

export function createChangeHub(pool: pg.Pool, logger: Logger): ChangeHub {
  const emitter = new EventEmitter().setMaxListeners(0);
  const unpublishedUserIds = new Set<string>();
  const shutdown = new AbortController();

  // NOTIFY takes a database-wide lock at commit, so hints are batched outside the write transactions.
  async function flushHints(): Promise<void> {
    if (unpublishedUserIds.size === 0) return;
    const userIds = [...unpublishedUserIds];
    unpublishedUserIds.clear();
    try {
      await pool.query('select pg_notify($1, user_id) from unnest($2::text[]) user_id', [
        CHANNEL,
        userIds,
      ]);
    } catch (error) {
      logger.warn({ err: error }, 'failed to publish change hints');
    }
  }

  async function listenUntilDisconnected(): Promise<void> {
    const client = await pool.connect();
    try {
      client.on('notification', ({ payload = '' }) => emitter.emit(payload));
      await client.query(`listen ${CHANNEL}`);
      // Hints published while no connection was listening are lost, so every subscriber gets one.
      for (const userId of emitter.eventNames()) emitter.emit(userId);
      await once(client, 'end', { signal: shutdown.signal });
    } finally {
      client.release(true);
    }
  }

  async function listenUntilShutdown(): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        await listenUntilDisconnected();
      } catch (error) {
        if (shutdown.signal.aborted) return;
        logger.warn({ err: error }, 'change listener disconnected');
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  const publishTimer = setInterval(flushHints, PUBLISH_INTERVAL_MS);
  const listenLoop = listenUntilShutdown();

  return {
    publish(userIds) {
      for (const userId of userIds) unpublishedUserIds.add(userId);
    },
    subscribe(userId, listener) {
      emitter.on(userId, listener);
      return () => emitter.off(userId, listener);
    },
    async close() {
      clearInterval(publishTimer);
      shutdown.abort();
      await Promise.all([flushHints(), listenLoop]);
    },
  };
}
