import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** An ISO timestamp, a `YYYY-MM-DD` day, epoch milliseconds or a Date. */
type Time = string | number | Date;

/** Asia/Tashkent is UTC+5 all year. Every date is shown in it, whatever the device's zone. */
const UTC_OFFSET_HOURS = 5;

const MONTH_NAMES = [
  'yanvar',
  'fevral',
  'mart',
  'aprel',
  'may',
  'iyun',
  'iyul',
  'avgust',
  'sentabr',
  'oktabr',
  'noyabr',
  'dekabr',
];

/** Returns a Date whose UTC fields are the Tashkent calendar fields of `time`. */
function shiftToTashkent(time: Time): Date {
  return addHours(time, UTC_OFFSET_HOURS);
}

/** `2027-01-14` */
export function getTashkentDay(time: Time): string {
  return shiftToTashkent(time).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** `2027-01` */
export function getTashkentMonth(time: Time): string {
  return getTashkentDay(time).slice(0, 'YYYY-MM'.length);
}

/** Moves a `YYYY-MM` month by `monthCount`. */
export function shiftMonth(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getTashkentMonth(date);
}

/** `Yanvar 2027` for `2027-01`. */
export function formatMonth(month: string): string {
  const date = new Date(`${month}-01`);
  const text = `${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `09:12` */
export function formatTime(time: Time): string {
  return shiftToTashkent(time).toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

/** `14-yanvar`, or `2026-yil 14-dekabr` in another year. */
export function formatDate(time: Time, now: Time = Date.now()): string {
  const date = shiftToTashkent(time);
  const dayAndMonth = `${date.getUTCDate()}-${MONTH_NAMES[date.getUTCMonth()]}`;
  const year = date.getUTCFullYear();
  return year === shiftToTashkent(now).getUTCFullYear()
    ? dayAndMonth
    : `${year}-yil ${dayAndMonth}`;
}

/** `Bugun`, `Kecha` or the date. */
export function formatRelativeDay(time: Time, now: Time = Date.now()): string {
  const day = getTashkentDay(time);
  if (day === getTashkentDay(now)) return 'Bugun';
  if (day === getTashkentDay(addHours(now, -24))) return 'Kecha';
  return formatDate(time, now);
}

/** `Bugun, 09:12` or `14-yanvar, 09:12` */
export function formatDateTime(time: Time, now: Time = Date.now()): string {
  return `${formatRelativeDay(time, now)}, ${formatTime(time)}`;
}

/** `09:12` today, otherwise as `formatDateTime`. */
export function formatRecentTime(time: Time, now: Time = Date.now()): string {
  return getTashkentDay(time) === getTashkentDay(now)
    ? formatTime(time)
    : formatDateTime(time, now);
}

/** `hozirgina`, `12 daqiqa oldin`, `5 soat oldin` or `3 kun oldin` */
export function formatAge(time: Time, now: Time = Date.now()): string {
  const minuteCount = differenceInMinutes(now, time);
  const hourCount = differenceInHours(now, time);
  if (minuteCount < 1) return 'hozirgina';
  if (hourCount < 1) return `${minuteCount} daqiqa oldin`;
  if (hourCount < 24) return `${hourCount} soat oldin`;
  return `${Math.floor(hourCount / 24)} kun oldin`;
}
