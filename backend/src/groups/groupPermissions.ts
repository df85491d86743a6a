import { DomainError } from '@tallygrove/core/errors';
import { hasCreatorRights } from '@tallygrove/core/groups/groupRoles';
import type { GroupWrite } from './lockGroup.ts';

export function assertNotPrivatePair({ group }: GroupWrite): void {
  if (group.isPrivatePair)
    throw new DomainError('invalid_request', `groupId (${group.id}) must not be a private pair`);
}

export function assertCreatorRights({ group, actor }: GroupWrite): void {
  if (!hasCreatorRights(group, actor.id)) {
    throw new DomainError('creator_required', `personId (${actor.id}) is not the group's creator`);
  }
}
