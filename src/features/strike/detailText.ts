import type { Snapshot } from '@/core/api/schemas';
import {
  formatEntryPlaces,
  formatEntryStaff,
  formatEntryTitle,
  getEntryCompanies,
  getNoWindowReason,
  isGeneralStrike,
} from '@/core/copy/entries';
import { summarizeGuarantees } from '@/core/copy/guarantees';
import { formatDayHours, formatSpan, getMainWindows, getOvernightSpan } from '@/core/copy/hours';
import { SCOPE_LABELS, SECTOR_LABELS } from '@/core/copy/labels';
import { formatSharedText } from '@/core/copy/source';
import type { Entry } from '@/core/strikes/entries';
import { selectWindows, type Notice } from '@/core/strikes/matching';
import { SECTORS, type Sector } from '@/core/strikes/sectors';
import { listWindowDays, type StrikeWindow } from '@/core/strikes/windows';
import { getUnique, groupBy } from '@/lib/collections';
import { formatDay, formatDayRange } from '@/lib/days';
import { joinDetails } from '@/lib/text';

import type { StrikeDetail } from './findStrikeDetail';

const STRIKE_NAMES: Record<Sector, string> = {
  train: 'rail strike',
  bus_metro: 'bus and metro strike',
  flight: 'air transport strike',
  ferry: 'ferry and port strike',
  taxi_ncc: 'taxi and hire strike',
  general: 'strike in several sectors',
  freight: 'freight strike',
  other: 'support staff strike',
};

export const STANDING_STRIKE_SENTENCE = 'Another notice for the same day still stands.';

const CALLED_OFF_PREFIXES: Record<Entry['status'], string> = {
  active: '',
  cancelled: 'CALLED OFF: ',
  removed: 'LIKELY CALLED OFF: ',
};

/** "ANM strike", "National rail strike" or "National general strike" */
export function formatHeadline(entry: Entry): string {
  const scope = SCOPE_LABELS[entry.scope];
  if (isGeneralStrike(entry)) return `${scope} general strike`;
  const companyCount = getEntryCompanies(entry).length;
  const isAlwaysNamed = entry.notices.every(({ strike }) => strike.company !== null);
  if (isAlwaysNamed && companyCount <= 2) return `${formatEntryTitle(entry)} strike`;
  return `${scope} ${STRIKE_NAMES[entry.sector]}`;
}

/** "Tue 19 Jan 21:00 – Wed 20 Jan 20:59" or "Fri 15 Jan · 11:00–15:00" */
export function formatDatedHours(windows: readonly StrikeWindow[]): string {
  const span = getOvernightSpan(windows);
  if (span) return formatSpan(span, formatDay);
  const days = listWindowDays(windows);
  const [hours, ...otherHours] = getUnique(days.map((day) => formatDayHours(windows, day)));
  const range = formatDayRange(days[0] ?? '', days.at(-1) ?? '');
  return joinDetails([range, otherHours.length === 0 && hours]);
}

export function formatPeriod({ windows, firstDay, lastDay }: Entry): string {
  if (windows.length === 0) return formatDayRange(firstDay, lastDay);
  return formatDatedHours(getMainWindows(windows));
}

/** One sector's share of an entry. Local railways count as a sector of their own. */
export interface SectorPart {
  label: string;
  sector: Sector;
  isLocalRailOnly: boolean;
  notices: Notice[];
  windows: StrikeWindow[];
}

export function listSectorParts(entry: Entry): SectorPart[] {
  const sortedWindows = SECTORS.flatMap((sector) =>
    entry.windows.filter((window) => window.sector === sector),
  );
  const getLabel = (window: StrikeWindow) =>
    window.isLocalRailOnly ? 'Local railways only' : SECTOR_LABELS[window.sector];
  return [...groupBy(sortedWindows, getLabel)].map(([label, windows]) => ({
    label,
    sector: windows[0].sector,
    isLocalRailOnly: windows[0].isLocalRailOnly,
    windows,
    notices: selectWindows(entry.notices, (window) => windows.includes(window)),
  }));
}

/** The lines that a message or a calendar event needs, without the source. */
export function listSummaryLines({ entry, places }: StrikeDetail): string[] {
  const where = joinDetails([formatEntryPlaces(entry) ?? 'All Italy', formatEntryStaff(entry)]);
  const reason = getNoWindowReason(entry);
  if (reason) return [where, formatPeriod(entry), reason.summary];

  const hours = listSectorParts(entry).map(
    ({ label, windows }) => `${label}: ${formatDatedHours(windows)}`,
  );
  if (entry.status !== 'active') return [where, ...hours];
  // The rail bands differ on Sundays and holidays, so a line that does not hold daily has its day.
  const days = listWindowDays(entry.windows);
  const dayLines = days.flatMap((day) =>
    summarizeGuarantees(entry, day, places).map((line) => ({ day, line })),
  );
  const guarantees = [...groupBy(dayLines, ({ line }) => line)].map(([line, matches]) =>
    matches.length === days.length
      ? line
      : `${line} (${matches.map(({ day }) => formatDay(day)).join(', ')})`,
  );
  return [where, ...hours, ...guarantees];
}

export function formatStrikeShareText(
  detail: StrikeDetail,
  snapshot: Snapshot | null,
  isFresh: boolean,
): string {
  const headline = `${CALLED_OFF_PREFIXES[detail.entry.status]}${formatHeadline(detail.entry)}`;
  const lines = [headline, ...listSummaryLines(detail)];
  if (detail.standingStrike) lines.push(STANDING_STRIKE_SENTENCE);
  return formatSharedText([lines.join('\n')], snapshot, isFresh);
}
