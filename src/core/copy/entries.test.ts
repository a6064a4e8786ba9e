import { getAreaEntries } from '@/core/areas';
import { parseStrike } from '@/core/strikes/strike';
import {
  buildBusStrike,
  buildGeneralStrike,
  buildRailStrike,
  buildStrike,
  buildWholeDayWindow,
  buildWindow,
  NAPLES,
  TOMORROW,
} from '@dev/fixtures/builders';

import { formatEntryHours, formatEntryStaff, formatEntryTitle } from './entries';

const getEntry = (...strikes) => getAreaEntries(strikes.map(parseStrike), NAPLES, [])[0];
const buildFlightStrike = (fields) =>
  buildStrike([buildWholeDayWindow('flight', TOMORROW)], fields);
const buildRange = (day, from, to) => buildWindow('ferry', `${day}T${from}`, `${day}T${to}`);

it.each([
  ['11:00–15:00', buildBusStrike()],
  ['All day', buildFlightStrike()],
  ['Tue 21:00 – Wed 20:59', buildRailStrike()],
  ['Trains 09:00–17:00', buildGeneralStrike()],
  [
    '08:45–15:00, 18:00–24:00',
    buildStrike([buildRange(TOMORROW, '08:45', '15:00'), buildRange(TOMORROW, '18:00', '24:00')]),
  ],
  [
    '10:00–12:00, until Sat 16 Jan',
    buildStrike([
      buildRange(TOMORROW, '10:00', '12:00'),
      buildRange('2027-01-16', '10:00', '12:00'),
    ]),
  ],
  [
    'Hours vary',
    buildStrike([
      buildRange(TOMORROW, '09:00', '13:00'),
      buildWholeDayWindow('ferry', TOMORROW, { precision: 'unspecified' }),
    ]),
  ],
  ['Staff work as normal', buildStrike([], { sector: 'flight', isVirtual: true })],
  ['Transport is excluded', buildStrike([], { sector: 'general' })],
])('formats the hours as "%s"', (expected, strike) => {
  expect(formatEntryHours(getEntry(strike))).toBe(expected);
});

it.each([
  ['All rail companies', [buildRailStrike()]],
  ['General strike', [buildGeneralStrike()]],
  ['Several sectors', [buildGeneralStrike(TOMORROW, { isGeneralStrike: false })]],
  ['ENAV and Techno Sky', ['Techno Sky', 'ENAV'].map((company) => buildFlightStrike({ company }))],
  ['ENAV and others', ['ENAV', null].map((company) => buildFlightStrike({ company }))],
])('titles an entry "%s"', (expected, strikes) => {
  expect(formatEntryTitle(getEntry(...strikes))).toBe(expected);
});

describe('formatEntryStaff', () => {
  const controllers = { staffGroup: 'air_traffic_control', location: 'Naples airport' };

  it('names the staff and the airport', () => {
    expect(formatEntryStaff(getEntry(buildFlightStrike(controllers)))).toBe(
      'Air traffic control, Naples airport',
    );
  });

  it('does not let a known group stand for an entry that also has an unknown one', () => {
    const unknown = buildFlightStrike({ staffGroup: 'unknown' });
    expect(formatEntryStaff(getEntry(buildFlightStrike(controllers), unknown))).toBeNull();
  });

  it('omits a whole company in the capital of its province', () => {
    expect(formatEntryStaff(getEntry(buildBusStrike(TOMORROW, { location: 'Naples' })))).toBeNull();
  });
});
