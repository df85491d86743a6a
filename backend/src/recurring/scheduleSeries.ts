import type {
  Expense,
  ExpenseContent,
  UpdateExpenseRequest,
} from '@tallygrove/core/api/expenseSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { assertPeopleInGroup } from '@tallygrove/core/expenses/assertValidChange';
import { assertValidContent } from '@tallygrove/core/expenses/assertValidContent';
import { getParticipantIds } from '@tallygrove/core/expenses/expenseContent';
import { LIMITS } from '@tallygrove/core/limits';
import { applyTemplateEdit } from '@tallygrove/core/recurrence/applyTemplateEdit';
import { assertValidTemplate } from '@tallygrove/core/recurrence/assertValidTemplate';
import { countDueCopies } from '@tallygrove/core/recurrence/countDueCopies';
import { getNextDueDate } from '@tallygrove/core/recurrence/getNextDueDate';
import { rescheduleSeries } from '@tallygrove/core/recurrence/rescheduleSeries';
import { and, eq, isNotNull } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { enqueueJob } from '../jobs/enqueueJob.ts';
import { getDateInTimeZone } from './getDateInTimeZone.ts';
import { getSeries, updateSeries } from './seriesQueries.ts';
import { recurringSeries, type SeriesRow } from './tables.ts';

/** A receipt and a conversion belong to one bill, so copies have neither. */
function buildTemplate({ people }: GroupWrite, content: ExpenseContent): ExpenseContent {
  assertValidTemplate(content, people);
  return { ...content, receiptUrl: null, items: [], convertedFrom: null };
}

function getDueDateAfter({ template, timeZone }: SeriesRow, instant: string): string {
  return getNextDueDate(template, getDateInTimeZone(instant, timeZone));
}

/** Continues a series with its first period after today. Earlier periods get no copy. */
async function scheduleAfterToday(write: GroupWrite, series: SeriesRow): Promise<void> {
  await updateSeries(write, series.id, {
    template: series.template,
    nextDueDate: getDueDateAfter(series, write.now),
    stoppedByExpenseId: null,
  });
}

/** Returns the id of a new series that repeats `content`, or null when it does not repeat. */
export async function startSeries(
  write: GroupWrite,
  content: ExpenseContent,
  timeZone: string,
): Promise<string | null> {
  if (content.recurrence === 'none') return null;
  const pastCopyCount = countDueCopies(
    content.date,
    content.recurrence,
    getDateInTimeZone(write.now, timeZone),
  );
  if (pastCopyCount > LIMITS.recurringPastCopyCount) {
    throw new DomainError(
      'recurring_copy_limit',
      `past copies (${pastCopyCount}) must not exceed ${LIMITS.recurringPastCopyCount}`,
    );
  }

  const id = uuidv7();
  await write.db.insert(recurringSeries).values({
    groupId: write.group.id,
    id,
    template: buildTemplate(write, content),
    timeZone,
    nextDueDate: getNextDueDate(content, content.date),
    nextOccurrenceIndex: 1,
    createdBy: write.actor.id,
    changeSequence: write.group.changeSequence,
  });
  if (pastCopyCount > 0) await enqueueJob(write.db, 'createDueCopies', {});
  return id;
}

/** Changes the copies that a series has yet to create, and no existing expense. */
export async function editSeries(
  write: GroupWrite,
  seriesId: string,
  content: ExpenseContent,
): Promise<void> {
  const series = await getSeries(write, seriesId);
  assertValidContent(content);
  assertPeopleInGroup(getParticipantIds(content), write.people);
  const template = buildTemplate(write, content);
  const today = getDateInTimeZone(write.now, series.timeZone);
  await updateSeries(write, seriesId, applyTemplateEdit(series, template, today));
}

export async function stopSeries(
  write: GroupWrite,
  seriesId: string,
  stoppedByExpenseId: string | null = null,
): Promise<void> {
  const { nextDueDate } = await getSeries(write, seriesId);
  if (nextDueDate) await updateSeries(write, seriesId, { nextDueDate: null, stoppedByExpenseId });
}

async function replaceSchedule(
  write: GroupWrite,
  seriesId: string,
  previousDate: string,
  content: ExpenseContent,
): Promise<void> {
  const series = await getSeries(write, seriesId);
  const today = getDateInTimeZone(write.now, series.timeZone);
  const { startDate, nextDueDate } = rescheduleSeries(series, previousDate, content, today);
  const template = buildTemplate(write, { ...content, date: startDate });
  await updateSeries(write, seriesId, { template, nextDueDate, stoppedByExpenseId: null });
  if (nextDueDate <= today) await enqueueJob(write.db, 'createDueCopies', {});
}

/** Starts, changes or stops the series of an edited expense, and returns the expense's seriesId. */
export async function applyEditToSeries(
  write: GroupWrite,
  previous: Expense,
  { content, seriesScope, timeZone }: UpdateExpenseRequest,
): Promise<string | null> {
  if (!previous.seriesId) return startSeries(write, content, timeZone);
  if (seriesScope === 'single') return previous.seriesId;

  if (content.recurrence === 'none') await stopSeries(write, previous.seriesId);
  else await replaceSchedule(write, previous.seriesId, previous.date, content);
  return previous.seriesId;
}

export async function resumeSeriesStoppedBy(write: GroupWrite, expense: Expense): Promise<void> {
  if (!expense.seriesId) return;
  const series = await getSeries(write, expense.seriesId);
  if (series.stoppedByExpenseId === expense.id)
    await scheduleAfterToday(write, { ...series, template: buildTemplate(write, series.template) });
}

/** Skips the periods that passed while the group was deleted, so a restore keeps its balances. */
export async function skipElapsedGroupPeriods(write: GroupWrite, deletedAt: string): Promise<void> {
  const activeSeries = await write.db
    .select()
    .from(recurringSeries)
    .where(
      and(eq(recurringSeries.groupId, write.group.id), isNotNull(recurringSeries.nextDueDate)),
    );
  for (const series of activeSeries) {
    const hasElapsedPeriod =
      getDueDateAfter(series, deletedAt) !== getDueDateAfter(series, write.now);
    if (hasElapsedPeriod) await scheduleAfterToday(write, series);
  }
}
