/** Omits 0, 1, I, L and O, which are easily mistaken for each other. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const INVITE_CODE_LENGTH = 8;

/** Wider than the alphabet, so that a mistyped character is reported as an unknown code. */
export const INVITE_CODE_PATTERN = new RegExp(`^[0-9A-Z]{${INVITE_CODE_LENGTH}}$`);

const INVITE_URL_PATTERN = /\/join\/([0-9a-z]+)/i;

export function buildInviteUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/join/${code}`;
}

/** Extracts the code from typed text, an invite URL or a message that contains one. */
export function parseInviteCode(text: string): string | null {
  const codeText = INVITE_URL_PATTERN.exec(text)?.[1] ?? text;
  const code = codeText.replace(/[\s-]/g, '').toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

/** Splits a code in two halves for reading aloud. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
