import { getAreaEntries } from '@/core/areas';
import { toRomeTime } from '@/lib/romeTime';
import {
  buildBusStrike,
  buildStrike,
  buildWholeDayWindow,
  buildWindow,
  NAPLES,
  parseRomeTime,
  TODAY,
} from '@dev/fixtures/builders';

import { getLiveStatus } from './liveStatus';
import { parseStrike } from './strike';

function getLabel(strike, now) {
  const [entry] = getAreaEntries([parseStrike(strike)], NAPLES, []);
  return getLiveStatus(entry, now)?.label;
}

it.each([
  ['2027-01-13T23:59', undefined],
  [`${TODAY}T10:59`, 'Starts at 11:00'],
  [`${TODAY}T11:00`, 'Happening now'],
  [`${TODAY}T14:59`, 'Happening now'],
  [`${TODAY}T15:00`, 'Ended'],
])('labels an 11:00–15:00 strike at %s as %s', (time, expected) => {
  expect(getLabel(buildBusStrike(TODAY), parseRomeTime(time))).toBe(expected);
});

it('names the next start between two ranges', () => {
  const strike = buildStrike([
    buildWindow('bus_metro', `${TODAY}T08:45`, `${TODAY}T15:00`),
    buildWindow('bus_metro', `${TODAY}T18:00`, `${TODAY}T24:00`),
  ]);
  expect(getLabel(strike, parseRomeTime(`${TODAY}T16:00`))).toBe('Starts at 18:00');
});

it('never says that a strike with unknown hours is happening now', () => {
  const strike = buildStrike([
    buildWholeDayWindow('bus_metro', TODAY, { precision: 'unspecified' }),
  ]);
  expect(getLabel(strike, parseRomeTime(`${TODAY}T12:00`))).toBe('Today, hours vary');
});

it.each([
  ['spring', '2027-03-28', '2027-03-28T07:00:00Z'],
  ['autumn', '2027-10-31', '2027-10-31T08:00:00Z'],
])('starts a 09:00 strike at the right instant after the %s clock change', (_name, day, start) => {
  const strike = buildStrike([buildWindow('train', `${day}T09:00`, `${day}T17:00`)]);
  const labels = [-60_000, 0].map((offsetMs) =>
    getLabel(strike, toRomeTime(Date.parse(start) + offsetMs)),
  );
  expect(labels).toEqual(['Starts at 09:00', 'Happening now']);
});
