import type { NewPerson } from '../api/groupSchemas.ts';
import { isEmailAddress } from '../isEmailAddress.ts';
import { LIMITS } from '../limits.ts';

export type MemberInput = Pick<NewPerson, 'name' | 'email'>;

export type MemberInputErrorCode =
  'empty' | 'email_invalid' | 'name_too_long' | 'duplicate_name' | 'duplicate_email';

type MemberInputResult =
  { ok: true; member: MemberInput } | { ok: false; errorCode: MemberInputErrorCode };

/** `ben.okafor+bills@example.com` becomes `Ben Okafor`. */
export function deriveNameFromEmail(email: string): string {
  const words = email
    .replace(/[+@].*/, '')
    .split(/[._-]/)
    .filter(Boolean);
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return (name || email).slice(0, LIMITS.nameLength);
}

/** Parses a name, an email address, or both, as in `Ben <ben@example.com>`. */
export function parseMemberInput(text: string, members: readonly MemberInput[]): MemberInputResult {
  const words = text.trim().split(/\s+/);
  const emailWord = words.find((word) => word.includes('@'));
  const email = emailWord?.replace(/^<|>$/g, '').toLowerCase() ?? null;
  const typedName = words.filter((word) => word !== emailWord).join(' ');
  if (email !== null && (!isEmailAddress(email) || typedName.includes('@')))
    return { ok: false, errorCode: 'email_invalid' };
  if (email !== null && members.some((member) => member.email === email))
    return { ok: false, errorCode: 'duplicate_email' };

  const name = email !== null && typedName === '' ? deriveNameFromEmail(email) : typedName;
  if (name === '') return { ok: false, errorCode: 'empty' };
  if (name.length > LIMITS.nameLength) return { ok: false, errorCode: 'name_too_long' };
  if (members.some((member) => member.name.toLowerCase() === name.toLowerCase()))
    return { ok: false, errorCode: 'duplicate_name' };
  return { ok: true, member: { name, email } };
}
