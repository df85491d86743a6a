import { expect, it } from 'vitest';
import { parseCsvDate } from './parseCsvDate.ts';

it.each([
  '2027-01-05',
  '2027/1/5',
  '20270105',
  '2027年1月5日',
  '2027-01-05T23:30:00-08:00',
  '5/1/27 12:00 AM',
  '05.01.2027',
  '5-Jan-27',
  'January 5th, 2027',
  'martes, 5 de enero de 2027',
  '46392',
])('parses %s', (text) => {
  expect(parseCsvDate(text, 'dayFirst')).toBe('2027-01-05');
});

it.each([
  '',
  '2027-02-29',
  '2027-13-01',
  '2027-01-00',
  '13/13/2027',
  '1969-12-31',
  '5-Jan',
  'soon',
])('returns null for %j', (text) => {
  expect(parseCsvDate(text, 'dayFirst')).toBeNull();
});
