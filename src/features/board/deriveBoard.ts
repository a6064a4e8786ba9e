import { getAreaNotices, type Area } from '@/core/areas';
import type { Company } from '@/core/strikes/companies';
import { getDayStatus, type DayStatus } from '@/core/strikes/dayStatus';
import { groupNotices, type Entry } from '@/core/strikes/entries';
import type { Strike } from '@/core/strikes/strike';
import { addDays, listDays, type IsoDay } from '@/lib/days';

export interface BoardInput {
  strikes: readonly Strike[];
  area: Area;
  followed: readonly Company[];
  /** Whether the user asked to see the strikes that following hides. */
  showsHidden: boolean;
  today: IsoDay;
  isFresh: boolean;
}

export interface Board {
  today: DayStatus;
  tomorrow: DayStatus;
  /** Tomorrow and the six days after it. */
  week: DayStatus[];
  /** The entries of any status that have not ended before today. */
  scheduled: Entry[];
  /** The active entries that following hides, whether or not they are being shown. */
  hidden: Entry[];
}

export function deriveBoard(input: BoardInput): Board {
  const { strikes, area, followed, showsHidden, today, isFresh } = input;
  const listEntries = (companies: readonly Company[]) =>
    groupNotices(getAreaNotices(strikes, area, companies)).filter(
      ({ lastDay }) => lastDay >= today,
    );

  const followedEntries = listEntries(followed);
  const allEntries = followed.length > 0 ? listEntries([]) : followedEntries;
  const followedIds = new Set(
    followedEntries.flatMap(({ notices }) => notices.map(({ strike }) => strike.id)),
  );
  const scheduled = showsHidden ? allEntries : followedEntries;
  const tomorrow = addDays(today, 1);
  return {
    today: getDayStatus(scheduled, today, isFresh),
    tomorrow: getDayStatus(scheduled, tomorrow, isFresh),
    week: listDays(tomorrow, addDays(today, 7)).map((day) => getDayStatus(scheduled, day, isFresh)),
    scheduled,
    hidden: allEntries.filter(
      ({ status, notices }) =>
        status === 'active' && !notices.some(({ strike }) => followedIds.has(strike.id)),
    ),
  };
}
