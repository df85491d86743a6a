import type { Dependencies } from '../dependencies.ts';
import { parseRateFile } from './parseRateFile.ts';
import { saveFxRates } from './saveFxRates.ts';

const REQUEST_TIMEOUT_MS = 60_000;

/** Imports the operator's feed. A failure leaves the table unchanged, and the worker retries the job. */
export async function importFxFeed({
  db,
  logger,
  settings: { fxFeedUrl },
}: Dependencies): Promise<void> {
  if (!fxFeedUrl) return;
  const response = await fetch(fxFeedUrl, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  // The URL can hold an API key, so the message names only the host.
  if (!response.ok)
    throw new Error(`GET from ${new URL(fxFeedUrl).host} returned status ${response.status}`);
  const { days, skippedCodes } = parseRateFile(await response.text());
  logger.info({ rateCount: await saveFxRates(db, days), skippedCodes }, 'imported exchange rates');
}
