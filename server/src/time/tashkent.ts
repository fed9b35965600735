/** Asia/Tashkent is UTC+5 all year. */
const UTC_OFFSET_MS = 5 * 60 * 60 * 1000;

/** Returns a Date whose UTC fields are the Tashkent calendar fields of `time`. */
export function shiftToTashkent(time: Date): Date {
  return new Date(time.getTime() + UTC_OFFSET_MS);
}

/** Returns the Tashkent calendar day of `time` as `YYYY-MM-DD`. */
export function getTashkentDay(time: Date): string {
  return shiftToTashkent(time).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the Tashkent calendar month of `time` as `YYYY-MM`. */
export function getTashkentMonth(time: Date): string {
  return getTashkentDay(time).slice(0, 'YYYY-MM'.length);
}

export function getDayStart(day: string): Date {
  return new Date(`${day}T00:00:00.000+05:00`);
}

/** The last millisecond of `day`, which is the precision of every stored timestamp. */
export function getDayEnd(day: string): Date {
  return new Date(`${day}T23:59:59.999+05:00`);
}

/** `start` is inclusive and `end` exclusive. */
export function getMonthRange(month: string): { start: Date; end: Date } {
  const nextMonth = new Date(`${month}-01T00:00:00Z`);
  nextMonth.setUTCMonth(nextMonth.getUTCMonth() + 1);
  return { start: getDayStart(`${month}-01`), end: getDayStart(getTashkentDay(nextMonth)) };
}
