import { findRegion, getRegionName } from '@/core/geography';
import type { AreaFields } from '@/core/areas';
import type { Answer } from '@/core/strikes/dayStatus';
import { SELECTABLE_SECTORS, sortSectors, type Sector } from '@/core/strikes/sectors';
import type { Strike } from '@/core/strikes/strike';
import { capitalize, joinDetails } from '@/lib/text';

export const SECTOR_LABELS: Record<Sector, string> = {
  train: 'Trains',
  bus_metro: 'Bus and metro',
  flight: 'Flights',
  ferry: 'Ferries and ports',
  taxi_ncc: 'Taxi and hire',
  general: 'General',
  freight: 'Freight',
  other: 'Support services',
};

export const SCOPE_LABELS: Record<Strike['scope'], string> = {
  national: 'National',
  regional: 'Regional',
  local: 'Local',
};

export const ANSWER_LABELS: Record<Answer | 'noneYet', string> = {
  strike: 'STRIKE',
  noStrike: 'NO STRIKE',
  unavailable: 'DATA UNAVAILABLE',
  noneYet: 'NONE LISTED YET',
};

/** "Trains, bus and metro" */
export function formatSectors(sectors: readonly Sector[]): string {
  const labels = sortSectors(sectors).map((sector) => SECTOR_LABELS[sector].toLowerCase());
  return capitalize(labels.join(', '));
}

/** "All sectors", "5 sectors" or "Trains, bus and metro" */
export function formatSectorSelection(sectors: readonly Sector[]): string {
  if (sectors.length === SELECTABLE_SECTORS.length) return 'All sectors';
  return sectors.length > 3 ? `${sectors.length} sectors` : formatSectors(sectors);
}

/** "Campania · All sectors" or "All provinces · Trains" */
export function formatAreaDetails({ region, province, sectors }: AreaFields): string {
  const extent = findRegion(region) ? 'All provinces' : 'All regions';
  return joinDetails([province ? getRegionName(region) : extent, formatSectorSelection(sectors)]);
}
