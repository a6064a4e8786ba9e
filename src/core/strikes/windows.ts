import type { ApiWindow } from '@/core/api/schemas';
import { getUnique } from '@/lib/collections';
import { addDays, listDays, MINUTES_PER_DAY, parseTime, type IsoDay } from '@/lib/days';
import { mergeIntervals, type Interval } from '@/lib/intervals';

/** A strike window with its instants and its Rome wall-clock bounds. */
export interface StrikeWindow extends Omit<ApiWindow, 'from' | 'to'> {
  startMs: number;
  endMs: number;
  firstDay: IsoDay;
  /** Minutes since the midnight that starts `firstDay`. */
  startMinute: number;
  lastDay: IsoDay;
  /** Minutes since the midnight that starts `lastDay`: 1 to 1440. */
  endMinute: number;
}

/** The server writes instants with the Rome offset, so their text is the Rome wall clock. */
export function parseWindow({ from, to, ...fields }: ApiWindow): StrikeWindow {
  const endDay = to.slice(0, 10);
  const endMinute = parseTime(to.slice(11));
  return {
    ...fields,
    startMs: Date.parse(from),
    endMs: Date.parse(to),
    firstDay: from.slice(0, 10),
    startMinute: parseTime(from.slice(11)),
    lastDay: endMinute === 0 ? addDays(endDay, -1) : endDay,
    endMinute: endMinute === 0 ? MINUTES_PER_DAY : endMinute,
  };
}

export function coversDay(window: StrikeWindow, day: IsoDay): boolean {
  return window.firstDay <= day && day <= window.lastDay;
}

export function hasKnownHours(window: StrikeWindow): boolean {
  return window.precision !== 'unspecified';
}

export function getWindowsOnDay(windows: readonly StrikeWindow[], day: IsoDay): StrikeWindow[] {
  return windows.filter((window) => coversDay(window, day));
}

/** Returns the minutes of `day` that `window` covers. `window` must cover `day`. */
export function getDayInterval(window: StrikeWindow, day: IsoDay): Interval {
  return {
    from: window.firstDay === day ? window.startMinute : 0,
    to: window.lastDay === day ? window.endMinute : MINUTES_PER_DAY,
  };
}

export function isWholeDay({ from, to }: Interval): boolean {
  return from === 0 && to === MINUTES_PER_DAY;
}

/** Lists the days that `windows` cover, in order. */
export function listWindowDays(windows: readonly StrikeWindow[]): IsoDay[] {
  return getUnique(windows.flatMap((window) => listDays(window.firstDay, window.lastDay))).sort();
}

/** Drops freight windows, unless there are no others. */
export function preferPassengerWindows<Window extends Pick<StrikeWindow, 'sector'>>(
  windows: readonly Window[],
): readonly Window[] {
  const passengerWindows = windows.filter((window) => window.sector !== 'freight');
  return passengerWindows.length > 0 ? passengerWindows : windows;
}

/** Returns the strike minutes of `day`, or null when a window with unknown hours could add more. */
export function getKnownIntervals(
  windows: readonly StrikeWindow[],
  day: IsoDay,
): Interval[] | null {
  const dayWindows = getWindowsOnDay(windows, day);
  const intervals = mergeIntervals(
    dayWindows.filter(hasKnownHours).map((window) => getDayInterval(window, day)),
  );
  return dayWindows.every(hasKnownHours) || intervals.some(isWholeDay) ? intervals : null;
}

/** Sorts `windows` and joins those that overlap or touch. A joined window keeps its first fields. */
export function mergeWindows(windows: readonly StrikeWindow[]): StrikeWindow[] {
  const merged: StrikeWindow[] = [];
  for (const window of [...windows].sort((first, second) => first.startMs - second.startMs)) {
    const last = merged.at(-1);
    if (!last || window.startMs > last.endMs) {
      merged.push(window);
    } else if (window.endMs > last.endMs) {
      const { endMs, lastDay, endMinute } = window;
      merged[merged.length - 1] = { ...last, endMs, lastDay, endMinute };
    }
  }
  return merged;
}
