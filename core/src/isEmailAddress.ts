const EMAIL_PATTERN = /^[\w.+'-]+@(?:[a-z0-9-]+\.)+[a-z0-9-]{2,}$/i;
const MAX_EMAIL_LENGTH = 254;

export function isEmailAddress(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text.trim());
}
