import type { Place } from '@/core/geography';
import { getTimeline, type Timeline } from '@/core/guarantees/timeline';
import type { Trip } from '@/core/stores/schemas';
import { getAnswer, getDayStatus, type Answer } from '@/core/strikes/dayStatus';
import { groupNotices, type Entry } from '@/core/strikes/entries';
import { matchStrikes } from '@/core/strikes/matching';
import type { Strike } from '@/core/strikes/strike';
import { getWindowsOnDay, type StrikeWindow } from '@/core/strikes/windows';
import { addDays, listDays, type IsoDay } from '@/lib/days';

/** A general strike shows through the sectors that it stops, so it needs no chip. */
export const TRIP_SECTORS = ['train', 'bus_metro', 'flight', 'ferry', 'taxi_ncc'] as const;
export const MAX_TRIP_REGIONS = 5;
export const MAX_TRIP_DAYS = 31;
/** The legal minimum notice. A strike on a later day can still be called. */
export const NOTICE_DAYS = 10;

export type TripAnswer = Answer | 'noneYet';

export interface TripDay {
  day: IsoDay;
  answer: TripAnswer;
  /** The active entries with a window on `day`. */
  entries: Entry[];
  windows: StrikeWindow[];
  timeline: Timeline;
}

export interface TripCheck {
  places: Place[];
  /** The entries of any status that match the trip's regions and sectors, on any date. */
  entries: Entry[];
  days: TripDay[];
  answer: TripAnswer;
}

export interface TripList {
  strikes: readonly Strike[];
  listDate: IsoDay | null;
  isFresh: boolean;
}

export function getTripPlaces({ regions }: Trip): Place[] {
  return regions.map((region) => ({ region, province: null }));
}

/** Checks each day of `trip` with the Board's rules. Followed companies play no part. */
export function checkTrip(trip: Trip, { strikes, listDate, isFresh }: TripList): TripCheck {
  const places = getTripPlaces(trip);
  const entries = groupNotices(matchStrikes(strikes, { places, sectors: trip.sectors }));
  const lastSettledDay = listDate ? addDays(listDate, NOTICE_DAYS) : '';
  const qualifyAnswer = (answer: Answer, day: IsoDay): TripAnswer =>
    answer === 'noStrike' && day > lastSettledDay ? 'noneYet' : answer;

  const days = listDays(trip.firstDay, trip.lastDay).map((day) => {
    const status = getDayStatus(entries, day, isFresh);
    const notices = status.entries.flatMap((entry) => entry.notices);
    return {
      day,
      answer: qualifyAnswer(status.answer, day),
      entries: status.entries,
      windows: status.entries.flatMap((entry) => getWindowsOnDay(entry.windows, day)),
      timeline: getTimeline(notices, day, places),
    };
  });
  const hasStrike = days.some(({ answer }) => answer === 'strike');
  const answer = qualifyAnswer(getAnswer(hasStrike, isFresh), trip.lastDay);
  return { places, entries, days, answer };
}
