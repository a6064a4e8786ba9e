import { SELECTABLE_SECTORS } from '@/core/strikes/sectors';
import { parseStrike } from '@/core/strikes/strike';
import { addDays } from '@/lib/days';
import {
  ATM_MILAN,
  buildBusStrike,
  buildRailStrike,
  buildStrike,
  buildWindow,
  MILAN,
  NAPLES,
  parseRomeTime,
  TODAY,
  TOMORROW,
} from '@dev/fixtures/builders';

import { planEveningAlerts } from './eveningAlerts';

function planAlerts(strikes, options = {}) {
  return planEveningAlerts(strikes.map(parseStrike), {
    areas: [NAPLES],
    followed: [],
    sectors: SELECTABLE_SECTORS,
    time: '20:00',
    now: parseRomeTime(`${TODAY}T18:40`),
    accessEnd: null,
    ...options,
  });
}

const listAlertDays = (alerts) => alerts.map(({ day }) => day);

it('says who strikes, when, and what still runs', () => {
  expect(planAlerts([buildBusStrike(TOMORROW, { id: 'anm' })])[0].payload).toMatchObject({
    title: 'Strike tomorrow in Naples',
    body: 'ANM (bus and metro). 11:00–15:00. Usually runs 05:30–08:30, 17:00–20:00.',
    path: '/strike/anm',
  });
});

it('announces an overnight strike before each of its days', () => {
  expect(listAlertDays(planAlerts([buildRailStrike()]))).toEqual(['2027-01-18', '2027-01-19']);
});

it('announces only the first three days of a long strike', () => {
  const strike = buildStrike([buildWindow('ferry', '2027-01-18', '2027-01-23')]);
  expect(listAlertDays(planAlerts([strike]))).toEqual(['2027-01-17', '2027-01-18', '2027-01-19']);
});

it('plans one alert for duplicate notices', () => {
  expect(planAlerts([buildBusStrike(), buildBusStrike()])).toHaveLength(1);
});

it('plans one alert for a strike in two areas, naming both', () => {
  const strike = buildBusStrike(TOMORROW, { scope: 'national' });
  expect(planAlerts([strike], { areas: [NAPLES, MILAN] })).toMatchObject([
    { payload: { title: 'Strike tomorrow in Naples and Milan' } },
  ]);
});

it('covers every area', () => {
  const strikes = [buildBusStrike(), buildBusStrike(TOMORROW, ATM_MILAN)];
  expect(planAlerts(strikes, { areas: [NAPLES, MILAN] })).toHaveLength(2);
});

it.each([
  ['its time has passed', { time: '18:40' }],
  ['the trial ends before it', { accessEnd: parseRomeTime(`${TODAY}T19:59`) }],
  ['the sector is not an alert sector', { sectors: ['train'] }],
  [
    'following hides the strike',
    { followed: [{ name: 'EAV', region: 'campania', province: null }] },
  ],
])('plans no alert when %s', (_name, options) => {
  expect(planAlerts([buildBusStrike()], options)).toEqual([]);
});

it('plans no alert for a cancelled strike', () => {
  expect(planAlerts([buildBusStrike(TOMORROW, { status: 'cancelled' })])).toEqual([]);
});

it('keeps the nearest 60 alerts', () => {
  const strikes = Array.from({ length: 70 }, (_, index) =>
    buildBusStrike(addDays(TODAY, 70 - index)),
  );
  const days = listAlertDays(planAlerts(strikes));
  expect([days.length, days[0], days.at(-1)]).toEqual([60, TODAY, addDays(TODAY, 59)]);
});
