import { getAreaNotices, type Area } from '@/core/areas';
import type { Company } from '@/core/strikes/companies';
import { groupNotices, type Entry } from '@/core/strikes/entries';
import { concernsSectors, type Notice } from '@/core/strikes/matching';
import type { Sector } from '@/core/strikes/sectors';
import type { Strike } from '@/core/strikes/strike';
import { getUnique, groupBy } from '@/lib/collections';

/** What the user is alerted about. */
export interface AlertAudience {
  areas: readonly Area[];
  followed: readonly Company[];
  sectors: readonly Sector[];
}

interface AlertNotice extends Notice {
  areas: Area[];
}

export type AlertEntry = Entry<AlertNotice>;

/** Returns the entries with a window in the alert sectors: one each, however many areas match. */
export function getAlertEntries(
  strikes: readonly Strike[],
  { areas, followed, sectors }: AlertAudience,
): AlertEntry[] {
  const matches = areas
    .flatMap((area) =>
      getAreaNotices(strikes, area, followed).map(({ strike, windows }) => ({
        strike,
        windows: windows.filter((window) => concernsSectors(strike, window, sectors)),
        area,
      })),
    )
    .filter(({ windows }) => windows.length > 0);
  const notices = [...groupBy(matches, ({ strike }) => strike)].map(([strike, areaMatches]) => ({
    strike,
    windows: getUnique(areaMatches.flatMap(({ windows }) => windows)),
    areas: areaMatches.map(({ area }) => area),
  }));
  return groupNotices(notices);
}

export function getEntryAreas(entry: AlertEntry): Area[] {
  return getUnique(entry.notices.flatMap(({ areas }) => areas));
}
