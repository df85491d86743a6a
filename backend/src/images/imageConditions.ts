import { sql } from 'drizzle-orm';
import { expenses } from '../expenses/tables.ts';
import { groups } from '../groups/tables.ts';
import { users } from '../users/tables.ts';
import { IMAGE_URL_PREFIX } from './imageUrls.ts';
import { images } from './tables.ts';

// SQL expressions for the WHERE clause of a query on `images`.

export const IMAGE_URL = sql`(${IMAGE_URL_PREFIX}::text || ${images.id})`;

export const HAS_OWNER = sql`exists (select from ${users} where ${users.id} = ${images.ownerId})`;

/** A replaced receipt stays referenced while its expense exists, because history can restore it. */
export const IS_REFERENCED = sql`(case ${images.purpose}
  when 'avatar' then exists (
    select from ${users}
    where ${users.id} = ${images.ownerId} and ${users.avatarUrl} = ${IMAGE_URL})
  when 'cover' then exists (
    select from ${groups}
    where ${groups.id} = ${images.groupId} and ${groups.coverUrl} = ${IMAGE_URL})
  when 'receipt' then exists (
    select from ${expenses}
    where ${expenses.groupId} = ${images.groupId} and ${expenses.id} = ${images.expenseId})
end)`;

export const IS_UNATTACHED_RECEIPT = sql`(${images.purpose} = 'receipt' and ${images.expenseId} is null)`;
