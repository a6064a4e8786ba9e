import {
  ATM_MILAN,
  buildArea,
  buildBusStrike,
  buildStrike,
  buildStrikeList,
  buildWindow,
  ROME,
  TODAY,
  TOMORROW,
} from '@dev/fixtures/builders';
import {
  getFlapText,
  getSharedText,
  pressControl,
  renderApp,
  screen,
} from '@dev/testing/renderApp';

test('acceptance 1: a fresh install leads through onboarding to the Lombardy Board', async () => {
  await renderApp({ areas: [] });
  expect(screen.getByText('An independent app')).toBeVisible();

  await pressControl('Choose my area');
  await pressControl(/^Lombardy/, 'radio');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Show my board');

  expect(screen.getByRole('button', { name: /^Lombardy, All provinces/ })).toBeVisible();
  expect(getFlapText('Today')).toBe('NO STRIKE');
});

test.each([
  ['no prior fetch', null],
  ['cached data', buildStrikeList([])],
])('acceptance 2: airplane mode with %s reads DATA UNAVAILABLE', async (_name, list) => {
  await renderApp({ fault: 'offline', stored: { strikes: { list, hasRequestFailed: false } } });

  expect(getFlapText('Today')).toBe('DATA UNAVAILABLE');
  expect(screen.queryByLabelText(/NO STRIKE/)).toBeNull();
});

test('acceptance 3: a national train strike tomorrow shows its company, start and bands in Sicily', async () => {
  const window = buildWindow('train', `${TOMORROW}T03:00`, `${TOMORROW}T23:00`);
  await renderApp({
    areas: [buildArea('sicilia')],
    strikes: [buildStrike([window], { company: 'Trenitalia' })],
  });

  expect(getFlapText('Tomorrow')).toBe('STRIKE');
  expect(screen.getByRole('button', { name: /^Trenitalia, Trains · 03:00–23:00/ })).toBeVisible();
  expect(screen.getByText('Regional trains guaranteed 06:00–09:00, 18:00–21:00')).toBeVisible();
});

test('acceptance 4: a local bus strike in Milan is not listed for Rome', async () => {
  const romeStrike = buildBusStrike('2027-01-20', {
    company: 'ATAC',
    region: 'lazio',
    province: 'RM',
  });
  await renderApp({ areas: [ROME], strikes: [buildBusStrike(TOMORROW, ATM_MILAN), romeStrike] });

  expect(screen.getByText('ATAC')).toBeVisible();
  expect(screen.queryByText('ATM')).toBeNull();
  expect(getFlapText('Tomorrow')).toBe('NO STRIKE');
});

test('acceptance 5: a cancelled strike today is struck through and the tile reads NO STRIKE', async () => {
  await renderApp({ strikes: [buildBusStrike(TODAY, { status: 'cancelled' })] });

  expect(screen.getByText('ANM')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(getFlapText('Today')).toBe('NO STRIKE');
});

test('acceptance 11: a denied calendar permission is explained and sharing stays available', async () => {
  await renderApp({
    strikes: [buildBusStrike('2027-01-20')],
    configure: ({ calendar }) => (calendar.result = 'denied'),
  });

  await pressControl(/^ANM/);
  await pressControl('Add to calendar');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed to add to your calendar/);
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('acceptance 12: sharing the Board sends the strikes, the source and the list date', async () => {
  await renderApp({ strikes: [buildBusStrike()] });

  const text = await getSharedText('Share the list');

  expect(text).toContain('• Fri 15 Jan: ANM (bus and metro). 11:00–15:00');
  expect(text).toContain('Source: Ministry of Infrastructure and Transport, list of 14/01.');
});
