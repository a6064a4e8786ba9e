import { getAreaEntries } from '@/core/areas';
import { getDayStatus } from '@/core/strikes/dayStatus';
import { getStrikes } from '@/core/strikes/strike';
import { buildArea, buildBusStrike, buildStrikeList, TOMORROW } from '@dev/fixtures/builders';

import { strikeListSchema } from './schemas';

const strike = buildBusStrike();
const withWindow = (fields) => ({ sectorHours: [{ ...strike.sectorHours[0], ...fields }] });
const parseList = (fields) => strikeListSchema.parse(buildStrikeList([{ ...strike, ...fields }]));

it.each([
  ['an extra field', { severity: 3 }],
  ['an unknown status', { status: 'postponed' }],
  ['an unknown sector', { sector: 'cable_car', ...withWindow({ sector: 'cable_car' }) }],
  ['an unknown precision', withWindow({ precision: 'approximate' })],
  ['an unknown scope', { scope: 'european', affectedAreas: [{ region: 'lazio', province: 'RM' }] }],
  ['an unknown staff group', { staffGroup: 'robots' }],
  ['an unknown region', { affectedAreas: [{ region: 'lunigiana', province: null }] }],
  ['an unknown province', { affectedAreas: [{ region: 'campania', province: 'ZZ' }] }],
  ['an unknown window region', withWindow({ regions: ['lunigiana'] })],
])('still shows a strike with %s from a newer server', (_name, fields) => {
  const area = buildArea('campania', 'NA', ['bus_metro']);
  const entries = getAreaEntries(getStrikes(parseList(fields)), area, []);
  expect(getDayStatus(entries, TOMORROW, true).answer).toBe('strike');
});

it('rejects the whole list rather than drop a strike that it cannot read', () => {
  expect(() => parseList(withWindow({ from: 'tomorrow' }))).toThrow(/Invalid ISO datetime/);
});

it('replaces control and text-direction characters in source text', () => {
  expect(parseList({ noteIt: 'A\u0000B\u202EC\nD' }).strikes[0].noteIt).toBe('A B C D');
});

it('rejects a source link that is not a web address', () => {
  const list = buildStrikeList([], { sourceUrl: 'javascript:alert(1)' });
  expect(strikeListSchema.safeParse(list).success).toBe(false);
});
