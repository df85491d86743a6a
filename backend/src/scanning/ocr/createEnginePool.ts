import { createOcrEngine, type OcrEngine } from './createOcrEngine.ts';

export interface EnginePool {
  /** Lends an engine to `task`. When `signal` aborts, terminates it and rejects with the reason. */
  runWithEngine<Result>(
    signal: AbortSignal,
    task: (engine: OcrEngine) => Promise<Result>,
  ): Promise<Result>;
  terminateIdleEngines(): Promise<void>;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason), { once: true });
  });
}

/** Starts engines on demand and reuses them. The caller bounds how many tasks run at once. */
export function createEnginePool(): EnginePool {
  const idleEngines: OcrEngine[] = [];

  return {
    async runWithEngine<Result>(
      signal: AbortSignal,
      task: (engine: OcrEngine) => Promise<Result>,
    ): Promise<Result> {
      signal.throwIfAborted();
      const pendingEngine = Promise.resolve(idleEngines.pop() ?? createOcrEngine());
      try {
        const result = await Promise.race([pendingEngine.then(task), rejectOnAbort(signal)]);
        idleEngines.push(await pendingEngine);
        return result;
      } catch (error) {
        // An engine that is still starting can be terminated only afterwards, so this is not
        // awaited. One that failed to start has nothing to terminate.
        void pendingEngine.then(
          (engine) => engine.terminate(),
          () => undefined,
        );
        throw error;
      }
    },
    async terminateIdleEngines(): Promise<void> {
      await Promise.all(idleEngines.splice(0).map((engine) => engine.terminate()));
    },
  };
}
