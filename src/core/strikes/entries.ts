import { compareStrings, groupBy, type NonEmptyArray } from '@/lib/collections';
import type { IsoDay } from '@/lib/days';

import { getCompanyKey, getLocalCompanies } from './companies';
import type { Notice } from './matching';
import { SECTORS, type Sector } from './sectors';
import type { Strike } from './strike';
import type { StrikeWindow } from './windows';

/** The notices that a traveller experiences as one strike. */
export interface Entry<EntryNotice extends Notice = Notice> {
  /** The id of the first notice's strike. */
  id: string;
  notices: NonEmptyArray<EntryNotice>;
  windows: StrikeWindow[];
  sector: Sector;
  status: Strike['status'];
  /** The widest scope of the notices. */
  scope: Strike['scope'];
  firstDay: IsoDay;
  lastDay: IsoDay;
}

const SCOPES_WIDEST_FIRST = ['national', 'regional', 'local'] as const;

export function getEntryKey(strike: Strike): string {
  const key = `${strike.startDate}|${strike.sector}|${strike.status}`;
  if (strike.sector === 'flight') return key;
  const [localCompany] = getLocalCompanies(strike);
  return `${key}|${localCompany ? getCompanyKey(localCompany) : strike.company}`;
}

export function createEntry<EntryNotice extends Notice>(
  notices: NonEmptyArray<EntryNotice>,
): Entry<EntryNotice> {
  const { id, sector, status, startDate, endDate } = notices[0].strike;
  const windows = notices.flatMap((notice) => notice.windows);
  const scopes = notices.map(({ strike }) => strike.scope);
  const days = windows.flatMap((window) => [window.firstDay, window.lastDay]).sort();
  return {
    id,
    notices,
    windows,
    sector,
    status,
    scope: SCOPES_WIDEST_FIRST.find((scope) => scopes.includes(scope)) ?? 'national',
    firstDay: days[0] ?? startDate,
    lastDay: days.at(-1) ?? endDate,
  };
}

function compareEntries(first: Entry, second: Entry): number {
  return (
    compareStrings(first.firstDay, second.firstDay) ||
    SECTORS.indexOf(first.sector) - SECTORS.indexOf(second.sector)
  );
}

/** Groups `notices` into entries, ordered by first day and then by sector. */
export function groupNotices<EntryNotice extends Notice>(
  notices: readonly EntryNotice[],
): Entry<EntryNotice>[] {
  return [...groupBy(notices, ({ strike }) => getEntryKey(strike)).values()]
    .map(createEntry)
    .sort(compareEntries);
}
