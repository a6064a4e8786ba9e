import type { WidgetEntry } from '@/core/services/types';

import { selectEntry } from './selectEntry';

const MINUTE_MS = 60_000;
const MIDNIGHT = Date.parse('2027-01-15T00:00:00+01:00');
const DAY_MS = 1440 * MINUTE_MS;

/** One entry a day, of which the second starts at MIDNIGHT. */
function buildTimeline(statuses: WidgetEntry['status'][]): WidgetEntry[] {
  return statuses.map((status, index) => ({
    startsAt: MIDNIGHT + (index - 1) * DAY_MS,
    status,
    areaLabel: 'Naples',
    dayLabel: '',
    footer: '',
    nextStrike: null,
    nextStrikePlaceholder: '',
  }));
}

it.each<[string, WidgetEntry['status'][], number, number]>([
  ['NO STRIKE during its day', ['noStrike', 'unavailable'], -31, 0],
  ['an entry from its first instant', ['strike', 'noStrike', 'unavailable'], 0, 1],
  ['STRIKE until its last minute', ['strike', 'noStrike', 'unavailable'], -1, 0],
  ['NO STRIKE until the next NO STRIKE starts', ['noStrike', 'noStrike', 'unavailable'], -1, 0],
  ['the stale entry one redraw early', ['noStrike', 'unavailable'], -30, 1],
  ['a strike day one redraw early', ['noStrike', 'strike', 'unavailable'], -30, 1],
  ['the last entry a year later', ['noStrike', 'unavailable'], 365 * 1440, 1],
])('selects %s', (_name, statuses, minutesAfterMidnight, expectedIndex) => {
  const timeline = buildTimeline(statuses);

  const entry = selectEntry(timeline, MIDNIGHT + minutesAfterMidnight * MINUTE_MS);

  expect(entry).toBe(timeline[expectedIndex]);
});

it.each<[string, WidgetEntry['status'][], number]>([
  ['an empty timeline', [], MIDNIGHT],
  ['a timeline that ends in NO STRIKE', ['noStrike'], MIDNIGHT],
  ['a clock set before the first entry', ['noStrike', 'unavailable'], MIDNIGHT - 2 * DAY_MS],
])('is unavailable for %s', (_name, statuses, epochMs) => {
  expect(selectEntry(buildTimeline(statuses), epochMs).status).toBe('unavailable');
});
