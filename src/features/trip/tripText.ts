import type { Snapshot } from '@/core/api/schemas';
import { formatEntryTitle } from '@/core/copy/entries';
import { formatOpenDayHours, getOvernightSpan } from '@/core/copy/hours';
import { ANSWER_LABELS, formatSectors } from '@/core/copy/labels';
import { formatAtRisk, formatRisks } from '@/core/copy/sentences';
import { formatSharedText, formatUnavailableSentence } from '@/core/copy/source';
import { joinPlaceNames } from '@/core/geography';
import type { Trip } from '@/core/stores/schemas';
import { getUnique } from '@/lib/collections';
import { formatDay, formatDayRange, formatTime, formatWeekday } from '@/lib/days';
import { capitalize, joinWords } from '@/lib/text';

import type { DepartureCheck, SectorVerdict, Verdict } from './checkDeparture';
import { NOTICE_DAYS, type TripCheck, type TripDay } from './checkTrip';

/** In a longer trip a weekday's name is ambiguous. */
const MAX_DAYS_WITH_WEEKDAY_NAMES = 7;
const MAX_NAMED_DAYS = 3;

export const NOTICE_SENTENCE = `Strikes need only ${NOTICE_DAYS} days’ notice, so check again nearer the time.`;

export const VERDICT_LABELS: Record<Verdict, string> = {
  atRisk: 'At risk',
  hoursUnknown: 'Hours not published',
  guaranteed: 'Inside a guaranteed band',
  outside: 'Outside the strike’s hours',
};

function formatStrikeDays({ days }: TripCheck): string {
  const strikeDays = days.filter(({ answer }) => answer === 'strike');
  const windows = strikeDays.flatMap((tripDay) => tripDay.windows);
  const nameDay = days.length > MAX_DAYS_WITH_WEEKDAY_NAMES ? formatDay : formatWeekday;
  const [onlyDay, ...otherDays] = strikeDays;
  if (onlyDay && otherDays.length === 0) {
    return `On ${nameDay(onlyDay.day)}, ${formatRisks(windows, onlyDay.day, 0)}.`;
  }
  const atRisk = capitalize(formatAtRisk(windows));
  const span = getOvernightSpan(windows);
  if (span) {
    const start = `${nameDay(span.firstDay)} ${formatTime(span.startMinute)}`;
    return `${atRisk} from ${start} to ${nameDay(span.lastDay)} ${formatTime(span.endMinute)}.`;
  }
  if (strikeDays.length > MAX_NAMED_DAYS) return `${atRisk} on ${strikeDays.length} of your days.`;
  return `${atRisk} on ${joinWords(strikeDays.map(({ day }) => nameDay(day)))}.`;
}

export function formatTripSentence(check: TripCheck, snapshot: Snapshot | null): string {
  switch (check.answer) {
    case 'strike':
      return formatStrikeDays(check);
    case 'noStrike':
      return `No strikes are listed for your dates and sectors in ${joinPlaceNames(check.places)}.`;
    case 'noneYet':
      return `No strikes are listed so far. ${NOTICE_SENTENCE}`;
    case 'unavailable':
      return formatUnavailableSentence(snapshot);
  }
}

export function formatTripDayStatus({ day, answer, windows }: TripDay): string {
  switch (answer) {
    case 'strike':
      return formatOpenDayHours(windows, day);
    case 'noStrike':
      return 'None listed';
    case 'noneYet':
      return 'None listed yet';
    case 'unavailable':
      return ANSWER_LABELS.unavailable;
  }
}

function formatSectorVerdict({ verdict, windows, services }: SectorVerdict): string {
  const atRisk = capitalize(formatAtRisk(windows));
  if (verdict === 'atRisk') return `${atRisk} at this time.`;
  if (verdict === 'hoursUnknown') return `${atRisk} that day, at hours the list doesn’t give.`;
  const exception = services.includes('regional trains')
    ? ' Frecce, Intercity and Italo have their own lists.'
    : '';
  return `The band covers ${joinWords(services)}.${exception}`;
}

export function formatDepartureSentence({ sectors }: DepartureCheck): string {
  if (sectors.length === 0) {
    return 'No listed strike covers this time. Check that you arrive before one starts.';
  }
  return sectors.map(formatSectorVerdict).join(' ');
}

export function formatTripShareText(
  trip: Trip,
  check: TripCheck,
  departure: DepartureCheck | null,
  { snapshot, isFresh }: { snapshot: Snapshot | null; isFresh: boolean },
): string {
  const dates = formatDayRange(trip.firstDay, trip.lastDay);
  const sectors = formatSectors(trip.sectors).toLowerCase();
  const dayLines = check.days.map((tripDay) => {
    const titles = getUnique(tripDay.entries.map(formatEntryTitle)).join(', ');
    return `• ${formatDay(tripDay.day)}: ${formatTripDayStatus(tripDay)}${titles && ` (${titles})`}`;
  });
  const paragraphs = [
    `Trip to ${joinPlaceNames(check.places)}, ${dates} (${sectors})`,
    `${ANSWER_LABELS[check.answer]}\n${formatTripSentence(check, snapshot)}`,
    dayLines.join('\n'),
  ];
  if (departure) {
    const verdict = `${VERDICT_LABELS[departure.verdict]}. ${formatDepartureSentence(departure)}`;
    paragraphs.push(`Leaving at ${trip.departureTime}: ${verdict}`);
  }
  return formatSharedText(paragraphs, snapshot, isFresh);
}
