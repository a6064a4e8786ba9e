import type { WidgetEntry } from '@/core/services/types';

/** Equals `updatePeriodMillis` in app.config.ts. */
const REDRAW_PERIOD_MS = 30 * 60 * 1000;

const UNAVAILABLE_ENTRY: WidgetEntry = {
  startsAt: 0,
  status: 'unavailable',
  areaLabel: 'Paletta',
  dayLabel: '',
  footer: 'Tap to update',
  nextStrike: null,
  nextStrikePlaceholder: 'Not known',
};

/**
 * Selects the entry that an Android widget draws at `epochMs`. The drawing stays until the next
 * redraw, so a NO STRIKE that ends before then is replaced by its successor early.
 */
export function selectEntry(timeline: WidgetEntry[], epochMs: number): WidgetEntry {
  const currentEntry = timeline.filter((entry) => entry.startsAt <= epochMs).at(-1);
  if (currentEntry?.status !== 'noStrike') return currentEntry ?? UNAVAILABLE_ENTRY;

  const successor = timeline.find(
    (entry) => entry.startsAt > epochMs && entry.status !== 'noStrike',
  );
  if (!successor) return UNAVAILABLE_ENTRY;
  return successor.startsAt <= epochMs + REDRAW_PERIOD_MS ? successor : currentEntry;
}
