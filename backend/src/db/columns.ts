import { bigint, customType, date } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as an ISO 8601 string, the form that the API uses. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builders. */
export const safeInteger = () => bigint({ mode: 'number' });

export const calendarDate = () => date({ mode: 'string' });
