import { DomainError } from '@tallygrove/core/errors';
import { getNextDueDate } from '@tallygrove/core/recurrence/getNextDueDate';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { recordActivity } from '../activity/recordActivity.ts';
import type { Dependencies } from '../dependencies.ts';
import { buildNewExpense, insertExpense } from '../expenses/saveExpense.ts';
import { type GroupWrite, lockGroupAsPerson, reserveSequences } from '../groups/lockGroup.ts';
import { groups } from '../groups/tables.ts';
import { runWrite } from '../sync/runWrite.ts';
import { getDateInTimeZone } from './getDateInTimeZone.ts';
import { getSeries, updateSeries } from './seriesQueries.ts';
import { recurringSeries } from './tables.ts';

/** UTC+14: no time zone reaches a date earlier. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

function isDue(dueDate: string | null, today: string): dueDate is string {
  return dueDate !== null && dueDate <= today;
}

/** Reads the series again under the group's lock, so two workers never create the same copy. */
async function createSeriesCopies(
  write: GroupWrite,
  seriesId: string,
  today: string,
): Promise<void> {
  if (write.group.deletedAt) return;
  const series = await getSeries(write, seriesId);
  let { nextDueDate, nextOccurrenceIndex } = series;

  while (isDue(nextDueDate, today)) {
    await reserveSequences(write, 1);
    const copy = {
      ...buildNewExpense(write, uuidv7(), { ...series.template, date: nextDueDate }),
      seriesId,
    };
    await insertExpense(write, copy, nextOccurrenceIndex);
    nextDueDate = getNextDueDate(series.template, nextDueDate);
    nextOccurrenceIndex += 1;
    // A back-dated series creates up to 120 copies at once, so only the latest sends a notification.
    const isPushEnabled = write.isPushEnabled && !isDue(nextDueDate, today);
    await recordActivity({ ...write, isPushEnabled }, 'expense_repeated', copy.id, copy.version);
  }
  await updateSeries(write, seriesId, { nextDueDate, nextOccurrenceIndex });
}

/** Creates one copy for each period of each series that is due at `now` in the series' time zone. */
export async function createDueCopies(dependencies: Dependencies, now: Date): Promise<void> {
  const { id, groupId, createdBy, timeZone, nextDueDate } = recurringSeries;
  const candidates = await dependencies.db
    .select({ id, groupId, createdBy, timeZone, nextDueDate })
    .from(recurringSeries)
    .innerJoin(groups, eq(groups.id, groupId))
    .where(
      and(lte(nextDueDate, getDateInTimeZone(now, EARLIEST_TIME_ZONE)), isNull(groups.deletedAt)),
    );

  for (const series of candidates) {
    try {
      const today = getDateInTimeZone(now, series.timeZone);
      if (!isDue(series.nextDueDate, today)) continue;
      await runWrite(dependencies, async (write) =>
        createSeriesCopies(
          await lockGroupAsPerson(write, series.groupId, series.createdBy),
          series.id,
          today,
        ),
      );
    } catch (error) {
      // One group's broken rule, such as its amount limit, must not block the other groups' bills.
      if (!(error instanceof DomainError)) throw error;
      dependencies.logger.error(
        { err: error, seriesId: series.id },
        'failed to create a recurring copy',
      );
    }
  }
}
