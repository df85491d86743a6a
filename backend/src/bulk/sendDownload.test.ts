import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { sendDownload } from './sendDownload.ts';

/** Serves `chunks` on loopback and returns the response without reading its body. */
async function requestDownload(chunks: AsyncIterable<string>, stallTimeoutMs?: number) {
  const app = fastify({ forceCloseConnections: true });
  onTestFinished(() => app.close());
  app.get('/', async (_request, reply) => {
    await sendDownload(
      reply,
      { fileName: "Ana's (2).csv", contentType: 'text/csv', chunks },
      stallTimeoutMs,
    );
    return reply;
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const response: IncomingMessage = (await once(get(url), 'response'))[0];
  return response;
}

it('closes the source when the client stops reading', async () => {
  const handleClose = vi.fn();
  async function* generateEndlessChunks() {
    try {
      while (true) yield await setImmediate('x'.repeat(65_536));
    } finally {
      handleClose();
    }
  }

  await requestDownload(generateEndlessChunks(), 1000);

  await vi.waitFor(() => expect(handleClose).toHaveBeenCalledOnce(), { timeout: 30_000 });
});

it('aborts the response when the source fails after the first chunk', async () => {
  const client = new EventTarget();
  const responseEvent = once(client, 'response');
  async function* generateFailingChunks() {
    yield 'header';
    await responseEvent;
    throw new Error('database connection lost');
  }
  const response = await requestDownload(generateFailingChunks());

  client.dispatchEvent(new Event('response'));

  await expect(readText(response)).rejects.toThrow('aborted');
});

it('percent-encodes the characters that RFC 8187 reserves in the file name', async () => {
  async function* generateChunks() {
    yield 'header';
  }

  const { headers } = await requestDownload(generateChunks());

  expect(headers['content-disposition']).toBe(
    `attachment; filename="Ana_s__2_.csv"; filename*=UTF-8''Ana%27s%20%282%29.csv`,
  );
});
