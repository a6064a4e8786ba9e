import { buildSchoolStrike, NAPLES, TODAY, TOMORROW } from '@dev/fixtures/builders';

import { listSchoolDays, summarizeSchoolDays } from './schools';

const getHeadline = (strikes, isFresh = true) =>
  summarizeSchoolDays(listSchoolDays(strikes, NAPLES, TODAY), TODAY, isFresh).headline;

it.each([
  [[TODAY], 'School strike today'],
  [[TOMORROW], 'School strike tomorrow'],
  [[TODAY, TOMORROW], 'School strike today and tomorrow'],
  [['2027-01-21'], 'School strike on Thu 21 Jan'],
  [['2027-01-13', '2027-01-22'], 'No school strike this week'],
])('headlines strikes on %j as "%s"', (days, expected) => {
  expect(getHeadline(days.map((day) => buildSchoolStrike(day)))).toBe(expected);
});

it.each([
  ['is cancelled', { status: 'cancelled' }],
  ['closes no classes', { affectsClasses: false }],
  ['is in another region', { scope: 'regional', region: 'veneto' }],
])('does not warn of a strike that %s', (_name, fields) => {
  expect(getHeadline([buildSchoolStrike(TOMORROW, fields)])).toBe('No school strike this week');
});

it('keeps one entry for a date on which one notice is cancelled and another stands', () => {
  const strikes = [
    buildSchoolStrike(TOMORROW, { status: 'cancelled' }),
    buildSchoolStrike(TOMORROW),
  ];
  expect(listSchoolDays(strikes, NAPLES, TODAY)).toMatchObject([{ status: 'strike' }]);
});

it('does not clear the week from a stale list', () => {
  expect(getHeadline([], false)).toBe('School strikes: data unavailable');
});
