import { expect, it } from 'vitest';
import { parseRate } from './parseRate.ts';

it.each([
  ['0.87', 'en-US', 0.87],
  ['0,87', 'en-US', 0.87],
  [' 0.0000503 ', 'de-DE', 0.0000503],
  ['1.085', 'en-US', 1.085],
  ['16,985.43', 'en-US', 16985.43],
])('parses %j in %s as %d', (text, locale, rate) => {
  expect(parseRate(text, locale)).toEqual({ ok: true, rate });
});

it.each(['', '0', '-1', 'abc', '1e5'])('refuses %j', (text) => {
  expect(parseRate(text, 'en-US')).toEqual({ ok: false, errorCode: 'invalid' });
});

it('refuses a separator that could be a decimal mark or a group separator', () => {
  expect(parseRate('1.085', 'de-DE')).toEqual({ ok: false, errorCode: 'ambiguous_separator' });
});
