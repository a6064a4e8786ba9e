import type { Place } from '@/core/geography';
import { createEntry, getEntryKey, type Entry } from '@/core/strikes/entries';
import { affectsPlaces } from '@/core/strikes/matching';
import { isSameStoppage, isStanding, type Strike } from '@/core/strikes/strike';

export interface StrikeDetail {
  /** Every notice of the entry in `places`, with all its windows. */
  entry: Entry;
  places: readonly Place[];
  /** For a called-off strike, an active one of the same company, place and day. */
  standingStrike: Strike | undefined;
}

/**
 * Finds the entry of strike `id` as seen from the first of `viewpoints` that the strike affects,
 * or from the strike's own places when a link leads to a strike elsewhere.
 */
export function findStrikeDetail(
  strikes: readonly Strike[],
  id: string,
  viewpoints: readonly (readonly Place[])[],
): StrikeDetail | null {
  const strike = strikes.find((candidate) => candidate.id === id);
  if (!strike) return null;
  const places = viewpoints.find((viewpoint) => affectsPlaces(strike, viewpoint)) ?? strike.places;
  const key = getEntryKey(strike);
  const others = strikes.filter(
    (other) => other !== strike && getEntryKey(other) === key && affectsPlaces(other, places),
  );
  const toNotice = (member: Strike) => ({ strike: member, windows: member.windows });
  return {
    entry: createEntry([toNotice(strike), ...others.map(toNotice)]),
    places,
    standingStrike: strikes.find(
      (other) => strike.status !== 'active' && isStanding(other) && isSameStoppage(strike, other),
    ),
  };
}
