import type { Place } from '@/core/geography';
import type { Notice } from '@/core/strikes/matching';
import type { Strike } from '@/core/strikes/strike';
import {
  getDayInterval,
  getWindowsOnDay,
  hasKnownHours,
  preferPassengerWindows,
  type StrikeWindow,
} from '@/core/strikes/windows';
import type { IsoDay } from '@/lib/days';
import {
  intersectIntervals,
  mergeIntervals,
  subtractIntervals,
  type Interval,
} from '@/lib/intervals';

import { getWindowGuarantees, type Guarantee } from './guarantees';

/** The minutes of one day. The lists can overlap: `strike` outranks `varies`, then `guaranteed`. */
export interface Timeline {
  strike: Interval[];
  varies: Interval[];
  guaranteed: Interval[];
}

/** Whether `guarantees` leave out no operator that the strike could stop. */
function coversEveryOperator(
  guarantees: readonly Guarantee[],
  strike: Strike,
  places: readonly Place[],
): boolean {
  if (guarantees.length === 0) return false;
  if (guarantees[0]?.kind !== 'local') return true;
  // A region has operators that are not in the table. A province is taken to have none.
  if (strike.companies.length === 0) return places.every((place) => place.province !== null);
  return new Set(guarantees.map(({ operator }) => operator)).size >= strike.companies.length;
}

/** Returns the minutes in which every service that `window` affects is guaranteed. */
function getCommonBands(
  strike: Strike,
  window: StrikeWindow,
  day: IsoDay,
  places: readonly Place[],
): Interval[] {
  const guarantees = getWindowGuarantees(strike, window, day, places);
  if (!coversEveryOperator(guarantees, strike, places)) return [];
  return guarantees.map(({ bands }) => bands).reduce(intersectIntervals);
}

export function getTimeline(
  notices: readonly Notice[],
  day: IsoDay,
  places: readonly Place[],
): Timeline {
  const windows = notices.flatMap(({ strike, windows }) =>
    getWindowsOnDay(windows, day).map((window) => ({ ...window, strike })),
  );
  const timeline: Timeline = { strike: [], varies: [], guaranteed: [] };
  for (const window of preferPassengerWindows(windows)) {
    const interval = getDayInterval(window, day);
    const bands = getCommonBands(window.strike, window, day, places);
    const atRisk = hasKnownHours(window) ? timeline.strike : timeline.varies;
    atRisk.push(...subtractIntervals(interval, bands));
    timeline.guaranteed.push(...intersectIntervals([interval], bands));
  }
  return {
    strike: mergeIntervals(timeline.strike),
    varies: mergeIntervals(timeline.varies),
    guaranteed: mergeIntervals(timeline.guaranteed),
  };
}
