import type { Snapshot } from '@/core/api/schemas';
import { formatEntryPlaces } from '@/core/copy/entries';
import { DISCLAIMER, formatSourceLine } from '@/core/copy/source';
import type { CalendarEvent } from '@/core/services/types';
import type { Entry } from '@/core/strikes/entries';
import { getMainWindows } from '@/core/copy/hours';
import { hasKnownHours, isWholeDay, listWindowDays, mergeWindows } from '@/core/strikes/windows';

import { formatHeadline, listSummaryLines } from './detailText';
import type { StrikeDetail } from './findStrikeDetail';

/** A timed event from the first start to the last end, unless hours are unknown or whole days. */
function getPeriod(entry: Entry): CalendarEvent['period'] {
  const windows = getMainWindows(entry.windows);
  const isWholeDays = mergeWindows(windows).every(({ startMinute, endMinute }) =>
    isWholeDay({ from: startMinute, to: endMinute }),
  );
  if (isWholeDays || !windows.every(hasKnownHours)) {
    const days = listWindowDays(windows);
    return {
      isAllDay: true,
      firstDay: days[0] ?? entry.firstDay,
      lastDay: days.at(-1) ?? entry.lastDay,
    };
  }
  return {
    isAllDay: false,
    startMs: Math.min(...windows.map(({ startMs }) => startMs)),
    endMs: Math.max(...windows.map(({ endMs }) => endMs)),
  };
}

export function createCalendarEvent(
  detail: StrikeDetail,
  snapshot: Snapshot | null,
): CalendarEvent {
  const credit = ['Times are Italian time.', formatSourceLine(snapshot), DISCLAIMER].join(' ');
  return {
    title: formatHeadline(detail.entry),
    location: formatEntryPlaces(detail.entry) ?? 'Italy',
    notes: [...listSummaryLines(detail), '', credit].join('\n'),
    period: getPeriod(detail.entry),
  };
}
