import { formatEntryDayHours, formatEntryDaySectors, formatEntryTitle } from '@/core/copy/entries';
import { summarizeGuarantees } from '@/core/copy/guarantees';
import { joinPlaceNames } from '@/core/geography';
import type { AlertPayload } from '@/core/services/types';
import { getStrikePath, type Strike } from '@/core/strikes/strike';
import { listWindowDays } from '@/core/strikes/windows';
import { compareStrings } from '@/lib/collections';
import { addDays, parseTime, type IsoDay } from '@/lib/days';
import type { RomeTime } from '@/lib/romeTime';
import { uncapitalize } from '@/lib/text';

import {
  getAlertEntries,
  getEntryAreas,
  type AlertAudience,
  type AlertEntry,
} from './alertEntries';

/** iOS keeps 64 pending notifications. */
export const MAX_EVENING_ALERTS = 60;
const MAX_ALERTS_PER_ENTRY = 3;

export interface EveningAlert {
  /** The Rome day and time (`HH:MM`) at which the alert fires. */
  day: IsoDay;
  time: string;
  payload: AlertPayload;
}

export interface EveningAlertOptions extends AlertAudience {
  time: string;
  now: RomeTime;
  /** Null when the paid features do not expire. */
  accessEnd: RomeTime | null;
}

function createPayload(entry: AlertEntry, strikeDay: IsoDay, time: string): AlertPayload {
  const areas = getEntryAreas(entry);
  const sectors = uncapitalize(formatEntryDaySectors(entry, strikeDay));
  const sentences = [
    `${formatEntryTitle(entry)} (${sectors})`,
    formatEntryDayHours(entry, strikeDay),
    ...summarizeGuarantees(entry, strikeDay, areas),
  ];
  return {
    id: `evening:${entry.id}:${strikeDay}:${time}`,
    title: `Strike tomorrow in ${joinPlaceNames(areas)}`,
    body: `${sentences.join('. ')}.`,
    path: getStrikePath(entry.id),
  };
}

function isAfter(day: IsoDay, minute: number, other: RomeTime): boolean {
  return day > other.day || (day === other.day && minute > other.minute);
}

/** Plans the nearest alerts that fire after `now` and no later than `accessEnd`, in order. */
export function planEveningAlerts(
  strikes: readonly Strike[],
  { time, now, accessEnd, ...audience }: EveningAlertOptions,
): EveningAlert[] {
  const minute = parseTime(time);
  const activeStrikes = strikes.filter((strike) => strike.status === 'active');
  return getAlertEntries(activeStrikes, audience)
    .flatMap((entry) =>
      listWindowDays(entry.windows)
        .slice(0, MAX_ALERTS_PER_ENTRY)
        .map((strikeDay) => ({ entry, strikeDay, day: addDays(strikeDay, -1) })),
    )
    .filter(({ day }) => isAfter(day, minute, now))
    .filter(({ day }) => accessEnd === null || !isAfter(day, minute, accessEnd))
    .sort((first, second) => compareStrings(first.day, second.day))
    .slice(0, MAX_EVENING_ALERTS)
    .map(({ entry, strikeDay, day }) => ({
      day,
      time,
      payload: createPayload(entry, strikeDay, time),
    }));
}
