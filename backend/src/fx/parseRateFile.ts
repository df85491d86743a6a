import { calendarDateSchema, currencySchema } from '@tallygrove/core/api/primitiveSchemas';
import { KNOWN_CURRENCIES } from '@tallygrove/core/money/currencies';
import { z } from 'zod';
import { ConfigError } from '../config.ts';
import type { DailyRates } from './dailyRates.ts';

const ECB_BASE_CURRENCY = 'EUR';
const ECB_MISSING_VALUES = ['', 'N/A'];

interface RateFile {
  days: DailyRates[];
  /** Codes that have rates but are not currencies of the app, such as XAU or CYP. */
  skippedCodes: string[];
}

const dailyRatesSchema = z.object({
  base: currencySchema,
  date: calendarDateSchema,
  rates: z.record(z.string(), z.number().positive()),
});

function parseDailyRates(value: unknown, location: string): DailyRates {
  const result = dailyRatesSchema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `  ${path.join('.')}: ${message}`,
  );
  throw new ConfigError([`Invalid rates in ${location}:`, ...problems].join('\n'));
}

function parseJsonRates(text: string): DailyRates[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new ConfigError(`The rates are not valid JSON (${String(error)})`);
  }
  const entries: unknown[] = Array.isArray(json) ? json : [json];
  return entries.map((entry, index) => parseDailyRates(entry, `entry ${index + 1}`));
}

/** The ECB quotes no cell, and ends each line with a comma. */
function parseEcbRates(text: string): DailyRates[] {
  const [header = [], ...rows] = text
    .split('\n')
    .map((line) => line.split(',').map((cell) => cell.trim()));
  const codes = header.slice(1);
  return rows.map(([date, ...cells], rowIndex) => {
    const location = `line ${rowIndex + 2}`;
    if (cells.length !== codes.length) {
      throw new ConfigError(
        `Invalid rates in ${location}: found ${cells.length + 1} cells, expected ${header.length}`,
      );
    }
    const rates = cells.flatMap((cell, index) =>
      ECB_MISSING_VALUES.includes(cell) ? [] : [[codes[index], Number(cell)]],
    );
    return parseDailyRates(
      { base: ECB_BASE_CURRENCY, date, rates: Object.fromEntries(rates) },
      location,
    );
  });
}

function parseDays(text: string): DailyRates[] {
  if (text.startsWith('{') || text.startsWith('[')) return parseJsonRates(text);
  if (text.startsWith('Date,')) return parseEcbRates(text);
  throw new ConfigError(
    'The rates must be JSON, or the unzipped ECB history CSV, which starts with "Date,"',
  );
}

function assertUniqueDays(days: DailyRates[]): void {
  const keys = new Set<string>();
  for (const { base, date } of days) {
    const key = `${base} ${date}`;
    if (keys.has(key))
      throw new ConfigError(`The rates list base (${base}) on date (${date}) twice`);
    keys.add(key);
  }
}

function omitUnusableRates({ base, date, rates }: DailyRates): DailyRates {
  const usableRates = Object.entries(rates).filter(
    ([quote]) => quote !== base && KNOWN_CURRENCIES.has(quote),
  );
  return { base, date, rates: Object.fromEntries(usableRates) };
}

/**
 * Parses the ECB's history CSV, or JSON with one `{ base, date, rates }` object or an array of them.
 * Throws a ConfigError that locates the first fault.
 */
export function parseRateFile(text: string): RateFile {
  // `trim` also removes a byte-order mark.
  const parsedDays = parseDays(text.trim());
  assertUniqueDays(parsedDays);
  const days = parsedDays.map(omitUnusableRates);
  if (days.every(({ rates }) => Object.keys(rates).length === 0)) {
    throw new ConfigError('The rates include no ISO 4217 currency');
  }
  const codes = new Set(parsedDays.flatMap(({ rates }) => Object.keys(rates)));
  return { days, skippedCodes: [...codes].filter((code) => !KNOWN_CURRENCIES.has(code)) };
}
