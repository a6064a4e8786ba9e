import { getAreaEntries } from '@/core/areas';
import {
  buildBusStrike,
  buildRailStrike,
  buildStrike,
  buildStrikeList,
  buildWholeDayWindow,
  NAPLES,
  TODAY,
} from '@dev/fixtures/builders';

import { getDayStatus } from './dayStatus';
import { isListFresh } from './freshness';
import { parseStrike } from './strike';

function getAnswer(strikes, day, isFresh = true) {
  return getDayStatus(getAreaEntries(strikes.map(parseStrike), NAPLES, []), day, isFresh).answer;
}

describe('getDayStatus', () => {
  it.each([
    ['2027-01-18', 'noStrike'],
    ['2027-01-19', 'strike'],
    ['2027-01-20', 'strike'],
    ['2027-01-21', 'noStrike'],
  ])('answers %s of an overnight strike with %s', (day, expected) => {
    expect(getAnswer([buildRailStrike()], day)).toBe(expected);
  });

  it.each([
    ['spring', '2027-03-28', '2027-03-29'],
    ['autumn', '2027-10-31', '2027-11-01'],
  ])('keeps an all-day strike on the %s clock change to its own day', (_name, day, nextDay) => {
    const strikes = [buildStrike([buildWholeDayWindow('flight', day)])];
    expect([getAnswer(strikes, day), getAnswer(strikes, nextDay)]).toEqual(['strike', 'noStrike']);
  });

  it.each(['cancelled', 'removed'])('does not count a %s strike', (status) => {
    expect(getAnswer([buildBusStrike(TODAY, { status })], TODAY)).toBe('noStrike');
  });

  it('does not count a strike without windows', () => {
    const virtual = buildStrike([], { sector: 'flight', startDate: TODAY, isVirtual: true });
    expect(getAnswer([virtual], TODAY)).toBe('noStrike');
  });

  it('shows a known strike from a stale list', () => {
    expect(getAnswer([buildBusStrike(TODAY)], TODAY, false)).toBe('strike');
  });

  it('does not clear a day from a stale list', () => {
    expect(getAnswer([], TODAY, false)).toBe('unavailable');
  });
});

describe('isListFresh', () => {
  const buildCache = (snapshot) => ({
    list: buildStrikeList([], snapshot),
    hasRequestFailed: false,
  });

  it.each([TODAY, '2027-01-13'])('accepts a list of %s', (listDate) => {
    expect(isListFresh(buildCache({ listDate }), TODAY)).toBe(true);
  });

  it.each([
    ['no list', { list: null, hasRequestFailed: false }],
    ['a failed request', { ...buildCache({}), hasRequestFailed: true }],
    ['a failed fetch on the server', buildCache({ ok: false })],
    ['a list two days old', buildCache({ listDate: '2027-01-12' })],
    ['a list dated after the device clock', buildCache({ listDate: '2027-01-15' })],
  ])('rejects %s', (_name, cache) => {
    expect(isListFresh(cache, TODAY)).toBe(false);
  });
});
