const FAKE_RECEIPT_PATTERN = /^fake\|([^|]+)\|([^|]+)$/;

export function formatFakeReceipt(userId: string, expiresAt: Date): string {
  return `fake|${userId}|${expiresAt.toISOString()}`;
}

export function parseFakeReceipt(receipt: string): { userId: string; expiresAt: string } | null {
  const [, userId, expiresAt] = FAKE_RECEIPT_PATTERN.exec(receipt) ?? [];
  if (!userId || !expiresAt || Number.isNaN(Date.parse(expiresAt))) return null;
  return { userId, expiresAt };
}
