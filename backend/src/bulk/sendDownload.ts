import { finished, Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

const STALL_TIMEOUT_MS = 15_000;
/** Ends a download whose client reads just often enough to avoid the stall timeout. */
const TOTAL_TIMEOUT_MS = 10 * 60_000;

export interface Download {
  fileName: string;
  contentType: string;
  chunks: AsyncIterable<string>;
}

/** Formats the header of RFC 6266, with an ASCII name for clients that ignore `filename*`. */
function formatContentDisposition(fileName: string): string {
  const asciiName = fileName.replace(/[^\w.-]/g, '_');
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename="${asciiName}"; filename*=UTF-8''${encodedName}`;
}

/**
 * Streams `chunks` with backpressure. Resolves once their iterator has ended or was closed by a
 * disconnect or a timeout, so the caller can then end the transaction that it reads from.
 */
export function sendDownload(
  reply: FastifyReply,
  { fileName, contentType, chunks }: Download,
  stallTimeoutMs = STALL_TIMEOUT_MS,
): Promise<void> {
  const body = Readable.from(chunks, { objectMode: false });
  const abortResponse = (): void => void reply.raw.destroy();
  const totalTimer = setTimeout(abortResponse, TOTAL_TIMEOUT_MS);
  reply.raw.setTimeout(stallTimeoutMs, abortResponse);
  finished(reply.raw, () => {
    clearTimeout(totalTimer);
    body.destroy();
  });

  // Fastify logs an error of `body` and aborts the response, so a partial file never looks complete.
  reply
    .type(contentType)
    .header('Content-Disposition', formatContentDisposition(fileName))
    .header('Cache-Control', 'no-store')
    .send(body);
  return new Promise((resolve) => body.once('close', resolve));
}
