import { expect, it } from 'vitest';
import { formatInviteCode, parseInviteCode } from './inviteCode.ts';

it.each([
  'ABCD2345',
  ' abcd 2345\n',
  'abcd-2345',
  'https://tallygrove.example/join/ABCD2345?source=chat',
  'tallygrove://join/abcd2345',
  'Join “Flat” on Tallygrove: https://tallygrove.example/join/ABCD2345\nOr tap Join.',
])('extracts the code from %j', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});

it.each(['', 'ABCD234', 'ABCD23456', 'ÄBCD2345', 'https://tallygrove.example/join/ABCD23456'])(
  'returns null for %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

it('formats a code in two halves', () => {
  expect(formatInviteCode('ABCD2345')).toBe('ABCD 2345');
});
