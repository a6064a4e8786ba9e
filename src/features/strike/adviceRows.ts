import { getMainWindows } from '@/core/copy/hours';
import { isItaloStrike, isLocalTransitWindow } from '@/core/guarantees/guarantees';
import { ENAC_GUARANTEES_URL, ITALO_URL } from '@/core/guarantees/links';
import { sortSectors, type Sector } from '@/core/strikes/sectors';

import type { StrikeDetail } from './findStrikeDetail';
import { listEntryGuarantees } from './guaranteeRows';
import type { InformationRow } from './InformationCard';

const MAX_ADVICE_COUNT = 3;

const CHECK_AGAIN: InformationRow = {
  icon: 'refresh',
  title: 'Check again the evening before',
  subtitle: 'Strikes are often shortened or called off.',
};

/** Returns each sector's advice, most useful line first. */
function getAdviceBySector(detail: StrikeDetail): Partial<Record<Sector, InformationRow[]>> {
  const guarantees = listEntryGuarantees(detail).map(({ guarantee }) => guarantee);
  const operator = guarantees.find(({ kind }) => kind === 'local')?.operator;
  const isItalo = isItaloStrike(detail.entry.notices[0].strike);
  return {
    train: [
      {
        icon: 'train',
        title: 'Look for your train on the guaranteed list',
        url: isItalo ? ITALO_URL : guarantees.find(({ kind }) => kind === 'rail')?.url,
      },
      { icon: 'clock-outline', title: 'If it isn’t there, plan for one outside the strike' },
    ],
    bus_metro: [
      {
        icon: 'bus',
        title: `Read ${operator?.name ?? 'your operator'}’s notice for your line`,
        url: operator?.noticesUrl,
      },
      { icon: 'clock-outline', title: 'Allow extra time, and plan your return too' },
    ],
    flight: [
      {
        icon: 'airplane',
        title: 'See the aviation authority’s guaranteed flights',
        url: ENAC_GUARANTEES_URL,
      },
      { icon: 'cellphone', title: 'Check with your airline before you leave' },
    ],
    ferry: [{ icon: 'ferry', title: 'Ask your ferry company about your sailing' }],
    taxi_ncc: [{ icon: 'taxi', title: 'Plan another way to the station or airport' }],
  };
}

/** Returns two or three lines, or none when no passenger service is at risk. */
export function listAdviceRows(detail: StrikeDetail): InformationRow[] {
  const adviceBySector = getAdviceBySector(detail);
  const sectors = detail.entry.notices.flatMap(({ strike, windows }) =>
    getMainWindows(windows).map((window) =>
      isLocalTransitWindow(strike, window) ? 'bus_metro' : window.sector,
    ),
  );
  const advice = sortSectors(sectors).map((sector) => adviceBySector[sector] ?? []);
  const rows = advice.length > 1 ? advice.flatMap((lines) => lines.slice(0, 1)) : advice.flat();
  return rows.length === 0 ? [] : [...rows, CHECK_AGAIN].slice(0, MAX_ADVICE_COUNT);
}
