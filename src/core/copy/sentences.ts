import { listDayWindows, type DayStatus } from '@/core/strikes/dayStatus';
import { SECTORS, type Sector } from '@/core/strikes/sectors';
import { getKnownIntervals, isWholeDay, type StrikeWindow } from '@/core/strikes/windows';
import { getUnique, groupBy } from '@/lib/collections';
import { formatTime, MINUTES_PER_DAY, type IsoDay } from '@/lib/days';
import type { Interval } from '@/lib/intervals';
import type { RomeTime } from '@/lib/romeTime';
import { capitalize, formatCount, joinWords } from '@/lib/text';

import { getEntryCompanies, isGeneralStrike } from './entries';
import { getSharedDuration } from './hours';

export const FREIGHT_ONLY_SENTENCE = 'Only freight is at risk. Passenger services are not named.';

const SUBJECTS: Record<Sector, string> = {
  train: 'trains',
  bus_metro: 'city transport',
  flight: 'flights',
  ferry: 'ferries and ports',
  taxi_ncc: 'taxis',
  general: 'other services',
  freight: 'freight',
  other: 'other services',
};

function getSubject(window: StrikeWindow): string {
  return window.isLocalRailOnly ? 'local railways' : SUBJECTS[window.sector];
}

function sortBySector(windows: readonly StrikeWindow[]): StrikeWindow[] {
  return SECTORS.flatMap((sector) => windows.filter((window) => window.sector === sector));
}

/** "trains and flights are at risk" or "city transport is at risk" */
export function formatAtRisk(windows: readonly StrikeWindow[]): string {
  const subjects = getUnique(sortBySector(windows).map(getSubject));
  const isPlural = subjects.length > 1 || subjects[0]?.endsWith('s');
  return `${joinSubjects(subjects)} ${isPlural ? 'are' : 'is'} at risk`;
}

/** Splits "ferries and ports" so that a list has a single "and". */
function joinSubjects(subjects: readonly string[]): string {
  return joinWords(subjects.flatMap((subject) => subject.split(' and ')));
}

/** `currentMinute` is 0 for a day that has not started. */
function formatIntervalPhrase({ from, to }: Interval, currentMinute: number): string {
  const hasStarted = from <= currentMinute;
  if (to === MINUTES_PER_DAY) {
    return hasStarted ? 'for the rest of the day' : `from ${formatTime(from)}`;
  }
  return hasStarted ? `until ${formatTime(to)}` : `from ${formatTime(from)} to ${formatTime(to)}`;
}

function formatWhen(windows: readonly StrikeWindow[], day: IsoDay, currentMinute: number): string {
  const intervals = getKnownIntervals(windows, day);
  if (intervals === null) {
    const duration = getSharedDuration(windows);
    return duration === null
      ? 'at times that vary'
      : `for ${formatCount(duration, 'hour')}, at times that vary`;
  }
  if (intervals.some(isWholeDay)) return 'all day';
  if (intervals.length > 2) return 'at several times';
  return joinWords(intervals.map((interval) => formatIntervalPhrase(interval, currentMinute)));
}

/** "city transport is at risk from 11:00 to 15:00, and flights all day" */
export function formatRisks(
  windows: readonly StrikeWindow[],
  day: IsoDay,
  currentMinute: number,
): string {
  const windowsBySubject = [...groupBy(sortBySector(windows), getSubject).values()];
  const [first, second, ...others] = groupBy(windowsBySubject, (subjectWindows) =>
    formatWhen(subjectWindows, day, currentMinute),
  );
  if (!first || others.length > 0) return `${formatAtRisk(windows)}, at different times`;
  const firstClause = `${formatAtRisk(first[1].flat())} ${first[0]}`;
  if (!second) return firstClause;
  const secondSubjects = second[1].map(([window]) => getSubject(window));
  return `${firstClause}, and ${joinSubjects(secondSubjects)} ${second[0]}`;
}

function getOnlyCompany({ entries }: DayStatus): string | null {
  const [entry, ...otherEntries] = entries;
  if (!entry || otherEntries.length > 0) return null;
  const [company, ...otherCompanies] = getEntryCompanies(entry);
  const isAlwaysNamed = entry.notices.every(({ strike }) => strike.company !== null);
  return company && isAlwaysNamed && otherCompanies.length === 0 ? company : null;
}

function formatEndedSentence(status: DayStatus, windows: readonly StrikeWindow[]): string {
  const endTime = formatTime(Math.max(...windows.map((window) => window.endMinute)));
  const company = getOnlyCompany(status);
  const noun = status.entries.length > 1 ? 'strikes' : 'strike';
  const subject = company ? `The ${company} strike` : `Today’s ${noun}`;
  return `${subject} ended at ${endTime}. Services can take time to return to normal.`;
}

/** Summarizes a day whose answer is STRIKE. Today's sentence leaves out what has ended. */
export function formatStrikeSentence(status: DayStatus, now: RomeTime): string {
  const { day, entries } = status;
  const dayWindows = listDayWindows(status);
  if (dayWindows.every((window) => window.sector === 'freight')) return FREIGHT_ONLY_SENTENCE;

  const windows = dayWindows.filter((window) => window.endMs > now.epochMs);
  if (windows.length === 0) return formatEndedSentence(status, dayWindows);

  const isToday = day === now.day;
  const company = getOnlyCompany(status);
  if (isToday && company) {
    return `${company} staff are on strike ${formatWhen(windows, day, now.minute)}.`;
  }
  const risks = formatRisks(windows, day, isToday ? now.minute : 0);
  return entries.some(isGeneralStrike) ? `General strike: ${risks}.` : `${capitalize(risks)}.`;
}
