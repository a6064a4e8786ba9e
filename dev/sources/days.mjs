// A day is a `YYYY-MM-DD` string.
import { DateTime } from 'luxon';

export function getToday() {
  return DateTime.now().setZone('Europe/Rome').toISODate();
}

export function addDays(day, dayCount) {
  return DateTime.fromISO(day).plus({ days: dayCount }).toISODate();
}

/** `format` is a Luxon format. Month names are Italian. */
export function formatDay(day, format) {
  return DateTime.fromISO(day, { locale: 'it' }).toFormat(format);
}
