import { doPlacesOverlap, type Place } from '@/core/geography';

import type { Strike } from './strike';

/** A local operator. `province` is null unless it is needed to tell two operators apart. */
export interface Company extends Place {
  name: string;
}

/** Names that two operators of one region share: ATM in Messina and Trapani, ATP in Sardinia. */
const SHARED_NAMES = new Set(['ATM', 'ATP']);

export function createCompany(name: string, { region, province }: Place): Company {
  return { name, region, province: SHARED_NAMES.has(name) ? province : null };
}

export function getCompanyKey({ name, region, province }: Company): string {
  return `${name}|${region}|${province}`;
}

export function isSameCompany(first: Company, second: Company): boolean {
  return first.name === second.name && doPlacesOverlap(first, second);
}

/** Returns the companies that a user can follow, which only local strikes have. */
export function getLocalCompanies({ scope, region, province, companies }: Strike): Company[] {
  if (scope !== 'local' || region === null) return [];
  return companies.map((name) => createCompany(name, { region, province }));
}

/** Following hides other companies' local strikes, but only in regions with a followed company. */
export function isHiddenByFollows(strike: Strike, followed: readonly Company[]): boolean {
  if (strike.scope !== 'local') return false;
  const hasFollowInEveryRegion = strike.places.every((place) =>
    followed.some((company) => company.region === place.region),
  );
  return (
    hasFollowInEveryRegion &&
    !getLocalCompanies(strike).some((named) =>
      followed.some((company) => isSameCompany(company, named)),
    )
  );
}
