import { SELECTABLE_SECTORS } from '@/core/strikes/sectors';
import { parseStrike } from '@/core/strikes/strike';
import {
  ATM_MILAN,
  buildBusStrike,
  buildWholeDayWindow,
  NAPLES,
  parseRomeTime,
  TODAY,
  TOMORROW,
} from '@dev/fixtures/builders';

import { planChangeAlerts } from './changeAlerts';

function planAlerts(strikes, changes) {
  return planChangeAlerts(
    strikes.map(parseStrike),
    { cursor: 1, new: [], updated: [], cancelled: [], removed: [], ...changes },
    { areas: [NAPLES], followed: [], sectors: SELECTABLE_SECTORS },
    parseRomeTime(`${TODAY}T18:40`),
  );
}

const buildChanged = (fields) => buildBusStrike(TOMORROW, { id: 'changed', ...fields });

it.each([
  ['new', 'active', 'New strike in Naples'],
  ['updated', 'active', 'Strike hours changed in Naples'],
  ['cancelled', 'cancelled', 'Strike called off in Naples'],
  ['removed', 'removed', 'Strike likely called off in Naples'],
])('announces a %s strike', (kind, status, title) => {
  expect(planAlerts([buildChanged({ status })], { [kind]: ['changed'] })).toMatchObject([
    { title, path: '/strike/changed' },
  ]);
});

it('ignores a strike in another area', () => {
  expect(planAlerts([buildChanged(ATM_MILAN)], { new: ['changed'] })).toEqual([]);
});

it('ignores a strike that has already ended', () => {
  expect(planAlerts([buildBusStrike(TODAY, { id: 'changed' })], { new: ['changed'] })).toEqual([]);
});

it('does not say called off while the same company still strikes that day', () => {
  const strikes = [buildChanged({ status: 'cancelled' }), buildBusStrike()];
  expect(planAlerts(strikes, { cancelled: ['changed'] })).toEqual([]);
});

it('does not announce another union joining a known strike', () => {
  expect(planAlerts([buildChanged(), buildBusStrike()], { new: ['changed'] })).toEqual([]);
});

it('announces a second notice that lengthens a known strike', () => {
  const allDay = buildChanged({ sectorHours: [buildWholeDayWindow('bus_metro', TOMORROW)] });
  expect(planAlerts([allDay, buildBusStrike()], { new: ['changed'] })).toHaveLength(1);
});

describe('several changes', () => {
  const strikes = ['20', '21', '22', '23'].map((day) =>
    buildBusStrike(`2027-01-${day}`, { id: day }),
  );

  it('sends three separately', () => {
    expect(planAlerts(strikes, { new: ['20', '21', '22'] })).toHaveLength(3);
  });

  it('summarizes four', () => {
    expect(planAlerts(strikes, { new: ['20', '21', '22'], updated: ['23'] })).toMatchObject([
      {
        title: '4 strike updates for Naples',
        body: '3 new and 1 with changed hours. Open the board to see them.',
        path: '/',
      },
    ]);
  });
});
