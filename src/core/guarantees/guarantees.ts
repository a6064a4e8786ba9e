import { ALL_ITALY, doPlacesOverlap, type Place } from '@/core/geography';
import type { Notice } from '@/core/strikes/matching';
import type { Strike } from '@/core/strikes/strike';
import { getWindowsOnDay, type StrikeWindow } from '@/core/strikes/windows';
import { getUnique, getUniqueBy } from '@/lib/collections';
import { getMonthNumber, parseTime, type IsoDay } from '@/lib/days';
import type { Interval } from '@/lib/intervals';

import { isSundayOrHoliday } from './holidays';
import { ENAC_GUARANTEES_URL, TRENITALIA_GUARANTEES_URL, TRENORD_GUARANTEES_URL } from './links';
import { findOperator, OPERATORS, servesPlace, type Operator } from './operators';

/** The hours in which one kind of service runs during a strike. */
export interface Guarantee {
  kind: 'rail' | 'flight' | 'local';
  /** "Regional trains", "Flights" or a local operator's service, such as "Buses". */
  service: string;
  bands: Interval[];
  sourceName: string;
  url: string;
  operator?: Operator;
}

function parseBands(hours: string): Interval[] {
  return hours.split(' ').map((band) => ({ from: parseTime(band), to: parseTime(band.slice(6)) }));
}

const RAIL_WORKDAY_BANDS = parseBands('06:00-09:00 18:00-21:00');
const RAIL_HOLIDAY_BANDS = parseBands('07:00-10:00 18:00-21:00');

const FLIGHT_GUARANTEE: Guarantee = {
  kind: 'flight',
  service: 'Flights',
  bands: parseBands('07:00-10:00 18:00-21:00'),
  sourceName: 'ENAC',
  url: ENAC_GUARANTEES_URL,
};

function getRailGuarantee({ company }: Strike, day: IsoDay): Guarantee {
  const isTrenord = company === 'Trenord';
  return {
    kind: 'rail',
    service: 'Regional trains',
    bands: isSundayOrHoliday(day) ? RAIL_HOLIDAY_BANDS : RAIL_WORKDAY_BANDS,
    sourceName: isTrenord ? 'Trenord' : 'Trenitalia',
    url: isTrenord ? TRENORD_GUARANTEES_URL : TRENITALIA_GUARANTEES_URL,
  };
}

/** A local-transit company's railway follows that company's bands, not the national rail rule. */
export function isMainLineWindow(strike: Strike, window: StrikeWindow): boolean {
  if (window.sector !== 'train') return false;
  return strike.sector !== 'bus_metro' || /^(Trenitalia|Trenord)/.test(strike.company ?? '');
}

export function isLocalTransitWindow(strike: Strike, window: StrikeWindow): boolean {
  if (window.sector === 'train') return !isMainLineWindow(strike, window);
  return window.sector === 'bus_metro';
}

export function isItaloStrike({ companies }: Strike): boolean {
  return companies.length === 1 && companies[0] === 'Italo';
}

/** Returns the narrower place of each overlap between the strike's places and `places`. */
function getSharedPlaces(strike: Strike, places: readonly Place[]): Place[] {
  return strike.places.flatMap((affected) =>
    places
      .filter((place) => doPlacesOverlap(affected, place))
      .map((place) => ({
        region: affected.region === ALL_ITALY ? place.region : affected.region,
        province: affected.province ?? place.province,
      })),
  );
}

/** Returns the operators that the strike names or, when it names none, those of `places`. */
function findOperators(strike: Strike, places: readonly Place[]): Operator[] {
  if (strike.companies.length === 0) {
    return OPERATORS.filter((operator) => places.some((place) => servesPlace(operator, place)));
  }
  const named = strike.companies.flatMap((name) => places.map((at) => findOperator(name, at)));
  return getUnique(named.filter((operator) => operator !== undefined));
}

function getLocalGuarantees(strike: Strike, day: IsoDay, places: readonly Place[]): Guarantee[] {
  const sharedPlaces = getSharedPlaces(strike, places);
  const isSummer = [7, 8].includes(getMonthNumber(day));
  return findOperators(strike, sharedPlaces).flatMap((operator) =>
    operator.services
      .filter((service) => (service.isSummer ?? isSummer) === isSummer)
      .filter(({ province = null }) =>
        sharedPlaces.some((place) => doPlacesOverlap(place, { region: operator.region, province })),
      )
      .map((service) => ({
        kind: 'local',
        service: service.label,
        bands: parseBands(service.hours),
        sourceName: operator.isPressReported ? 'press reports' : operator.name,
        url: operator.rulesUrl ?? operator.noticesUrl,
        operator,
      })),
  );
}

export function getWindowGuarantees(
  strike: Strike,
  window: StrikeWindow,
  day: IsoDay,
  places: readonly Place[],
): Guarantee[] {
  if (window.sector === 'flight') return [FLIGHT_GUARANTEE];
  if (isMainLineWindow(strike, window)) {
    // Italo runs no regional trains.
    return isItaloStrike(strike) ? [] : [getRailGuarantee(strike, day)];
  }
  if (isLocalTransitWindow(strike, window) && !window.isLocalRailOnly) {
    return getLocalGuarantees(strike, day, places);
  }
  return [];
}

export function getGuaranteeKey({ operator, service, bands }: Guarantee): string {
  return `${operator?.noticesUrl}|${service}|${bands[0]?.from}|${bands.at(-1)?.from}`;
}

export function getDayGuarantees(
  notices: readonly Notice[],
  day: IsoDay,
  places: readonly Place[],
): Guarantee[] {
  const guarantees = notices.flatMap(({ strike, windows }) =>
    getWindowsOnDay(windows, day).flatMap((window) =>
      getWindowGuarantees(strike, window, day, places),
    ),
  );
  return getUniqueBy(guarantees, getGuaranteeKey);
}
