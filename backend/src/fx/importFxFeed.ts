import type { Dependencies } from '../dependencies.ts';

export async function importFxFeed(_dependencies: Dependencies): Promise<void> {}
