import type { Dependencies } from '../dependencies.ts';

export async function refreshSubscriptions(
  _dependencies: Dependencies,
  _now: Date,
): Promise<void> {}
