import type { ActivityItem } from '@tallygrove/core/api/activitySchemas';
import { toCalendarDate } from '@tallygrove/core/dates/calendarDate';

/** A string is a day heading, as a calendar date in the device's time zone. */
type FeedRow = string | ActivityItem;

export function insertDayHeadings(items: readonly ActivityItem[]): FeedRow[] {
  const seenDays = new Set<string>();
  return items.flatMap((item): FeedRow[] => {
    const day = toCalendarDate(new Date(item.createdAt));
    if (seenDays.has(day)) return [item];
    seenDays.add(day);
    return [day, item];
  });
}
