import { getAreaEntries } from '@/core/areas';
import { summarizeGuarantees } from '@/core/copy/guarantees';
import { formatInterval } from '@/core/copy/hours';
import { findRegion } from '@/core/geography';
import { parseStrike } from '@/core/strikes/strike';
import {
  ATM_MILAN,
  buildArea,
  buildBusStrike,
  buildRailStrike,
  buildStrike,
  buildWholeDayWindow,
  MILAN,
  NAPLES,
  ROME,
  TOMORROW,
} from '@dev/fixtures/builders';

import { getEasterSunday } from './holidays';
import { OPERATORS } from './operators';
import { getTimeline } from './timeline';

const getEntry = (strike, area) => getAreaEntries([parseStrike(strike)], area, [])[0];
const getSummaryLines = (strike, area, day = TOMORROW) =>
  summarizeGuarantees(getEntry(strike, area), day, [area]);
const buildNationalStrike = (sector, day = TOMORROW, fields = {}) =>
  buildStrike([buildWholeDayWindow(sector, day)], fields);

it.each(['2024-03-31', '2025-04-20', '2027-03-28', '2038-04-25', '2049-04-18', '2076-04-19'])(
  'finds Easter Sunday on %s',
  (day) => {
    expect(getEasterSunday(day)).toBe(day);
  },
);

it.each([
  ['a Friday', '2027-01-15', '06:00–09:00'],
  ['a Saturday', '2027-01-16', '06:00–09:00'],
  ['a Sunday', '2027-01-17', '07:00–10:00'],
  ['Easter Monday', '2027-03-29', '07:00–10:00'],
  ['Republic Day', '2027-06-02', '07:00–10:00'],
])('gives regional trains the bands of %s', (_name, day, morningBand) => {
  expect(getSummaryLines(buildNationalStrike('train', day), ROME, day)).toEqual([
    `Regional trains guaranteed ${morningBand}, 18:00–21:00`,
  ]);
});

it('gives flights their protected bands', () => {
  expect(getSummaryLines(buildNationalStrike('flight'), ROME)).toEqual([
    'Protected 07:00–10:00, 18:00–21:00',
  ]);
});

it('gives an Italo strike no regional bands', () => {
  expect(
    getSummaryLines(buildNationalStrike('train', TOMORROW, { company: 'Italo' }), ROME),
  ).toEqual(['Only the trains on Italo’s list are guaranteed']);
});

describe('local operators', () => {
  it.each([
    [MILAN, 'Usually runs until 08:45 and 15:00–18:00'],
    [buildArea('sicilia', 'ME'), 'Usually runs 06:30–09:30, 12:30–15:30'],
    [buildArea('sicilia', 'TP'), 'Guaranteed hours: ask your operator'],
  ])('matches ATM by place: $province', (area, expected) => {
    const strike = buildBusStrike(TOMORROW, { ...ATM_MILAN, ...area, id: 'atm' });
    expect(getSummaryLines(strike, area)).toEqual([expected]);
  });

  it('gives a national strike the bands of the area’s operator', () => {
    expect(getSummaryLines(buildNationalStrike('bus_metro'), MILAN)).toEqual([
      'ATM usually runs until 08:45 and 15:00–18:00',
    ]);
  });

  it('gives a local railway its company’s bands, not the national rail rule', () => {
    const fields = { sector: 'bus_metro', company: 'EAV', scope: 'local', region: 'campania' };
    expect(getSummaryLines(buildNationalStrike('train', TOMORROW, fields), NAPLES)).toEqual([
      'Usually runs 05:30–08:30, 16:30–19:30',
    ]);
  });

  it('uses the summer bands of an operator that has them', () => {
    const modena = { company: 'SETA', region: 'emilia-romagna', province: 'MO' };
    const strike = buildBusStrike('2027-07-09', modena);
    expect(getSummaryLines(strike, buildArea('emilia-romagna'), '2027-07-09')).toEqual([
      'Usually runs 06:30–08:30, 16:30–20:30',
    ]);
  });

  it.each(OPERATORS)('has a valid place and valid hours for $name in $region', (operator) => {
    const provinceCodes = findRegion(operator.region).provinces.map(({ code }) => code);
    expect(provinceCodes).toEqual(expect.arrayContaining(operator.provinces));
    for (const { hours } of operator.services) expect(hours).toMatch(/^(\d\d:\d\d-\d\d:\d\d ?)+$/);
  });
});

describe('getTimeline', () => {
  function getRanges(strike, area, day, layer) {
    return getTimeline(getEntry(strike, area).notices, day, [area])[layer].map(formatInterval);
  }

  it('cuts the guaranteed bands out of the strike', () => {
    expect(getRanges(buildRailStrike(), ROME, '2027-01-20', 'strike')).toEqual([
      '00:00–06:00',
      '09:00–18:00',
    ]);
  });

  it('draws a band only where the strike covers it', () => {
    expect(getRanges(buildRailStrike(), ROME, '2027-01-20', 'guaranteed')).toEqual([
      '06:00–09:00',
      '18:00–20:59',
    ]);
  });

  it('does not draw the night as part of a band that starts with the service', () => {
    expect(getRanges(buildNationalStrike('bus_metro'), ROME, TOMORROW, 'guaranteed')).toEqual([
      '06:00–08:30',
      '17:00–20:00',
    ]);
  });

  it('draws no local band for a whole region, which has other operators too', () => {
    const strike = buildNationalStrike('bus_metro');
    expect(getRanges(strike, buildArea('lazio'), TOMORROW, 'guaranteed')).toEqual([]);
  });
});
