import type { Changes } from '@/core/api/schemas';
import { formatEntryLine } from '@/core/copy/entries';
import { joinPlaceNames } from '@/core/geography';
import type { AlertPayload } from '@/core/services/types';
import { getStrikePath, isSameStoppage, isStanding, type Strike } from '@/core/strikes/strike';
import { groupBy } from '@/lib/collections';
import type { RomeTime } from '@/lib/romeTime';
import { joinWords } from '@/lib/text';

import {
  getAlertEntries,
  getEntryAreas,
  type AlertAudience,
  type AlertEntry,
} from './alertEntries';

const MAX_SEPARATE_ALERTS = 3;

type ChangeKind = Exclude<keyof Changes, 'cursor'>;

const CHANGE_KINDS: readonly ChangeKind[] = ['new', 'updated', 'cancelled', 'removed'];

const CHANGE_TEXT: Record<ChangeKind, { title: string; summary: string }> = {
  new: { title: 'New strike', summary: 'new' },
  updated: { title: 'Strike hours changed', summary: 'with changed hours' },
  cancelled: { title: 'Strike called off', summary: 'called off' },
  removed: { title: 'Strike likely called off', summary: 'likely called off' },
};

interface Change {
  kind: ChangeKind;
  entry: AlertEntry;
}

function containsWindows(outer: Strike, inner: Strike): boolean {
  return inner.windows.every(({ sector, startMs, endMs }) =>
    outer.windows.some(
      (window) => window.sector === sector && window.startMs <= startMs && endMs <= window.endMs,
    ),
  );
}

/** Selects the changed strikes of one kind that tell the user something new. */
function selectStrikes(strikes: readonly Strike[], kind: ChangeKind, ids: string[]): Strike[] {
  const changed = strikes.filter((strike) => ids.includes(strike.id));
  const others = strikes.filter((strike) => isStanding(strike) && !ids.includes(strike.id));
  return changed.filter((strike) => {
    const sameStoppages = others.filter((other) => isSameStoppage(strike, other));
    switch (kind) {
      case 'new':
        // Another union joining a known strike is not a new strike.
        return !sameStoppages.some((other) => containsWindows(other, strike));
      case 'updated':
        return strike.status === 'active';
      default:
        return sameStoppages.length === 0;
    }
  });
}

function createPayload({ kind, entry }: Change): AlertPayload {
  const reason = kind === 'removed' ? ' It has left the official list.' : '';
  return {
    id: `change:${kind}:${entry.id}`,
    title: `${CHANGE_TEXT[kind].title} in ${joinPlaceNames(getEntryAreas(entry))}`,
    body: `${formatEntryLine(entry)}.${reason}`,
    path: getStrikePath(entry.id),
  };
}

function createSummaryPayload(changes: readonly Change[], cursor: number): AlertPayload {
  const counts = [...groupBy(changes, ({ kind }) => kind)].map(
    ([kind, kindChanges]) => `${kindChanges.length} ${CHANGE_TEXT[kind].summary}`,
  );
  const areas = changes.flatMap(({ entry }) => getEntryAreas(entry));
  return {
    id: `change:summary:${cursor}`,
    title: `${changes.length} strike updates for ${joinPlaceNames(areas)}`,
    body: `${joinWords(counts)}. Open the board to see them.`,
    path: '/',
  };
}

/** Turns `changes` into alerts. `strikes` is the list at `changes.cursor`. */
export function planChangeAlerts(
  strikes: readonly Strike[],
  changes: Changes,
  audience: AlertAudience,
  now: RomeTime,
): AlertPayload[] {
  const entryChanges = CHANGE_KINDS.flatMap((kind) =>
    getAlertEntries(selectStrikes(strikes, kind, changes[kind]), audience)
      .filter((entry) => entry.windows.some((window) => window.endMs > now.epochMs))
      .map((entry) => ({ kind, entry })),
  );
  return entryChanges.length > MAX_SEPARATE_ALERTS
    ? [createSummaryPayload(entryChanges, changes.cursor)]
    : entryChanges.map(createPayload);
}
