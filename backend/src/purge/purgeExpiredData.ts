import type { Dependencies } from '../dependencies.ts';

export async function purgeExpiredData(_dependencies: Dependencies, _now: Date): Promise<void> {}
