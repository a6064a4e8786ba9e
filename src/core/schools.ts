import { compareStrings, groupBy } from '@/lib/collections';
import { addDays, formatDay, type IsoDay } from '@/lib/days';

import type { SchoolStrike } from './api/schemas';
import { doPlacesOverlap, type Place } from './geography';
import { getAnswer, type Answer } from './strikes/dayStatus';

export const TURNOUT_SENTENCE = 'Turnout varies from school to school.';

/** Every notice for one date. One can be called off while another stands. */
export interface SchoolDay {
  day: IsoDay;
  notices: SchoolStrike[];
  status: 'strike' | 'noClassesAffected' | 'cancelled' | 'removed';
}

function getSchoolDayStatus(notices: readonly SchoolStrike[]): SchoolDay['status'] {
  const active = notices.filter(({ status }) => status === 'active');
  if (active.some(({ affectsClasses }) => affectsClasses)) return 'strike';
  if (active.length > 0) return 'noClassesAffected';
  return notices.every(({ status }) => status === 'cancelled') ? 'cancelled' : 'removed';
}

/** Lists the dates from `today` on that have a notice for `place`, in order. */
export function listSchoolDays(
  strikes: readonly SchoolStrike[],
  place: Place,
  today: IsoDay,
): SchoolDay[] {
  const upcoming = strikes.filter(
    ({ date, region }) =>
      date >= today && (region === null || doPlacesOverlap({ region, province: null }, place)),
  );
  return [...groupBy(upcoming, ({ date }) => date)]
    .map(([day, notices]) => ({ day, notices, status: getSchoolDayStatus(notices) }))
    .sort((first, second) => compareStrings(first.day, second.day));
}

function formatStrikeHeadline(strikeDays: readonly IsoDay[], today: IsoDay): string {
  const [firstDay = today] = strikeDays;
  const isTomorrow = strikeDays.includes(addDays(today, 1));
  if (firstDay === today) return `School strike today${isTomorrow ? ' and tomorrow' : ''}`;
  return isTomorrow ? 'School strike tomorrow' : `School strike on ${formatDay(firstDay)}`;
}

/** Answers for today and the next 7 days. */
export function summarizeSchoolDays(
  days: readonly SchoolDay[],
  today: IsoDay,
  isFresh: boolean,
): { answer: Answer; headline: string } {
  const strikeDays = days
    .filter(({ day, status }) => status === 'strike' && day <= addDays(today, 7))
    .map(({ day }) => day);
  const answer = getAnswer(strikeDays.length > 0, isFresh);
  const headlines: Record<Answer, string> = {
    strike: formatStrikeHeadline(strikeDays, today),
    noStrike: 'No school strike this week',
    unavailable: 'School strikes: data unavailable',
  };
  return { answer, headline: headlines[answer] };
}
