import type { Dependencies } from '../dependencies.ts';

export async function sendActivityPush(
  _dependencies: Dependencies,
  _payload: { groupId: string; eventId: string },
): Promise<void> {}
