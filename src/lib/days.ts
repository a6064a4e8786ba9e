/**
 * Calendar days and wall-clock times without a time zone. These run for every strike on every
 * derivation, so they avoid Intl, which is slow on Hermes.
 */

/** `YYYY-MM-DD`. String order is chronological order. */
export type IsoDay = string;

export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = 86_400_000;

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export function addDays(day: IsoDay, dayCount: number): IsoDay {
  return new Date(Date.parse(day) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns 0 for equal days, and a negative number when `to` is before `from`. */
export function countDaysBetween(from: IsoDay, to: IsoDay): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function clampDay(day: IsoDay, earliestDay: IsoDay, latestDay: IsoDay): IsoDay {
  if (day < earliestDay) return earliestDay;
  return day > latestDay ? latestDay : day;
}

/** Lists the days from `firstDay` to `lastDay`, both included. */
export function listDays(firstDay: IsoDay, lastDay: IsoDay): IsoDay[] {
  const length = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDay, index));
}

/** Joins consecutive days of the sorted `days` into [firstDay, lastDay] ranges. */
export function listDayRanges(days: readonly IsoDay[]): [IsoDay, IsoDay][] {
  const ranges: [IsoDay, IsoDay][] = [];
  for (const day of days) {
    const last = ranges.at(-1);
    if (last && addDays(last[1], 1) === day) last[1] = day;
    else ranges.push([day, day]);
  }
  return ranges;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(day: IsoDay): number {
  return new Date(day).getUTCDay();
}

export function getDayOfMonth(day: IsoDay): number {
  return Number(day.slice(8, 10));
}

/** Returns 1 for January to 12 for December. */
export function getMonthNumber(day: IsoDay): number {
  return Number(day.slice(5, 7));
}

/** "Thursday" */
export function formatWeekday(day: IsoDay): string {
  return WEEKDAYS[getWeekdayIndex(day)] ?? '';
}

/** "Thu" */
export function formatShortWeekday(day: IsoDay): string {
  return formatWeekday(day).slice(0, 3);
}

/** "Jan" */
export function formatMonth(day: IsoDay): string {
  return MONTHS[getMonthNumber(day) - 1] ?? '';
}

/** "Thu 14" */
export function formatShortDay(day: IsoDay): string {
  return `${formatShortWeekday(day)} ${getDayOfMonth(day)}`;
}

/** "Thu 14 Jan" */
export function formatDay(day: IsoDay): string {
  return `${formatShortDay(day)} ${formatMonth(day)}`;
}

/** "Thu 14 Jan", "Mon 18 – Thu 21 Jan" or "Sat 30 Jan – Tue 2 Feb" */
export function formatDayRange(firstDay: IsoDay, lastDay: IsoDay): string {
  if (firstDay === lastDay) return formatDay(firstDay);
  const isSameMonth = firstDay.slice(0, 7) === lastDay.slice(0, 7);
  return `${isSameMonth ? formatShortDay(firstDay) : formatDay(firstDay)} – ${formatDay(lastDay)}`;
}

/** "14/01" */
export function formatNumericDay(day: IsoDay): string {
  return `${day.slice(8, 10)}/${day.slice(5, 7)}`;
}

/** Converts `HH:MM` to minutes since midnight. */
export function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes since midnight to `HH:MM`. 1440 is "24:00". */
export function formatTime(minute: number): string {
  const hours = String(Math.floor(minute / 60)).padStart(2, '0');
  return `${hours}:${String(minute % 60).padStart(2, '0')}`;
}
