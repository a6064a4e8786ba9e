import { openBrowserAsync } from 'expo-web-browser';

import {
  ATM_MILAN,
  buildBusStrike,
  buildGeneralStrike,
  buildRailStrike,
  buildStrike,
  buildWholeDayWindow,
  ROME,
  TOMORROW,
} from '@dev/fixtures/builders';
import { getSharedText, pressControl, renderApp, screen } from '@dev/testing/renderApp';

function openStrike(strike, { others = [], ...options } = {}) {
  return renderApp({ path: `/strike/${strike.id}`, strikes: [strike, ...others], ...options });
}

describe('deep link', () => {
  it('opens a strike outside the user’s area', async () => {
    await openStrike(buildBusStrike(TOMORROW, ATM_MILAN));
    expect(screen.getByRole('heading', { name: 'ATM strike' })).toBeVisible();
  });

  it('opens before onboarding', async () => {
    await openStrike(buildBusStrike(), { areas: [] });
    expect(screen.getByRole('heading', { name: 'ANM strike' })).toBeVisible();
  });

  it('leads back to the Board', async () => {
    const { getPathname } = await openStrike(buildBusStrike());
    await pressControl('Back');
    expect(getPathname()).toBe('/');
  });

  it('says when an id is no longer listed', async () => {
    await renderApp({ path: '/strike/unknown' });
    expect(screen.getByText('This strike is no longer listed')).toBeVisible();
  });

  it('does not claim that an id has left a list that it could not download', async () => {
    await renderApp({ path: '/strike/unknown', fault: 'offline' });
    expect(screen.getByText('We can’t find this strike')).toBeVisible();
  });
});

describe('content', () => {
  it('draws the guaranteed bands into the timeline', async () => {
    await openStrike(buildRailStrike(), { areas: [ROME] });
    const name = 'Strike 00:00–06:00, 09:00–18:00. Guaranteed 06:00–09:00, 18:00–20:59';
    expect(screen.getByRole('img', { name })).toBeVisible();
  });

  it('links to the long-distance list', async () => {
    await openStrike(buildRailStrike());
    await pressControl(/^Frecce and Intercity/, 'link');
    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining('trenitalia.com'));
  });

  it('labels bands that only the press reports', async () => {
    await openStrike(buildBusStrike());
    expect(screen.getByText(/As reported by the press/)).toBeVisible();
  });

  it('advises asking an operator that has no bands in the table', async () => {
    await openStrike(buildBusStrike(TOMORROW, { company: 'Sita Sud' }));
    expect(screen.getByText('Ask your operator')).toBeVisible();
  });

  it('shows each notice of the entry', async () => {
    await openStrike(buildBusStrike(), {
      others: [buildBusStrike(TOMORROW, { hoursIt: '24 ORE' })],
    });
    expect(screen.getByText(/^Notice 2 of 2/)).toBeVisible();
    expect(screen.getByText('24 ORE')).toBeVisible();
  });

  it('says who is striking and what they do', async () => {
    const fields = {
      company: 'ENAV',
      staffGroup: 'air_traffic_control',
      location: 'Naples airport',
    };
    await openStrike(buildStrike([buildWholeDayWindow('flight', TOMORROW)], fields));
    expect(screen.getByText('Air traffic control, Naples airport')).toBeVisible();
    expect(screen.getByText(/These staff direct aircraft/)).toBeVisible();
  });

  it('links to the operator’s notices under What to do', async () => {
    await openStrike(buildBusStrike());
    await pressControl(/^Read ANM’s notice/, 'link');
    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.anm.it/');
  });

  it.each([
    [{ status: 'cancelled' }, /marks this strike as called off/],
    [{ status: 'removed' }, /has left the official list/],
    [{ isVirtual: true, sectorHours: [] }, /virtual strike/],
    [{ sector: 'general', sectorHours: [] }, /excludes transport/],
    [{ hasMinistryOrder: true }, /ministry order/],
  ])('explains the flag %j', async (fields, expected) => {
    await openStrike(buildBusStrike(TOMORROW, fields));
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('leads from a called-off notice to one that still stands', async () => {
    const others = [buildBusStrike(TOMORROW, { id: 'standing' })];
    const cancelled = buildBusStrike(TOMORROW, { status: 'cancelled' });
    const { getPathname } = await openStrike(cancelled, { others });
    await pressControl('Open');
    expect(getPathname()).toBe('/strike/standing');
  });

  it('follows the company', async () => {
    const { runtime } = await openStrike(buildBusStrike());
    await pressControl(/^Follow ANM/, 'switch');
    expect(runtime.stores.followed.getState().companies).toMatchObject([{ name: 'ANM' }]);
  });

  it('keeps markup as text, on screen and in shared text', async () => {
    await openStrike(buildBusStrike(TOMORROW, { company: '<b>A&B</b>\u202E\u0007' }));
    expect(screen.getByRole('heading', { name: '<b>A&B</b> strike' })).toBeVisible();
    expect(await getSharedText('Share')).toMatch(/^<b>A&B<\/b> +strike\n/);
  });
});

it('shares one strike as a message', async () => {
  await openStrike(buildBusStrike());
  expect((await getSharedText('Share')).split('\n')).toEqual([
    'ANM strike',
    'Naples',
    'Bus and metro: Fri 15 Jan · 11:00–15:00',
    'Usually runs 05:30–08:30, 17:00–20:00',
    '',
    'Source: Ministry of Infrastructure and Transport, list of 14/01.',
    'https://scioperi.mit.gov.it/scioperi',
    'Times are Italian time. Strikes can change: check with your operator. Sent from Paletta.',
  ]);
});

describe('calendar', () => {
  it('adds a strike with known hours at its instants', async () => {
    const { services } = await openStrike(buildRailStrike());
    await pressControl('Add to calendar');
    expect(services.calendar.events[0].period).toEqual({
      isAllDay: false,
      startMs: Date.parse('2027-01-19T20:00Z'),
      endMs: Date.parse('2027-01-20T19:59Z'),
    });
  });

  it('adds a strike with unknown hours as an all-day event', async () => {
    const { services } = await openStrike(buildGeneralStrike());
    await pressControl('Add to calendar');
    expect(services.calendar.events[0].period).toEqual({
      isAllDay: true,
      firstDay: TOMORROW,
      lastDay: TOMORROW,
    });
  });

  it.each([
    ['saved', 'Added to your calendar.'],
    ['cancelled', 'Nothing was added.'],
  ])('reports the result %s', async (result, expected) => {
    await openStrike(buildBusStrike(), { configure: ({ calendar }) => (calendar.result = result) });
    await pressControl('Add to calendar');
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('reports a calendar that cannot open', async () => {
    const { services } = await openStrike(buildBusStrike());
    jest.spyOn(services.calendar, 'addEvent').mockRejectedValue(new Error('no calendar app'));
    await pressControl('Add to calendar');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t open your calendar/);
  });
});
