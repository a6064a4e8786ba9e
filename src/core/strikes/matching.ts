import { ALL_ITALY, doPlacesOverlap, type Place } from '@/core/geography';

import type { Sector } from './sectors';
import type { Strike } from './strike';
import type { StrikeWindow } from './windows';

/** What a saved area or a trip is interested in. */
export interface StrikeFilter {
  places: readonly Place[];
  sectors: readonly Sector[];
}

/** One row of the official list, with only the windows that concern a filter. */
export interface Notice {
  strike: Strike;
  windows: StrikeWindow[];
}

export function affectsPlaces(strike: Strike, places: readonly Place[]): boolean {
  return strike.places.some((affected) => places.some((place) => doPlacesOverlap(affected, place)));
}

export function concernsSectors(
  strike: Strike,
  window: StrikeWindow,
  sectors: readonly Sector[],
): boolean {
  return (
    sectors.includes(window.sector) ||
    // A window is `general` only when its sector is unknown to this version, so it concerns all.
    window.sector === 'general' ||
    (strike.sector === 'general' && sectors.includes('general'))
  );
}

function concernsPlaces({ regions }: StrikeWindow, places: readonly Place[]): boolean {
  return (
    regions === null ||
    places.some(({ region }) => region === ALL_ITALY || regions.includes(region))
  );
}

export function matchStrike(strike: Strike, { places, sectors }: StrikeFilter): Notice | null {
  if (!affectsPlaces(strike, places)) return null;
  const windows = strike.windows.filter(
    (window) => concernsSectors(strike, window, sectors) && concernsPlaces(window, places),
  );
  const isListed =
    windows.length > 0 || strike.sector === 'other' || sectors.includes(strike.sector);
  return isListed ? { strike, windows } : null;
}

export function selectWindows(
  notices: readonly Notice[],
  isSelected: (window: StrikeWindow) => boolean,
): Notice[] {
  return notices.map(({ strike, windows }) => ({ strike, windows: windows.filter(isSelected) }));
}

export function matchStrikes(strikes: readonly Strike[], filter: StrikeFilter): Notice[] {
  return strikes.map((strike) => matchStrike(strike, filter)).filter((notice) => notice !== null);
}
