import { getAreaEntries } from '@/core/areas';
import { ALL_ITALY } from '@/core/geography';
import {
  ATM_MILAN,
  buildArea,
  buildBusStrike,
  buildStrike,
  buildWholeDayWindow,
  TOMORROW,
} from '@dev/fixtures/builders';

import { parseStrike } from './strike';

const groupStrikes = (strikes) =>
  getAreaEntries(strikes.map(parseStrike), buildArea(ALL_ITALY), []);
const buildFlightStrike = (company) =>
  buildStrike([buildWholeDayWindow('flight', TOMORROW)], { company });

it('groups notices with the same day, sector, status and company', () => {
  expect(groupStrikes([buildBusStrike(), buildBusStrike()])).toMatchObject([{ notices: [{}, {}] }]);
});

it('groups the flight strikes of one day whatever their companies', () => {
  expect(groupStrikes([buildFlightStrike('ENAV'), buildFlightStrike('easyJet')])).toHaveLength(1);
});

it.each([
  ['days', buildBusStrike('2027-01-20', ATM_MILAN)],
  ['statuses', buildBusStrike(TOMORROW, { ...ATM_MILAN, status: 'cancelled' })],
  ['companies', buildBusStrike(TOMORROW, { ...ATM_MILAN, company: 'NET' })],
  ['operators of one name', buildBusStrike(TOMORROW, { company: 'ATM', region: 'sicilia' })],
])('separates notices with different %s', (_name, other) => {
  expect(groupStrikes([buildBusStrike(TOMORROW, ATM_MILAN), other])).toHaveLength(2);
});

it('orders entries by day, then by sector', () => {
  const strikes = [buildBusStrike('2027-01-20'), buildFlightStrike('ENAV'), buildBusStrike()];
  expect(groupStrikes(strikes).map(({ id }) => id)).toEqual(strikes.map(({ id }) => id).reverse());
});
