import { DomainError } from '@tallygrove/core/errors';

/** Above any request that the app sends. The largest expense has about 22,000 values. */
const MAX_VALUE_COUNT = 50_000;

/**
 * Bounds the number of values in a parsed JSON `body`. Zod allocates an issue for each fault, so 1 MB
 * of empty objects would cost seconds of the event loop and hundreds of megabytes.
 */
export function assertValueCount(body: unknown): void {
  if (Buffer.isBuffer(body)) return;
  // A queue, because the nesting of `body` can exceed the call stack.
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const children = Object.values(value);
    if (values.length + children.length > MAX_VALUE_COUNT) {
      throw new DomainError(
        'payload_too_large',
        `body must not exceed ${MAX_VALUE_COUNT} JSON values`,
      );
    }
    for (const child of children) values.push(child);
  }
}
