import { getAreaEntries } from '@/core/areas';
import { getDayStatus } from '@/core/strikes/dayStatus';
import { parseStrike } from '@/core/strikes/strike';
import {
  buildBusStrike,
  buildGeneralStrike,
  buildRailStrike,
  buildStrike,
  buildWholeDayWindow,
  NAPLES,
  parseRomeTime,
  TODAY,
  TOMORROW,
} from '@dev/fixtures/builders';

import { formatStrikeSentence } from './sentences';

function getSentence(strikes, day, time) {
  const entries = getAreaEntries(strikes.map(parseStrike), NAPLES, []);
  return formatStrikeSentence(getDayStatus(entries, day, true), parseRomeTime(time));
}

const buildAllDayStrike = (sector, fields) =>
  buildStrike([buildWholeDayWindow(sector, TOMORROW, fields)]);

it.each([
  [[buildBusStrike()], 'City transport is at risk from 11:00 to 15:00.'],
  [
    [buildAllDayStrike('flight'), buildBusStrike()],
    'City transport is at risk from 11:00 to 15:00, and flights all day.',
  ],
  [
    [buildAllDayStrike('train'), buildAllDayStrike('ferry')],
    'Trains, ferries and ports are at risk all day.',
  ],
  [
    [buildAllDayStrike('bus_metro', { precision: 'unspecified', durationHours: 4 })],
    'City transport is at risk for 4 hours, at times that vary.',
  ],
  [
    [buildGeneralStrike()],
    'General strike: trains, city transport and flights are at risk, at different times.',
  ],
  [[buildAllDayStrike('freight')], 'Only freight is at risk. Passenger services are not named.'],
])('describes tomorrow, case %#', (strikes, expected) => {
  expect(getSentence(strikes, TOMORROW, `${TODAY}T18:00`)).toBe(expected);
});

it.each([
  ['08:00', 'ANM staff are on strike from 11:00 to 15:00.'],
  ['11:20', 'ANM staff are on strike until 15:00.'],
  ['15:00', 'The ANM strike ended at 15:00. Services can take time to return to normal.'],
])('describes today at %s', (time, expected) => {
  expect(getSentence([buildBusStrike(TODAY)], TODAY, `${TODAY}T${time}`)).toBe(expected);
});

it('gives only the start on the evening that an overnight strike begins', () => {
  expect(getSentence([buildRailStrike()], '2027-01-19', '2027-01-19T12:00')).toBe(
    'Trains are at risk from 21:00.',
  );
});
