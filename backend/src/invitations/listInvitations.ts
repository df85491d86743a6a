import type { Invitation } from '@tallygrove/core/api/userSchemas';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { groups } from '../groups/tables.ts';
import { invitations } from './tables.ts';

export function listInvitations(db: Database, email: string): Promise<Invitation[]> {
  return db
    .select({
      id: invitations.id,
      groupName: groups.name,
      inviterName: invitations.inviterName,
      isPrivatePair: groups.isPrivatePair,
      createdAt: invitations.createdAt,
    })
    .from(invitations)
    .innerJoin(groups, eq(groups.id, invitations.groupId))
    .where(and(eq(invitations.email, email), isNull(groups.deletedAt)))
    .orderBy(invitations.id);
}
