import type { IsoDay } from '@/lib/days';

import type { Entry } from './entries';
import { sortSectors, type Sector } from './sectors';
import { coversDay, getWindowsOnDay, preferPassengerWindows, type StrikeWindow } from './windows';

export type Answer = 'strike' | 'noStrike' | 'unavailable';

export interface DayStatus {
  day: IsoDay;
  answer: Answer;
  /** The active entries with a window on `day`. */
  entries: Entry[];
}

/** The one place that decides NO STRIKE: a known strike always shows, its absence only when fresh. */
export function getAnswer(hasStrike: boolean, isFresh: boolean): Answer {
  if (hasStrike) return 'strike';
  return isFresh ? 'noStrike' : 'unavailable';
}

export function getDayStatus(entries: readonly Entry[], day: IsoDay, isFresh: boolean): DayStatus {
  const dayEntries = entries.filter(
    (entry) =>
      entry.firstDay <= day &&
      day <= entry.lastDay &&
      entry.status === 'active' &&
      entry.windows.some((window) => coversDay(window, day)),
  );
  return { day, answer: getAnswer(dayEntries.length > 0, isFresh), entries: dayEntries };
}

/** Returns the windows that a summary of the day describes: freight only when it is alone. */
export function listDayWindows({ day, entries }: DayStatus): readonly StrikeWindow[] {
  return preferPassengerWindows(entries.flatMap((entry) => getWindowsOnDay(entry.windows, day)));
}

export function listDaySectors(status: DayStatus): Sector[] {
  return sortSectors(listDayWindows(status).map(({ sector }) => sector));
}
