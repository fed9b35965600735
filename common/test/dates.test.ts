import { expect, it } from 'vitest';
import { formatAge, formatDateTime, formatMonth, getTashkentMonth, shiftMonth } from '../src/dates';

const NOW = '2027-02-10T07:00:00Z';

it.each([
  ['2027-01-14T04:12:00Z', '14-yanvar, 09:12'],
  ['2027-01-31T19:30:00Z', '1-fevral, 00:30'],
  ['2027-02-09T19:00:00Z', 'Bugun, 00:00'],
  ['2027-02-09T18:59:00Z', 'Kecha, 23:59'],
  ['2026-12-14T10:04:00Z', '2026-yil 14-dekabr, 15:04'],
])('shows %s in Tashkent time as %s', (time, expectedText) => {
  expect(formatDateTime(time, NOW)).toBe(expectedText);
});

it.each([
  ['2027-02-10T07:00:30Z', 'hozirgina'],
  ['2027-02-10T06:48:00Z', '12 daqiqa oldin'],
  ['2027-02-10T02:00:00Z', '5 soat oldin'],
  ['2027-02-07T07:00:00Z', '3 kun oldin'],
])('shows the age of %s as %s', (time, expectedText) => {
  expect(formatAge(time, NOW)).toBe(expectedText);
});

it('counts 19:30 UTC on 31 January as February', () => {
  expect(getTashkentMonth('2027-01-31T19:30:00Z')).toBe('2027-02');
});

it('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('names a month', () => {
  expect(formatMonth('2027-01')).toBe('Yanvar 2027');
});
