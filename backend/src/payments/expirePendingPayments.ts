import type { Dependencies } from '../dependencies.ts';

export async function expirePendingPayments(
  _dependencies: Dependencies,
  _now: Date,
): Promise<void> {}
