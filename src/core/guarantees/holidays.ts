import { addDays, getWeekdayIndex, type IsoDay } from '@/lib/days';

/** `MM-DD`. 4 October is a national holiday from 2026. */
const FIXED_HOLIDAYS = new Set([
  '01-01',
  '01-06',
  '04-25',
  '05-01',
  '06-02',
  '08-15',
  '10-04',
  '11-01',
  '12-08',
  '12-25',
  '12-26',
]);

/** Returns Easter Sunday of the year of `day`: the Sunday after the paschal full moon. */
export function getEasterSunday(day: IsoDay): IsoDay {
  const year = Number(day.slice(0, 4));
  // The Gregorian lunar cycle, with the corrections that hold from 1900 to 2199.
  const cycleOffset = (19 * (year % 19) + 24) % 30;
  const fullMoon = addDays(`${year}-03-21`, cycleOffset >= 28 ? cycleOffset - 1 : cycleOffset);
  return addDays(fullMoon, 7 - getWeekdayIndex(fullMoon));
}

export function isSundayOrHoliday(day: IsoDay): boolean {
  const weekdayIndex = getWeekdayIndex(day);
  if (weekdayIndex === 0 || FIXED_HOLIDAYS.has(day.slice(5))) return true;
  return weekdayIndex === 1 && day === addDays(getEasterSunday(day), 1);
}
