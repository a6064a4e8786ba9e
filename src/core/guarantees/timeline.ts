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
import { MINUTES_PER_DAY, type IsoDay } from '@/lib/days';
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

/** A band "from the start of service" does not cover night services, so it counts from 06:00. */
const DAYTIME: Interval[] = [{ from: 6 * 60, to: MINUTES_PER_DAY }];

function getDaytimeBands({ bands }: Guarantee): Interval[] {
  return bands.flatMap((band) => (band.from === 0 ? intersectIntervals([band], DAYTIME) : [band]));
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
  return guarantees.map(getDaytimeBands).reduce(intersectIntervals);
}

export function getTimeline(
  notices: readonly Notice[],
  day: IsoDay,
  places: readonly Place[],
): Timeline {
  const stoppages = notices.flatMap(({ strike, windows }) =>
    getWindowsOnDay(windows, day).map((window) => ({ strike, window, sector: window.sector })),
  );
  const timeline: Timeline = { strike: [], varies: [], guaranteed: [] };
  for (const { strike, window } of preferPassengerWindows(stoppages)) {
    const interval = getDayInterval(window, day);
    const bands = getCommonBands(strike, window, day, places);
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
