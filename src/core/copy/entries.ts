import { ALL_ITALY, getPlaceName } from '@/core/geography';
import type { Entry } from '@/core/strikes/entries';
import type { Sector } from '@/core/strikes/sectors';
import type { Strike } from '@/core/strikes/strike';
import { getWindowsOnDay, type StrikeWindow } from '@/core/strikes/windows';
import { getUnique } from '@/lib/collections';
import { formatDay, type IsoDay } from '@/lib/days';
import { capitalize, formatCount, joinFirstWords, uncapitalize } from '@/lib/text';

import { formatHours, getMainWindows, getOvernightSpan } from './hours';
import { formatSectors } from './labels';

const STAFF_TITLES: Record<Sector, string> = {
  train: 'Rail staff',
  bus_metro: 'Local transport staff',
  flight: 'Air transport staff',
  ferry: 'Ferry and port staff',
  taxi_ncc: 'Taxi and hire drivers',
  general: 'Several sectors',
  freight: 'Freight staff',
  other: 'Support staff',
};

const NATIONAL_TITLES: Partial<Record<Sector, string>> = {
  train: 'All rail companies',
  bus_metro: 'All local transport',
};

export const STAFF_GROUP_LABELS: Record<Strike['staffGroup'], string | null> = {
  all_staff: 'All staff',
  crew: 'Crew',
  air_traffic_control: 'Air traffic control',
  ground_handling: 'Ground handling',
  security: 'Security staff',
  maintenance: 'Maintenance staff',
  contractor: 'Contractor staff',
  office: 'Office staff',
  unknown: null,
};

export function getEntryCompanies(entry: Entry): string[] {
  return getUnique(entry.notices.flatMap(({ strike }) => strike.companies)).sort();
}

export function isGeneralStrike(entry: Entry): boolean {
  return entry.notices.some(({ strike }) => strike.isGeneralStrike);
}

/** "ANM", "ENAV and Techno Sky", "All rail companies" or "General strike" */
export function formatEntryTitle(entry: Entry): string {
  if (isGeneralStrike(entry)) return 'General strike';
  const companies = getEntryCompanies(entry);
  if (companies.length === 0) {
    const nationalTitle = entry.scope === 'national' ? NATIONAL_TITLES[entry.sector] : undefined;
    return nationalTitle ?? STAFF_TITLES[entry.sector];
  }
  const hasUnnamedCompany = entry.notices.some(({ strike }) => strike.company === null);
  return hasUnnamedCompany ? `${companies[0]} and others` : joinFirstWords(companies, 2);
}

/** "Air traffic control, Naples airport", or null when neither is known. */
export function formatStaff({ staffGroup, location }: Strike): string | null {
  return [STAFF_GROUP_LABELS[staffGroup], location].filter(Boolean).join(', ') || null;
}

/** All of a company's staff, in no place or in the one that its province already implies. */
function isWholeCompany({ staffGroup, location, places }: Strike): boolean {
  const isPlaceImplied = location === null || places.map(getPlaceName).includes(location);
  return staffGroup === 'all_staff' && isPlaceImplied;
}

/** Names who is striking, or returns null when that adds nothing to the entry's title. */
export function formatEntryStaff({ notices }: Entry): string | null {
  const strikes = notices.map(({ strike }) => strike);
  if (strikes.every(isWholeCompany)) return null;

  const [staff = null, ...otherStaff] = getUnique(strikes.map(formatStaff));
  if (otherStaff.length === 0) return staff;
  const groups = getUnique(strikes.map(({ staffGroup }) => STAFF_GROUP_LABELS[staffGroup]));
  // Naming only the known groups would understate a strike that also has an unknown one.
  if (!groups.every((group) => group !== null)) return null;
  return capitalize(joinFirstWords(groups.map(uncapitalize).sort(), 3));
}

/** Names the places of a strike that is not national. */
export function formatEntryPlaces({ notices }: Entry): string | null {
  const places = notices.flatMap(({ strike }) => strike.places);
  if (places.some(({ region }) => region === ALL_ITALY)) return null;
  return joinFirstWords(getUnique(places.map(getPlaceName)), 3);
}

export function formatNoticeCount({ notices }: Entry): string | null {
  return notices.length > 1 ? formatCount(notices.length, 'notice') : null;
}

export interface NoWindowReason {
  tag: string;
  summary: string;
}

/** Explains why an entry is listed although it stops nothing. Null when it has windows. */
export function getNoWindowReason({ notices, windows, sector }: Entry): NoWindowReason | null {
  if (windows.length > 0) return null;
  const strikes = notices.map(({ strike }) => strike);
  if (strikes.every((strike) => strike.isVirtual)) {
    return { tag: 'Virtual', summary: 'Staff work as normal' };
  }
  if (sector === 'other') {
    return { tag: 'Support', summary: 'No passenger service is named' };
  }
  if (strikes.every((strike) => strike.windows.length === 0)) {
    return { tag: 'Excluded', summary: 'Transport is excluded' };
  }
  return { tag: 'Excluded', summary: 'Your sectors are not named' };
}

function formatWindows(sector: Sector, windows: readonly StrikeWindow[]): string {
  const trainWindows = windows.filter((window) => window.sector === 'train');
  if (sector !== 'general' || trainWindows.length === 0) {
    return formatHours(getMainWindows(windows));
  }
  const hours = formatHours(trainWindows);
  if (getOvernightSpan(trainWindows) || /^\d\d:/.test(hours)) return `Trains ${hours}`;
  return `Trains: ${uncapitalize(hours)}`;
}

/** "11:00–15:00", or "Trains 09:00–17:00" for a general strike that stops trains. */
export function formatEntryHours(entry: Entry): string {
  return getNoWindowReason(entry)?.summary ?? formatWindows(entry.sector, entry.windows);
}

/** Like `formatEntryHours`, for the windows that cover `day`. */
export function formatEntryDayHours(entry: Entry, day: IsoDay): string {
  return formatWindows(entry.sector, getWindowsOnDay(entry.windows, day));
}

/** "Trains, flights": the sectors that the entry stops on `day`. */
export function formatEntryDaySectors(entry: Entry, day: IsoDay): string {
  const windows = getMainWindows(getWindowsOnDay(entry.windows, day));
  if (windows.every((window) => window.isLocalRailOnly)) return 'Local railways';
  return formatSectors(windows.map((window) => window.sector));
}

/** "Fri 15 Jan: ANM (bus and metro). 11:00–15:00", for messages and alerts. */
export function formatEntryLine(entry: Entry): string {
  const sector =
    entry.sector === 'general' ? '' : ` (${uncapitalize(formatSectors([entry.sector]))})`;
  return `${formatDay(entry.firstDay)}: ${formatEntryTitle(entry)}${sector}. ${formatEntryHours(entry)}`;
}
