import {
  getKnownIntervals,
  hasKnownHours,
  isWholeDay,
  listWindowDays,
  mergeWindows,
  preferPassengerWindows,
  type StrikeWindow,
} from '@/core/strikes/windows';
import { getUnique } from '@/lib/collections';
import {
  formatDay,
  formatShortWeekday,
  formatTime,
  MINUTES_PER_DAY,
  type IsoDay,
} from '@/lib/days';
import type { Interval } from '@/lib/intervals';
import { formatCount } from '@/lib/text';

export const ALL_DAY = 'All day';

/** "11:00–15:00" */
export function formatInterval({ from, to }: Interval): string {
  return `${formatTime(from)}–${formatTime(to)}`;
}

/** Returns the stated duration when all `windows` share one that is shorter than a day. */
export function getSharedDuration(windows: readonly StrikeWindow[]): number | null {
  const [duration = null, ...others] = getUnique(windows.map((window) => window.durationHours));
  return duration !== null && duration < 24 && others.length === 0 ? duration : null;
}

function formatUnknownHours(windows: readonly StrikeWindow[]): string {
  const duration = getSharedDuration(windows);
  return duration === null ? 'Hours vary' : `${formatCount(duration, 'hour')}, times vary`;
}

/** "All day", "11:00–15:00", "08:45–15:00, 18:00–24:00" or "Hours vary" */
export function formatDayHours(windows: readonly StrikeWindow[], day: IsoDay): string {
  const intervals = getKnownIntervals(windows, day);
  if (intervals === null) return formatUnknownHours(windows);
  return intervals.some(isWholeDay) ? ALL_DAY : intervals.map(formatInterval).join(', ');
}

/** Like `formatDayHours`, but "From 21:00" and "Until 20:59" where a strike crosses midnight. */
export function formatOpenDayHours(windows: readonly StrikeWindow[], day: IsoDay): string {
  const [interval, ...others] = getKnownIntervals(windows, day) ?? [];
  if (interval && others.length === 0 && !isWholeDay(interval)) {
    if (interval.from === 0) return `Until ${formatTime(interval.to)}`;
    if (interval.to === MINUTES_PER_DAY) return `From ${formatTime(interval.from)}`;
  }
  return formatDayHours(windows, day);
}

/** Returns `windows` as one span when they are a single unbroken stop that crosses midnight. */
export function getOvernightSpan(windows: readonly StrikeWindow[]): StrikeWindow | null {
  const [span, ...others] = mergeWindows(windows);
  if (!span || others.length > 0 || span.firstDay === span.lastDay) return null;
  const isWholeDays = isWholeDay({ from: span.startMinute, to: span.endMinute });
  return windows.every(hasKnownHours) && !isWholeDays ? span : null;
}

/** "Tue 21:00 – Wed 20:59", with each day written by `formatSpanDay`. */
export function formatSpan(span: StrikeWindow, formatSpanDay = formatShortWeekday): string {
  const start = `${formatSpanDay(span.firstDay)} ${formatTime(span.startMinute)}`;
  return `${start} – ${formatSpanDay(span.lastDay)} ${formatTime(span.endMinute)}`;
}

/** Describes `windows` for a row that already shows their first day. */
export function formatHours(windows: readonly StrikeWindow[]): string {
  const span = getOvernightSpan(windows);
  if (span) return formatSpan(span);

  const days = listWindowDays(windows);
  const [hours, ...otherHours] = getUnique(days.map((day) => formatDayHours(windows, day)));
  const lastDay = days.at(-1);
  if (hours === undefined || lastDay === undefined) return '';
  if (days.length === 1) return hours;
  return `${otherHours.length > 0 ? 'Various hours' : hours}, until ${formatDay(lastDay)}`;
}

/** Returns the windows that a one-line summary describes: not freight or local railways. */
export function getMainWindows(windows: readonly StrikeWindow[]): readonly StrikeWindow[] {
  const passengerWindows = preferPassengerWindows(windows);
  const mainWindows = passengerWindows.filter((window) => !window.isLocalRailOnly);
  return mainWindows.length > 0 ? mainWindows : passengerWindows;
}
