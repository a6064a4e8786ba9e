import type { Stores } from '@/core/stores/createStores';
import { getCompanyKey, getLocalCompanies } from '@/core/strikes/companies';
import { getStrikes } from '@/core/strikes/strike';
import { getUniqueBy } from '@/lib/collections';

/** Keeps each listed local company, so that it can be followed after its strike has passed. */
export function recordSeenCompanies({ strikes, seenCompanies }: Stores): void {
  const seen = seenCompanies.getState().companies;
  const listed = getStrikes(strikes.getState().list).flatMap(getLocalCompanies);
  const companies = getUniqueBy([...seen, ...listed], getCompanyKey);
  if (companies.length > seen.length) seenCompanies.setState({ companies });
}
