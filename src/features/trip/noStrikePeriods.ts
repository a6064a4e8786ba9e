import { getEasterSunday } from '@/core/guarantees/holidays';
import { ENAC_GUARANTEES_URL, RAIL_STRIKE_RULES_URL } from '@/core/guarantees/links';
import type { Sector } from '@/core/strikes/sectors';
import { countDaysBetween, type IsoDay } from '@/lib/days';

/** First and last day, as `MM-DD`. The Christmas period is split at the year's end. */
type Period = readonly [string, string];

interface NoStrikeRule {
  sector: Sector;
  name: string;
  periods: readonly Period[];
  sourceName: string;
  url: string;
}

const SHARED_PERIODS: readonly Period[] = [
  ['01-01', '01-07'],
  ['04-24', '05-02'],
  ['06-27', '07-04'],
  ['10-30', '11-05'],
  ['12-18', '12-31'],
];
const DAYS_BEFORE_EASTER = 3;
const DAYS_AFTER_EASTER = 4;

const RULES: readonly NoStrikeRule[] = [
  {
    sector: 'train',
    name: 'Rail',
    periods: [...SHARED_PERIODS, ['07-27', '09-03']],
    sourceName: 'Italy’s strike commission',
    url: RAIL_STRIKE_RULES_URL,
  },
  {
    sector: 'flight',
    name: 'Air',
    periods: [...SHARED_PERIODS, ['07-27', '09-05']],
    sourceName: 'ENAC',
    url: ENAC_GUARANTEES_URL,
  },
];

function isInPeriod({ periods }: NoStrikeRule, day: IsoDay): boolean {
  const monthAndDay = day.slice(5);
  const daysFromEaster = countDaysBetween(getEasterSunday(day), day);
  return (
    (-DAYS_BEFORE_EASTER <= daysFromEaster && daysFromEaster <= DAYS_AFTER_EASTER) ||
    periods.some(([first, last]) => first <= monthAndDay && monthAndDay <= last)
  );
}

/** Returns, for each of `sectors` with a rule, the `days` on which strikes are normally barred. */
export function findNoStrikeDays(days: readonly IsoDay[], sectors: readonly Sector[]) {
  return RULES.filter(({ sector }) => sectors.includes(sector))
    .map((rule) => ({ rule, days: days.filter((day) => isInPeriod(rule, day)) }))
    .filter((match) => match.days.length > 0);
}
