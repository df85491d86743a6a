import type { UpdateProfileRequest } from '@tallygrove/core/api/userSchemas';
import type { Session } from '../../session/openSession';
import { requestAndSync } from '../../session/requestAndSync';

export async function saveProfile(session: Session, changes: UpdateProfileRequest): Promise<void> {
  await requestAndSync(session, { method: 'PATCH', url: '/me', data: changes });
}
