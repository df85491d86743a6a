import type { CreateGroupRequest, Group } from '../api/groupSchemas.ts';

export function buildGroup(request: CreateGroupRequest, createdAt: string): Group {
  const { id, name, type, defaultCurrency, creatorId, isPrivatePair } = request;
  return {
    id,
    name,
    type,
    defaultCurrency,
    creatorId,
    isPrivatePair,
    coverUrl: null,
    defaultSplit: null,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
}
