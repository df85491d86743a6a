import { DomainError } from '@tallygrove/core/errors';
import { and, eq } from 'drizzle-orm';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { recurringSeries, type SeriesRow } from './tables.ts';

export async function getSeries({ db, group }: GroupWrite, seriesId: string): Promise<SeriesRow> {
  const [series] = await db
    .select()
    .from(recurringSeries)
    .where(and(eq(recurringSeries.groupId, group.id), eq(recurringSeries.id, seriesId)));
  if (!series) throw new DomainError('not_found', `seriesId (${seriesId}) is not in this group`);
  return series;
}

export async function updateSeries(
  { db, group }: GroupWrite,
  seriesId: string,
  changes: Partial<SeriesRow>,
): Promise<void> {
  await db
    .update(recurringSeries)
    .set({ ...changes, changeSequence: group.changeSequence })
    .where(and(eq(recurringSeries.groupId, group.id), eq(recurringSeries.id, seriesId)));
}
