import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTesseractScanner, type TesseractScannerOptions } from './createTesseractScanner.ts';

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf',
);
const LABELS = ['Tomato Soup', 'Roast Chicken', 'Lemonade', 'Subtotal', 'Tax', 'Total'];
const AMOUNTS = ['6.50', '18.90', '3.25', '28.65', '2.30', '30.95'];
const EXPECTED_SCAN = {
  items: [
    { name: 'Tomato Soup', amountMinor: 650 },
    { name: 'Roast Chicken', amountMinor: 1890 },
    { name: 'Lemonade', amountMinor: 325 },
  ],
  totalMinor: 3095,
  isConfident: true,
};

function createCanvas(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: '#f2eee4' } });
}

function drawColumn(texts: string[], left: number) {
  return texts.map((text, index) => ({
    input: { text: { text, font: 'Figtree Medium 28', fontfile: FONT_FILE, rgba: true } },
    left,
    top: 60 + index * 48,
  }));
}

function createScanner(options: Partial<TesseractScannerOptions> = {}) {
  const scanner = createTesseractScanner({ concurrency: 1, timeoutMs: 50_000, ...options });
  onTestFinished(() => scanner.close());
  return scanner;
}

/** Resolves when a worker thread has been sent an image. */
function waitForRecognition() {
  const { postMessage } = Worker.prototype;
  return new Promise<Worker>((resolve) => {
    vi.spyOn(Worker.prototype, 'postMessage').mockImplementation(function (this: Worker, message) {
      postMessage.call(this, message);
      if (message.action === 'recognize') resolve(this);
    });
  });
}

/** Lets the timeout expire while the worker thread is recognizing. */
async function expireScan(scanner: ReturnType<typeof createScanner>) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const pendingWorker = waitForRecognition();
  const pendingError = scanner.scan(receipt, 'USD').catch((error) => error);
  const worker = await pendingWorker;
  vi.runOnlyPendingTimers();
  const error = await pendingError;
  vi.useRealTimers();
  return { worker, error };
}

const receipt = await createCanvas(560, 400)
  .composite([...drawColumn(LABELS, 50), ...drawColumn(AMOUNTS, 420)])
  .jpeg()
  .toBuffer();
const blankPhoto = await createCanvas(1, 1).png().toBuffer();

afterEach(() => {
  vi.restoreAllMocks();
});

describe('recognition', () => {
  it('reads a tilted receipt on a dark table', async () => {
    const photo = await sharp(receipt).rotate(5, { background: '#30241c' }).toBuffer();

    expect(await createScanner().scan(photo, 'USD')).toEqual(EXPECTED_SCAN);
  });

  it('reads a receipt that lies sideways', async () => {
    const photo = await sharp(receipt).rotate(270).toBuffer();

    expect(await createScanner().scan(photo, 'USD')).toEqual(EXPECTED_SCAN);
  });

  it('returns an empty scan for a photo without text', async () => {
    expect(await createScanner().scan(blankPhoto, 'USD')).toEqual({
      items: [],
      totalMinor: null,
      isConfident: false,
    });
  });
});

describe('image validation', () => {
  it.each([
    ['an empty buffer', Buffer.alloc(0)],
    ['text', Buffer.from('not an image')],
    ['a truncated JPEG', receipt.subarray(0, receipt.length / 2)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('refuses %s with image_invalid', async (_description, image) => {
    await expect(createScanner().scan(image, 'USD')).rejects.toMatchObject({
      code: 'image_invalid',
    });
  });

  it('refuses more than 50 megapixels with image_too_large', async () => {
    const image = await createCanvas(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer();

    await expect(createScanner().scan(image, 'USD')).rejects.toMatchObject({
      code: 'image_too_large',
    });
  });

  it('refuses more than 15 MB with image_too_large', async () => {
    const image = Buffer.alloc(15 * 1024 ** 2 + 1);

    await expect(createScanner().scan(image, 'USD')).rejects.toMatchObject({
      code: 'image_too_large',
    });
  });
});

describe('timeout', () => {
  it('rejects with scan_timeout and terminates the worker thread', async () => {
    const { worker, error } = await expireScan(createScanner());

    expect(error).toMatchObject({ code: 'scan_timeout' });
    await expect.poll(() => worker.threadId, { timeout: 10_000 }).toBe(-1);
  });

  it('runs the next scan on a new worker thread', async () => {
    const scanner = createScanner({ maxQueueLength: 0 });
    await expireScan(scanner);

    expect(await scanner.scan(receipt, 'USD')).toEqual(EXPECTED_SCAN);
  });
});

describe('queue', () => {
  it('refuses a scan with rate_limited when the queue is full', async () => {
    const scanner = createScanner({ maxQueueLength: 1 });
    void Promise.allSettled([scanner.scan(receipt, 'USD'), scanner.scan(receipt, 'USD')]);

    await expect(scanner.scan(receipt, 'USD')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('rejects running and queued scans on close', async () => {
    const scanner = createScanner();
    const results = Promise.allSettled([
      scanner.scan(receipt, 'USD'),
      scanner.scan(receipt, 'USD'),
    ]);
    await waitForRecognition();

    await scanner.close();

    expect(await results).toMatchObject([
      { reason: { code: 'service_unavailable' } },
      { reason: { code: 'service_unavailable' } },
    ]);
  });

  it('refuses a scan after close', async () => {
    const scanner = createScanner();
    await scanner.close();

    await expect(scanner.scan(receipt, 'USD')).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });
});
