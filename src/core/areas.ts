import type { Place } from './geography';
import { isHiddenByFollows, type Company } from './strikes/companies';
import { groupNotices, type Entry } from './strikes/entries';
import { matchStrikes, type Notice } from './strikes/matching';
import type { Sector } from './strikes/sectors';
import type { Strike } from './strikes/strike';

export interface AreaFields extends Place {
  sectors: Sector[];
}

export interface Area extends AreaFields {
  id: string;
}

export interface SavedAreas {
  areas: Area[];
  /** The area of the widget, and the only usable one without the paid features. */
  primaryId: string | null;
  /** The area on the Board. */
  selectedId: string | null;
}

export function getPrimaryArea({ areas, primaryId }: SavedAreas): Area | undefined {
  return areas.find((area) => area.id === primaryId) ?? areas[0];
}

export function getUsableAreas(saved: SavedAreas, hasPaidFeatures: boolean): Area[] {
  const primaryArea = getPrimaryArea(saved);
  return saved.areas.filter((area) => hasPaidFeatures || area === primaryArea);
}

export function getSelectedArea(saved: SavedAreas, hasPaidFeatures: boolean): Area | undefined {
  const usableAreas = getUsableAreas(saved, hasPaidFeatures);
  return usableAreas.find((area) => area.id === saved.selectedId) ?? getPrimaryArea(saved);
}

/** Adds `area` and selects it, or replaces the area with its id. */
export function saveArea(saved: SavedAreas, area: Area): SavedAreas {
  if (saved.areas.some(({ id }) => id === area.id)) {
    return { ...saved, areas: saved.areas.map((other) => (other.id === area.id ? area : other)) };
  }
  return {
    areas: [...saved.areas, area],
    primaryId: saved.primaryId ?? area.id,
    selectedId: area.id,
  };
}

/** Deletes an area, unless it is the last one. */
export function deleteArea(saved: SavedAreas, id: string): SavedAreas {
  const remaining = { ...saved, areas: saved.areas.filter((area) => area.id !== id) };
  const primaryArea = getPrimaryArea(remaining);
  return primaryArea ? { ...remaining, primaryId: primaryArea.id } : saved;
}

export function getAreaNotices(
  strikes: readonly Strike[],
  area: AreaFields,
  followed: readonly Company[],
): Notice[] {
  return matchStrikes(strikes, { places: [area], sectors: area.sectors }).filter(
    ({ strike }) => !isHiddenByFollows(strike, followed),
  );
}

export function getAreaEntries(
  strikes: readonly Strike[],
  area: AreaFields,
  followed: readonly Company[],
): Entry[] {
  return groupNotices(getAreaNotices(strikes, area, followed));
}
