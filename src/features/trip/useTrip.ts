import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores, useStrikeList, useToday } from '@/core/hooks';
import type { Trip } from '@/core/stores/schemas';
import { addDays, parseTime, type IsoDay } from '@/lib/days';

import { checkDeparture, type DepartureCheck } from './checkDeparture';
import { checkTrip, TRIP_SECTORS, type TripCheck } from './checkTrip';

/** Returns the stored trip without its past days, or a blank one when it is over. */
export function getCurrentTrip(stored: Trip | null, today: IsoDay): Trip {
  if (stored === null || stored.lastDay < today) {
    return {
      regions: [],
      firstDay: today,
      lastDay: addDays(today, 6),
      sectors: [...TRIP_SECTORS],
      departureTime: null,
    };
  }
  return stored.firstDay < today ? { ...stored, firstDay: today } : stored;
}

/** A departure is judged only on a one-day trip with a strike, and never cleared by a stale list. */
function getDeparture(
  trip: Trip,
  check: TripCheck | null,
  isFresh: boolean,
): DepartureCheck | null {
  const [tripDay, ...otherDays] = check?.days ?? [];
  if (!check || tripDay?.answer !== 'strike' || otherDays.length > 0) return null;
  if (trip.departureTime === null) return null;
  const departure = checkDeparture(tripDay, parseTime(trip.departureTime), check.places);
  return departure.verdict === 'outside' && !isFresh ? null : departure;
}

export function useTrip() {
  const store = useStores().trip;
  const stored = useStore(store).trip;
  const today = useToday();
  const { strikes, ...status } = useStrikeList();
  const { isFresh } = status;
  const listDate = status.snapshot?.listDate ?? null;

  const trip = useMemo(() => getCurrentTrip(stored, today), [stored, today]);
  const check = useMemo(() => {
    const isComplete = trip.regions.length > 0 && trip.sectors.length > 0;
    return isComplete ? checkTrip(trip, { strikes, listDate, isFresh }) : null;
  }, [trip, strikes, listDate, isFresh]);

  return {
    trip,
    check,
    status,
    departure: getDeparture(trip, check, isFresh),
    updateTrip: (fields: Partial<Trip>) => store.setState({ trip: { ...trip, ...fields } }),
  };
}
