import type { ReceiptScan } from '@tallygrove/core/api/scanSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { Semaphore } from 'async-mutex';
import { decodePhoto } from './image/decodePhoto.ts';
import { createEnginePool } from './ocr/createEnginePool.ts';
import type { ReceiptScanner } from './receiptScanner.ts';
import { recognizeReceipt } from './recognizeReceipt.ts';

export interface TesseractScannerOptions {
  /** How many scans run at once, each on its own worker thread. */
  concurrency: number;
  /** The limit for one `scan` call, including its time in the queue. */
  timeoutMs: number;
  /** How many scans may wait for a worker. The default is twice `concurrency`. */
  maxQueueLength?: number;
}

/** No further pass starts after this part of the timeout: an unsure result beats a timeout. */
const RETRY_TIMEOUT_FRACTION = 0.6;

function createClosedError(): DomainError {
  return new DomainError('service_unavailable', 'the receipt scanner is closed');
}

export function createTesseractScanner({
  concurrency,
  timeoutMs,
  maxQueueLength = 2 * concurrency,
}: TesseractScannerOptions): ReceiptScanner {
  const enginePool = createEnginePool();
  const semaphore = new Semaphore(concurrency);
  /** One controller for each running or queued scan. */
  const abortControllers = new Set<AbortController>();
  let isClosed = false;

  function enqueueScan(image: Buffer, currency: string, signal: AbortSignal): Promise<ReceiptScan> {
    const retryDeadlineMs = performance.now() + timeoutMs * RETRY_TIMEOUT_FRACTION;
    const hasTimeLeft = (): boolean => performance.now() < retryDeadlineMs;
    // The queue is FIFO and all timeouts are equal, so the scans ahead always expire first.
    return semaphore.runExclusive(async () => {
      signal.throwIfAborted();
      const photo = await decodePhoto(image);
      return enginePool.runWithEngine(signal, (engine) =>
        recognizeReceipt(engine, photo, currency, hasTimeLeft),
      );
    });
  }

  async function scan(image: Buffer, currency: string): Promise<ReceiptScan> {
    if (isClosed) throw createClosedError();
    if (abortControllers.size >= concurrency + maxQueueLength) {
      throw new DomainError(
        'rate_limited',
        `the scan queue is at maxQueueLength (${maxQueueLength})`,
      );
    }
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort(
        new DomainError('scan_timeout', `the scan exceeded timeoutMs (${timeoutMs})`),
      );
    }, timeoutMs);
    abortControllers.add(controller);
    try {
      return await enqueueScan(image, currency, controller.signal);
    } finally {
      clearTimeout(timer);
      abortControllers.delete(controller);
    }
  }

  async function close(): Promise<void> {
    isClosed = true;
    for (const controller of abortControllers) controller.abort(createClosedError());
    await enginePool.terminateIdleEngines();
  }

  return { scan, close };
}
