import { joinWords, matchesQuery } from '@/lib/text';

import regionTable from './generated/regions.json';

export type Region = (typeof regionTable)[number];
export type Province = Region['provinces'][number];

/** A region or one of its provinces, or the whole country when `region` is `ALL_ITALY`. */
export interface Place {
  region: string;
  province: string | null;
}

export const ALL_ITALY = 'ALL';
export const REGIONS: readonly Region[] = regionTable;

const regionsByCode = new Map(REGIONS.map((region) => [region.code, region]));
const provincesByCode = new Map(
  REGIONS.flatMap((region) => region.provinces).map((province) => [province.code, province]),
);

export function findRegion(code: string): Region | undefined {
  return regionsByCode.get(code);
}

export function findProvince(code: string): Province | undefined {
  return provincesByCode.get(code);
}

export function getRegionName(code: string): string {
  return findRegion(code)?.name ?? 'All Italy';
}

/** "Naples", "Campania" or "All Italy" */
export function getPlaceName({ region, province }: Place): string {
  return (province && findProvince(province)?.name) || getRegionName(region);
}

/** The places' names for use inside a sentence, where the whole country is "Italy". */
export function joinPlaceNames(places: readonly Place[]): string {
  if (places.some((place) => place.region === ALL_ITALY)) return 'Italy';
  return joinWords([...new Set(places.map(getPlaceName))]);
}

/** Two places overlap unless they name different regions or different provinces. */
export function doPlacesOverlap(first: Place, second: Place): boolean {
  if (first.region === ALL_ITALY || second.region === ALL_ITALY) return true;
  if (first.region !== second.region) return false;
  return first.province === null || second.province === null || first.province === second.province;
}

export function searchRegions(query: string): Region[] {
  return REGIONS.filter((region) => matchesQuery([region.name, region.italianName], query));
}

/** Searches provinces by their English and Italian names and by their capitals. */
export function searchProvinces(query: string): { region: Region; province: Province }[] {
  return REGIONS.flatMap((region) =>
    region.provinces
      .filter(({ name, italianName, capitals }) =>
        matchesQuery([name, italianName, ...capitals], query),
      )
      .map((province) => ({ region, province })),
  );
}
