import {
  buildBusStrike,
  buildGeneralStrike,
  buildRailStrike,
  buildStrikeList,
  NAPLES,
} from '@dev/fixtures/builders';
import {
  enterText,
  getFlapText,
  getSharedText,
  pressControl,
  renderApp,
  screen,
} from '@dev/testing/renderApp';

const TRIP = {
  regions: ['lazio', 'toscana'],
  firstDay: '2027-01-18',
  lastDay: '2027-01-21',
  sectors: ['train'],
  departureTime: null,
};
const ONE_DAY = { firstDay: '2027-01-20', lastDay: '2027-01-20' };

function renderTrip(fields = {}, { stored, ...options } = {}) {
  return renderApp({
    path: '/trip',
    strikes: [buildRailStrike()],
    stored: { trip: { trip: { ...TRIP, ...fields } }, ...stored },
    ...options,
  });
}

const listDayLabels = () =>
  screen
    .getAllByRole('button', { name: /^\w{3} \d+ \w{3}: / })
    .map(({ props }) => props.accessibilityLabel);

const offlineOptions = {
  fault: 'offline',
  stored: { strikes: { list: buildStrikeList([buildRailStrike()]), hasRequestFailed: false } },
};

test('trip: choosing regions and dates gives a row for each day', async () => {
  await renderApp({ path: '/trip', strikes: [buildRailStrike()] });

  await pressControl(/^Choose regions/);
  await pressControl('Lazio', 'checkbox');
  await pressControl('Done');
  await pressControl(/When$/);
  await enterText('First day', '2027-01-18');
  await enterText('Last day', '2027-01-21');
  await pressControl('Done');

  expect(listDayLabels()).toEqual([
    'Mon 18 Jan: None listed',
    'Tue 19 Jan: strike, From 21:00',
    'Wed 20 Jan: strike, Until 20:59',
    'Thu 21 Jan: None listed',
  ]);
});

test('trip: the answer names the span of an overnight strike', async () => {
  await renderTrip();
  expect(getFlapText('Your trip')).toBe('STRIKE');
  expect(
    screen.getByText('Trains are at risk from Tuesday 21:00 to Wednesday 20:59.'),
  ).toBeVisible();
});

test('trip: clear days within the notice period read NO STRIKE', async () => {
  await renderTrip({ firstDay: '2027-01-21', lastDay: '2027-01-24' });
  expect(getFlapText('Your trip')).toBe('NO STRIKE');
});

test('trip: days beyond the notice period read none listed yet', async () => {
  await renderTrip({ firstDay: '2027-01-24', lastDay: '2027-01-25' });
  expect(getFlapText('Your trip')).toBe('NONE LISTED YET');
  expect(listDayLabels()).toEqual(['Sun 24 Jan: None listed', 'Mon 25 Jan: None listed yet']);
});

test('trip: offline, known strikes show and the other days are unavailable', async () => {
  await renderTrip({ lastDay: '2027-01-19' }, offlineOptions);
  expect(listDayLabels()).toEqual([
    'Mon 18 Jan: DATA UNAVAILABLE',
    'Tue 19 Jan: strike, From 21:00',
  ]);
});

test.each([
  ['07:30', 'Inside a guaranteed band', /covers regional trains/],
  ['12:00', 'At risk', /Trains are at risk at this time/],
  ['22:00', 'Outside the strike’s hours', /No listed strike covers this time/],
])('trip: a departure at %s is "%s"', async (time, verdict, explanation) => {
  await renderTrip(ONE_DAY);

  await pressControl('Check a departure time', 'switch');
  await enterText('Departure time', time);

  expect(screen.getByText(verdict)).toBeVisible();
  expect(screen.getByText(explanation)).toBeVisible();
});

test('trip: a departure in a strike with unknown hours reads hours not published', async () => {
  const fields = { ...ONE_DAY, sectors: ['bus_metro'], departureTime: '07:30' };
  await renderTrip(fields, { strikes: [buildGeneralStrike('2027-01-20')] });
  expect(screen.getByText('Hours not published')).toBeVisible();
});

test('trip: a stale list never clears a departure', async () => {
  await renderTrip({ ...ONE_DAY, departureTime: '22:00' }, offlineOptions);
  expect(screen.queryByText('Outside the strike’s hours')).toBeNull();
});

test('trip: a no-strike period is named and does not change the answer', async () => {
  const strikes = [buildGeneralStrike('2027-03-26')];
  await renderTrip({ firstDay: '2027-03-24', lastDay: '2027-04-02' }, { strikes });
  const name = /^Rail strikes are not normally allowed, Thu 25 Mar – Thu 1 Apr. Source/;
  expect(screen.getByRole('link', { name })).toBeVisible();
  expect(getFlapText('Your trip')).toBe('STRIKE');
});

test('trip: followed companies hide nothing', async () => {
  const followed = { companies: [{ name: 'EAV', region: 'campania', province: null }] };
  await renderTrip(
    { regions: ['campania'], sectors: ['bus_metro'] },
    { strikes: [buildBusStrike('2027-01-18')], stored: { followed } },
  );
  expect(getFlapText('Your trip')).toBe('STRIKE');
});

test('trip: a day opens its strikes', async () => {
  await renderTrip();
  await pressControl(/^Wed 20 Jan/);
  await pressControl(/^All rail companies/);
  expect(screen.getByRole('heading', { name: 'National rail strike' })).toBeVisible();
});

test('trip: a sixth region cannot be chosen', async () => {
  await renderTrip({ regions: ['lazio', 'toscana', 'umbria', 'marche', 'molise'] });
  await pressControl(/Where$/);
  expect(screen.getByRole('checkbox', { name: 'Veneto' })).toBeDisabled();
});

test('trip: an earlier first day shortens the trip to 31 days', async () => {
  const { runtime } = await renderTrip({ firstDay: '2027-03-01', lastDay: '2027-03-10' });
  await pressControl(/When$/);
  await enterText('First day', '2027-02-01');
  expect(runtime.stores.trip.getState().trip.lastDay).toBe('2027-03-03');
});

test('trip: a trip under way starts from today', async () => {
  await renderTrip({}, { time: '2027-01-21T08:00' });
  expect(listDayLabels()).toEqual(['Thu 21 Jan: None listed']);
});

test('trip: a trip that is over is forgotten', async () => {
  await renderTrip({}, { time: '2027-01-22T08:00' });
  expect(screen.getByRole('button', { name: /^Choose regions/ })).toBeVisible();
});

test('trip: a trip is not a saved area', async () => {
  const { runtime } = await renderTrip();
  await pressControl('Flights', 'checkbox');
  expect(runtime.stores.areas.getState().areas).toEqual([NAPLES]);
});

test('trip: the shared answer has each day and the source', async () => {
  await renderTrip();
  const text = await getSharedText('Share the answer');
  expect(text).toContain('• Tue 19 Jan: From 21:00 (All rail companies)');
  expect(text).toContain('list of 14/01');
});
