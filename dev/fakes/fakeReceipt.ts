const FAKE_RECEIPT_PATTERN = /^fake\|(?<userId>[^|]+)\|(?<expiresAt>[^|]+)$/;

export function formatFakeReceipt(userId: string, expiresAt: Date): string {
  return `fake|${userId}|${expiresAt.toISOString()}`;
}

export function parseFakeReceipt(receipt: string): { userId?: string; expiresAt?: string } {
  return FAKE_RECEIPT_PATTERN.exec(receipt)?.groups ?? {};
}
