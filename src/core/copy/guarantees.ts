import type { Place } from '@/core/geography';
import {
  getDayGuarantees,
  isItaloStrike,
  isLocalTransitWindow,
  type Guarantee,
} from '@/core/guarantees/guarantees';
import type { Entry } from '@/core/strikes/entries';
import { getWindowsOnDay } from '@/core/strikes/windows';
import { getUnique } from '@/lib/collections';
import { formatTime, MINUTES_PER_DAY, type IsoDay } from '@/lib/days';
import type { Interval } from '@/lib/intervals';
import { uncapitalize } from '@/lib/text';

import { formatInterval, getMainWindows } from './hours';

const ASK_YOUR_OPERATOR = 'Guaranteed hours: ask your operator';

/** Beyond this, a one-line summary cannot name a useful operator. */
const MAX_SUMMARIZED_OPERATORS = 2;

export function formatBand(band: Interval): string {
  if (band.from === 0) return `until ${formatTime(band.to)}`;
  if (band.to === MINUTES_PER_DAY) return `from ${formatTime(band.from)}`;
  return formatInterval(band);
}

function formatBandList({ bands }: Guarantee): string {
  // "Until 08:30, from 17:30" would read as one range.
  return bands.map(formatBand).join(bands[0]?.from === 0 ? ' and ' : ', ');
}

function summarizeLocalGuarantees(guarantees: readonly Guarantee[], entry: Entry): string {
  const [first, ...others] = guarantees;
  if (!first?.operator) return ASK_YOUR_OPERATOR;
  if (getUnique(guarantees.map(({ operator }) => operator)).length > MAX_SUMMARIZED_OPERATORS) {
    return 'Guaranteed hours differ by operator';
  }
  const bands = formatBandList(first);
  if (others.some(({ operator }) => operator === first.operator)) {
    return `${first.operator.name} ${uncapitalize(first.service)} usually run ${bands}`;
  }
  const isOnlyCompany = others.length === 0 && entry.notices[0].strike.companies.length === 1;
  return isOnlyCompany ? `Usually runs ${bands}` : `${first.operator.name} usually runs ${bands}`;
}

/** Returns one line for each kind of service that the entry stops on `day`. */
export function summarizeGuarantees(entry: Entry, day: IsoDay, places: readonly Place[]): string[] {
  const guarantees = getDayGuarantees(entry.notices, day, places);
  const rail = guarantees.find(({ kind }) => kind === 'rail');
  const flight = guarantees.find(({ kind }) => kind === 'flight');
  const local = guarantees.filter(({ kind }) => kind === 'local');
  const stopsLocalTransit = entry.notices.some(({ strike, windows }) =>
    getMainWindows(getWindowsOnDay(windows, day)).some((window) =>
      isLocalTransitWindow(strike, window),
    ),
  );
  const flightPrefix = entry.sector === 'flight' ? 'Protected' : 'Flights protected';
  return [
    rail && `Regional trains guaranteed ${formatBandList(rail)}`,
    isItaloStrike(entry.notices[0].strike) && 'Only the trains on Italo’s list are guaranteed',
    stopsLocalTransit && summarizeLocalGuarantees(local, entry),
    flight && `${flightPrefix} ${formatBandList(flight)}`,
  ].filter((line) => typeof line === 'string');
}
