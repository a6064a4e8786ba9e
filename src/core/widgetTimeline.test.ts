import {
  buildBusStrike,
  buildStrikeList,
  NAPLES,
  parseRomeTime,
  TODAY,
} from '@dev/fixtures/builders';

import { planWidgetTimeline } from './widgetTimeline';

const toMs = (time) => parseRomeTime(time).epochMs;

function getEntryAt(time, { strikes = [], accessEndMs = Infinity, hasRequestFailed = false } = {}) {
  const input = {
    cache: { list: buildStrikeList(strikes), hasRequestFailed },
    area: NAPLES,
    followed: [],
  };
  const timeline = planWidgetTimeline(input, parseRomeTime(`${TODAY}T18:40`), accessEndMs);
  return timeline.findLast(({ startsAt }) => startsAt <= toMs(time));
}

it('shows today’s answer, the next strike and the list date', () => {
  expect(getEntryAt(`${TODAY}T19:00`, { strikes: [buildBusStrike()] })).toMatchObject({
    status: 'noStrike',
    areaLabel: 'Naples',
    footer: 'List of 14/01',
    nextStrike: { dayLabel: 'Fri 15 Jan', title: 'ANM', hours: '11:00–15:00' },
  });
});

it('turns to STRIKE at Rome midnight', () => {
  expect(getEntryAt('2027-01-15T00:00', { strikes: [buildBusStrike()] }).status).toBe('strike');
});

it.each([
  ['2027-01-15T23:59', 'noStrike'],
  ['2027-01-16T00:00', 'unavailable'],
  ['2028-01-01T00:00', 'unavailable'],
])('with no update, reads at %s as %s', (time, expected) => {
  expect(getEntryAt(time).status).toBe(expected);
});

it('still shows a known strike after the list has gone stale', () => {
  const strikes = [buildBusStrike('2027-01-18')];
  expect(getEntryAt('2027-01-18T08:00', { strikes }).status).toBe('strike');
});

it('does not show NO STRIKE after a failed request', () => {
  expect(getEntryAt(`${TODAY}T19:00`, { hasRequestFailed: true }).status).toBe('unavailable');
});

it.each([
  ['2027-01-15T11:59', 'noStrike'],
  ['2027-01-15T12:00', 'locked'],
  ['2027-01-17T00:00', 'locked'],
])('with a trial that ends on 15 January at noon, reads at %s as %s', (time, expected) => {
  expect(getEntryAt(time, { accessEndMs: toMs('2027-01-15T12:00') }).status).toBe(expected);
});

it('is locked for a free user', () => {
  expect(getEntryAt(`${TODAY}T18:40`, { accessEndMs: -Infinity }).status).toBe('locked');
});
