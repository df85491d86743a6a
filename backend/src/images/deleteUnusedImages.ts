import type { Dependencies } from '../dependencies.ts';

export async function deleteUnusedImages(_dependencies: Dependencies, _now: Date): Promise<void> {}
