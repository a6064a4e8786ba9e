import type { Snapshot } from '@/core/api/schemas';
import type { Area } from '@/core/areas';
import { formatEntryLine } from '@/core/copy/entries';
import { ANSWER_LABELS, formatSectorSelection } from '@/core/copy/labels';
import { formatStrikeSentence } from '@/core/copy/sentences';
import { formatSharedText, formatUnavailableSentence } from '@/core/copy/source';
import { joinPlaceNames } from '@/core/geography';
import type { SchoolDay } from '@/core/schools';
import { getDayStatus, type DayStatus } from '@/core/strikes/dayStatus';
import type { Entry } from '@/core/strikes/entries';
import { getLiveStatus } from '@/core/strikes/liveStatus';
import { SELECTABLE_SECTORS } from '@/core/strikes/sectors';
import { getUnique } from '@/lib/collections';
import { formatDay } from '@/lib/days';
import type { RomeTime } from '@/lib/romeTime';
import { formatCount } from '@/lib/text';

import type { Board } from './deriveBoard';

export interface BoardContext {
  area: Area;
  /** The entries that following keeps off the board. */
  hidden: readonly Entry[];
  schoolDays: readonly SchoolDay[];
  snapshot: Snapshot | null;
  isFresh: boolean;
}

export function formatDaySentence(status: DayStatus, context: BoardContext, now: RomeTime): string {
  if (status.answer === 'strike') return formatStrikeSentence(status, now);
  if (status.answer === 'unavailable') return formatUnavailableSentence(context.snapshot);

  const { area, hidden, schoolDays } = context;
  const when = status.day === now.day ? 'today' : 'tomorrow';
  if (getDayStatus(hidden, status.day, true).answer === 'strike') {
    return `No strikes are listed for the companies you follow ${when}, but there is one at another company.`;
  }
  const sectors = area.sectors.length < SELECTABLE_SECTORS.length ? 'your sectors in ' : '';
  const scope = `${sectors}${joinPlaceNames([area])} ${when}`;
  const schoolDay = schoolDays.find(({ day }) => day === status.day);
  return schoolDay?.status === 'strike'
    ? `No transport strikes are listed for ${scope}, but there is a school strike.`
    : `No strikes are listed for ${scope}.`;
}

export function formatWeekLine(week: readonly DayStatus[]): string {
  const count = getUnique(week.flatMap(({ entries }) => entries)).length;
  const isComplete = week.every(({ answer }) => answer !== 'unavailable');
  if (count > 0) {
    return `${isComplete ? '' : 'At least '}${formatCount(count, 'strike')} in the next 7 days`;
  }
  return isComplete ? 'No strikes in the next 7 days' : 'Next 7 days: data unavailable';
}

export function formatBoardShareText(board: Board, context: BoardContext, now: RomeTime): string {
  const { area, hidden, snapshot, isFresh } = context;
  const formatTile = (name: string, status: DayStatus) =>
    `${name}, ${formatDay(status.day)}: ${ANSWER_LABELS[status.answer]}\n` +
    formatDaySentence(status, context, now);
  const lines = board.scheduled.map((entry) => {
    const status = entry.status === 'active' ? '' : ` – ${getLiveStatus(entry, now)?.label}`;
    return `• ${formatEntryLine(entry)}${status}`;
  });
  if (hidden.length > 0) {
    lines.push(`Not shown: ${formatCount(hidden.length, 'local strike')} at other companies.`);
  }
  return formatSharedText(
    [
      `Strikes in ${joinPlaceNames([area])} (${formatSectorSelection(area.sectors).toLowerCase()})`,
      formatTile('Today', board.today),
      formatTile('Tomorrow', board.tomorrow),
      ...(lines.length > 0 ? [['Scheduled:', ...lines].join('\n')] : []),
    ],
    snapshot,
    isFresh,
  );
}
