import type { User } from './api/userSchemas.ts';

/** A stored `isPro` flag counts only until `proExpiresAt`. */
export function isProActive(
  { isPro, proExpiresAt }: Pick<User, 'isPro' | 'proExpiresAt'>,
  now: Date,
): boolean {
  return isPro && proExpiresAt !== null && new Date(proExpiresAt) > now;
}
