import type { Snapshot } from '@/core/api/schemas';
import { addDays, type IsoDay } from '@/lib/days';

/** The last list that was downloaded, and the outcome of the last request for it. */
export interface CachedList<List extends { snapshot: Snapshot } = { snapshot: Snapshot }> {
  list: List | null;
  hasRequestFailed: boolean;
}

/** Whether the absence of a strike from the list can be trusted on `today`. */
export function isListFresh({ list, hasRequestFailed }: CachedList, today: IsoDay): boolean {
  if (list === null || hasRequestFailed || !list.snapshot.ok) return false;
  return list.snapshot.listDate === today || list.snapshot.listDate === addDays(today, -1);
}
