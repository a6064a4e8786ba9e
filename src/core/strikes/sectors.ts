/** The sectors that a user can select, in display order. */
export const SELECTABLE_SECTORS = [
  'train',
  'bus_metro',
  'flight',
  'ferry',
  'taxi_ncc',
  'general',
  'freight',
] as const;

export const SECTORS = [...SELECTABLE_SECTORS, 'other'] as const;

export type Sector = (typeof SECTORS)[number];

/** Material Design Icons glyph names. */
export const SECTOR_ICONS = {
  train: 'train',
  bus_metro: 'bus',
  flight: 'airplane',
  ferry: 'ferry',
  taxi_ncc: 'taxi',
  general: 'bullhorn-outline',
  freight: 'truck',
  other: 'account-hard-hat',
} as const satisfies Record<Sector, string>;

export function sortSectors(sectors: readonly Sector[]): Sector[] {
  return SECTORS.filter((sector) => sectors.includes(sector));
}
