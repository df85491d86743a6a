const ZERO_WIDTH_SPACE = '\u200B';

/** For display only: lets an address that is too long for its line wrap at the `@`. */
export function formatWrappingEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
