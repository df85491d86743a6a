import { describe, expect, it } from 'vitest';
import { createTestContent, createTestExpense, createTestPerson } from '../../testing/factories.ts';
import type { Recurrence } from '../expenses/expenseEnums.ts';
import { assertValidTemplate } from './assertValidTemplate.ts';
import { getActiveRecurrence } from './getActiveRecurrence.ts';
import { getOccurrenceDate } from './getOccurrenceDate.ts';
import { previewSchedule } from './previewSchedule.ts';

const MONTHLY_SERIES = {
  id: 'series',
  groupId: 'group',
  template: createTestContent({ date: '2027-01-31', recurrence: 'monthly' }),
  nextDueDate: '2027-03-31',
};
const FEBRUARY_COPY = createTestExpense({
  date: '2027-02-28',
  recurrence: 'monthly',
  seriesId: 'series',
});

describe('getOccurrenceDate', () => {
  it.each<[Recurrence, string[]]>([
    ['weekly', ['2027-12-20', '2027-12-27', '2028-01-03']],
    ['fortnightly', ['2028-02-15', '2028-02-29', '2028-03-14']],
    ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', ['2028-01-31', '2028-02-29', '2028-03-31']],
    ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('repeats %s as %j', (recurrence, expectedDates) => {
    const dates = expectedDates.map((_date, index) =>
      getOccurrenceDate(expectedDates[0], recurrence, index),
    );
    expect(dates).toEqual(expectedDates);
  });
});

describe('previewSchedule', () => {
  it.each([
    ['2027-07-01', '2027-06-17', 0, '2027-08-01'],
    ['2027-07-01', '2027-07-01', 0, '2027-08-01'],
    ['2027-01-01', '2027-04-15', 3, '2027-05-01'],
    ['2027-01-01', '2027-04-01', 3, '2027-05-01'],
  ])(
    'gives a monthly bill dated %s, saved on %s, %d past copies',
    (date, today, pastCopyCount, nextDueDate) => {
      expect(previewSchedule({ date, recurrence: 'monthly' }, today)).toEqual({
        pastCopyCount,
        nextDueDate,
      });
    },
  );

  it('keeps the 31st when the February copy is edited', () => {
    expect(previewSchedule(FEBRUARY_COPY, '2027-03-10', FEBRUARY_COPY, [MONTHLY_SERIES])).toEqual({
      pastCopyCount: 0,
      nextDueDate: '2027-03-31',
    });
  });

  it.each([
    ['2027-02-05', 1, '2027-04-05'],
    ['2027-02-20', 0, '2027-03-20'],
    ['2026-11-05', 0, '2027-04-05'],
  ])(
    'gives a February copy moved to %s on March 10 %d past copies',
    (date, pastCopyCount, nextDueDate) => {
      expect(
        previewSchedule({ date, recurrence: 'monthly' }, '2027-03-10', FEBRUARY_COPY, [
          MONTHLY_SERIES,
        ]),
      ).toEqual({ pastCopyCount, nextDueDate });
    },
  );

  it('adds no past copy when the recurrence changes', () => {
    expect(
      previewSchedule({ date: '2027-02-28', recurrence: 'weekly' }, '2027-03-10', FEBRUARY_COPY, [
        MONTHLY_SERIES,
      ]),
    ).toEqual({ pastCopyCount: 0, nextDueDate: '2027-03-14' });
  });
});

describe('getActiveRecurrence', () => {
  it('follows the series when it has changed since the copy', () => {
    expect(getActiveRecurrence({ ...FEBRUARY_COPY, recurrence: 'weekly' }, [MONTHLY_SERIES])).toBe(
      'monthly',
    );
  });

  it('returns none once the series has stopped', () => {
    expect(getActiveRecurrence(FEBRUARY_COPY, [{ ...MONTHLY_SERIES, nextDueDate: null }])).toBe(
      'none',
    );
  });
});

it('refuses a recurring bill that includes a removed person', () => {
  const people = [
    createTestPerson('A'),
    createTestPerson('B', { removedAt: '2027-01-06T12:00:00.000Z' }),
  ];
  expect(() => assertValidTemplate(MONTHLY_SERIES.template, people)).toThrow(
    expect.objectContaining({ code: 'person_removed', details: { personId: 'B' } }),
  );
});
