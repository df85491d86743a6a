export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}
