import { addDays, formatDay, formatNumericDay, listDays, type IsoDay } from '@/lib/days';
import { compareStrings } from '@/lib/collections';
import { toEpochMs, type RomeTime } from '@/lib/romeTime';

import type { StrikeList } from './api/schemas';
import { getAreaEntries, type Area } from './areas';
import { formatEntryDayHours, formatEntryTitle } from './copy/entries';
import { getPlaceName } from './geography';
import type { WidgetEntry } from './services/types';
import type { Company } from './strikes/companies';
import { getDayStatus } from './strikes/dayStatus';
import type { Entry } from './strikes/entries';
import { isListFresh, type CachedList } from './strikes/freshness';
import { getStrikes } from './strikes/strike';

/** A list is stale at the second midnight at the latest, so the timeline always reaches that. */
const TIMELINE_DAY_COUNT = 7;

export const WIDGET_UPGRADE_MESSAGE = 'Upgrade Paletta to see strikes here';

export interface WidgetInput {
  cache: CachedList<StrikeList>;
  area: Area | undefined;
  followed: readonly Company[];
}

function findNextStrike(entries: readonly Entry[], day: IsoDay): WidgetEntry['nextStrike'] {
  const [next] = entries
    .filter((entry) => entry.status === 'active')
    .flatMap((entry) =>
      entry.windows
        .filter((window) => window.lastDay >= day)
        .map(({ firstDay }) => ({ entry, day: firstDay > day ? firstDay : day })),
    )
    .sort((first, second) => compareStrings(first.day, second.day));
  if (!next) return null;
  return {
    dayLabel: formatDay(next.day),
    title: formatEntryTitle(next.entry),
    hours: formatEntryDayHours(next.entry, next.day),
    sector: next.entry.sector,
  };
}

function createUnavailableEntry({ cache, area }: WidgetInput, startsAt: number): WidgetEntry {
  const listDate = cache.list?.snapshot.listDate;
  return {
    startsAt,
    status: 'unavailable',
    areaLabel: area ? getPlaceName(area) : 'Paletta',
    dayLabel: '',
    footer: listDate ? `List of ${formatNumericDay(listDate)}` : 'Open Paletta to update',
    nextStrike: null,
    nextStrikePlaceholder: 'Not known',
  };
}

/** Returns what the widget shows on each of `days`, the first of which starts at `now`. */
export function getWidgetDays(input: WidgetInput, now: RomeTime, days: IsoDay[]): WidgetEntry[] {
  const { cache, area, followed } = input;
  if (!area) return [createUnavailableEntry(input, now.epochMs)];
  const entries = getAreaEntries(getStrikes(cache.list), area, followed);
  return days.map((day) => {
    const isFresh = isListFresh(cache, day);
    return {
      ...createUnavailableEntry(input, day === now.day ? now.epochMs : toEpochMs(day)),
      status: getDayStatus(entries, day, isFresh).answer,
      dayLabel: formatDay(day),
      nextStrike: findNextStrike(entries, day),
      ...(isFresh && { nextStrikePlaceholder: 'None listed' }),
    };
  });
}

/** Plans the widget from `now` on, so that it stays right if the app never runs again. */
export function planWidgetTimeline(
  input: WidgetInput,
  now: RomeTime,
  accessEndMs: number,
): WidgetEntry[] {
  const lastDay = addDays(now.day, TIMELINE_DAY_COUNT - 1);
  const timeline = [
    ...getWidgetDays(input, now, listDays(now.day, lastDay)),
    createUnavailableEntry(input, toEpochMs(addDays(lastDay, 1))),
  ].filter(({ startsAt }) => startsAt < accessEndMs);
  if (accessEndMs === Infinity) return timeline;

  const lockedEntry: WidgetEntry = {
    ...createUnavailableEntry(input, Math.max(accessEndMs, now.epochMs)),
    status: 'locked',
    footer: WIDGET_UPGRADE_MESSAGE,
  };
  return [...timeline, lockedEntry];
}
