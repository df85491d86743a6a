import { expect, it } from 'vitest';
import { parseMemberInput } from './parseMemberInput.ts';

it.each([
  ['  Ben   Okafor ', 'Ben Okafor', null],
  ['Ben.okafor+bills@Example.com', 'Ben Okafor', 'ben.okafor+bills@example.com'],
  ['Benny ben@example.com', 'Benny', 'ben@example.com'],
  ['Ben Okafor <ben@example.com>', 'Ben Okafor', 'ben@example.com'],
  ['_@example.com', '_@example.com', '_@example.com'],
])('parses %j', (text, name, email) => {
  expect(parseMemberInput(text, [])).toEqual({ ok: true, member: { name, email } });
});

it.each([
  ['empty', '  '],
  ['email_invalid', 'ben@example'],
  ['email_invalid', 'ben@example.com cleo@example.com'],
  ['name_too_long', 'x'.repeat(61)],
  ['duplicate_name', 'ana'],
  ['duplicate_email', 'Annie ANA@example.com'],
])('returns %s for %j', (errorCode, text) => {
  const members = [{ name: 'Ana', email: 'ana@example.com' }];

  expect(parseMemberInput(text, members)).toEqual({ ok: false, errorCode });
});
