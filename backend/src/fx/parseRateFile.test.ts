import { expect, it } from 'vitest';
import { parseRateFile } from './parseRateFile.ts';

const DAY = { base: 'USD', date: '2024-01-05', rates: { MAD: 9.95 } };

it('parses the ECB history CSV without its missing values', () => {
  const text =
    '\uFEFFDate,USD,JPY,RUB,\r\n2024-01-05,1.0921,158.57,N/A,\r\n2022-03-01,1.1162,128.15,117.201,\r\n';

  expect(parseRateFile(text).days).toEqual([
    { base: 'EUR', date: '2024-01-05', rates: { USD: 1.0921, JPY: 158.57 } },
    { base: 'EUR', date: '2022-03-01', rates: { USD: 1.1162, JPY: 128.15, RUB: 117.201 } },
  ]);
});

it.each([
  ['object', DAY],
  ['array', [DAY]],
])('parses a JSON %s', (_shape, json) => {
  expect(parseRateFile(JSON.stringify(json)).days).toEqual([DAY]);
});

it('omits the base, and reports the codes that are not currencies', () => {
  const text = JSON.stringify({ ...DAY, rates: { USD: 1, MAD: 9.95, XAU: 0.0005 } });

  expect(parseRateFile(text)).toEqual({ days: [DAY], skippedCodes: ['XAU'] });
});

it.each([
  ['an empty file', '', 'must be JSON, or the unzipped ECB history CSV'],
  ['a header without rows', 'Date,USD,', 'include no ISO 4217 currency'],
  [
    'a cell that is not a number',
    'Date,USD,\n2024-01-05,1.09,\n2024-01-04,abc,',
    'line 3:\n  rates.USD',
  ],
  ['a truncated line', 'Date,USD,JPY,\n2024-01-05,1.09,15', 'line 2: found 3 cells, expected 4'],
  ['a date that does not exist', 'Date,USD,\n2024-02-30,1.09,', 'line 2:\n  date'],
  ['truncated JSON', '{"base":', 'not valid JSON'],
  ['a rate of zero', JSON.stringify({ ...DAY, rates: { MAD: 0 } }), 'entry 1:\n  rates.MAD'],
  [
    'an unknown base',
    JSON.stringify({ ...DAY, base: 'ABC' }),
    'base: must be an ISO 4217 currency code',
  ],
  ['a repeated day', JSON.stringify([DAY, DAY]), 'base (USD) on date (2024-01-05) twice'],
])('refuses %s', (_fault, text, expectedMessage) => {
  expect(() => parseRateFile(text)).toThrow(expectedMessage);
});
