import type { ApiStrike, StrikeList } from '@/core/api/schemas';
import { ALL_ITALY, type Place } from '@/core/geography';

import { parseWindow, type StrikeWindow } from './windows';

export interface Strike extends Omit<ApiStrike, 'sectorHours'> {
  windows: StrikeWindow[];
  /** Where the strike applies: whole regions unless its scope is local. */
  places: Place[];
}

function getAffectedPlaces({ scope, affectedAreas }: ApiStrike): Place[] {
  if (scope === 'national' || affectedAreas.length === 0) {
    return [{ region: ALL_ITALY, province: null }];
  }
  if (scope === 'local') return affectedAreas;
  return affectedAreas.map(({ region }) => ({ region, province: null }));
}

export function parseStrike(apiStrike: ApiStrike): Strike {
  const { sectorHours, ...fields } = apiStrike;
  return { ...fields, windows: sectorHours.map(parseWindow), places: getAffectedPlaces(apiStrike) };
}

const NO_STRIKES: readonly Strike[] = [];
const strikesByList = new WeakMap<StrikeList, Strike[]>();

/** Parses each list once, and returns the same array for the same list. */
export function getStrikes(list: StrikeList | null): readonly Strike[] {
  if (list === null) return NO_STRIKES;
  const strikes = strikesByList.get(list) ?? list.strikes.map(parseStrike);
  strikesByList.set(list, strikes);
  return strikes;
}

/** Whether the strike is active and stops something. */
export function isStanding({ status, windows }: Strike): boolean {
  return status === 'active' && windows.length > 0;
}

/** Whether two notices stop the same company in the same place on the same day. */
export function isSameStoppage(first: Strike, second: Strike): boolean {
  return (
    first.sector === second.sector &&
    first.company === second.company &&
    first.region === second.region &&
    first.province === second.province &&
    first.startDate <= second.endDate &&
    second.startDate <= first.endDate
  );
}

export function getStrikePath(id: string): `/strike/${string}` {
  return `/strike/${encodeURIComponent(id)}`;
}
