import type { Place } from '@/core/geography';
import { getDayGuarantees } from '@/core/guarantees/guarantees';
import { getTimeline } from '@/core/guarantees/timeline';
import type { Notice } from '@/core/strikes/matching';
import { getDayInterval, getWindowsOnDay, type StrikeWindow } from '@/core/strikes/windows';
import { getUnique, groupBy } from '@/lib/collections';
import type { IsoDay } from '@/lib/days';
import { containsPoint, type Interval } from '@/lib/intervals';

import type { TripDay } from './checkTrip';

/** From the worst to the best. A departure's verdict is the worst of its sectors'. */
const VERDICTS = ['atRisk', 'hoursUnknown', 'guaranteed', 'outside'] as const;

export type Verdict = (typeof VERDICTS)[number];

export interface SectorVerdict {
  verdict: Verdict;
  windows: StrikeWindow[];
  /** The services that a band guarantees at the departure time, such as "regional trains". */
  services: string[];
}

export interface DepartureCheck {
  verdict: Verdict;
  /** The sectors whose strike covers the departure time, worst first. */
  sectors: SectorVerdict[];
}

function checkSector(
  notices: Notice[],
  day: IsoDay,
  minute: number,
  places: Place[],
): SectorVerdict {
  const timeline = getTimeline(notices, day, places);
  const containsMinute = (intervals: Interval[]) =>
    intervals.some((at) => containsPoint(at, minute));
  const windows = notices.flatMap((notice) => notice.windows);
  if (containsMinute(timeline.strike)) return { verdict: 'atRisk', windows, services: [] };
  if (containsMinute(timeline.varies)) return { verdict: 'hoursUnknown', windows, services: [] };
  const services = getDayGuarantees(notices, day, places).map(({ operator, service }) =>
    [operator?.name, service.toLowerCase()].filter(Boolean).join(' '),
  );
  return { verdict: 'guaranteed', windows, services: getUnique(services) };
}

export function checkDeparture(
  { day, entries }: TripDay,
  minute: number,
  places: Place[],
): DepartureCheck {
  const coveringNotices = entries
    .flatMap((entry) => entry.notices)
    .flatMap(({ strike, windows }) =>
      getWindowsOnDay(windows, day)
        .filter((window) => containsPoint(getDayInterval(window, day), minute))
        .map((window) => ({ strike, windows: [window], sector: window.sector })),
    );
  const sectors = [...groupBy(coveringNotices, ({ sector }) => sector).values()]
    .map((notices) => checkSector(notices, day, minute, places))
    .sort((first, second) => VERDICTS.indexOf(first.verdict) - VERDICTS.indexOf(second.verdict));
  return { verdict: sectors[0]?.verdict ?? 'outside', sectors };
}
