import { addEventListener } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Settings } from 'luxon';

import {
  buildBusStrike,
  buildGeneralStrike,
  buildRailStrike,
  buildSchoolStrike,
  buildStrikeList,
  MILAN,
  NAPLES,
  TODAY,
  TOMORROW,
} from '@dev/fixtures/builders';
import { TRIAL } from '@dev/testing/createTestRuntime';
import {
  flushUpdates,
  getFlapText,
  getSharedText,
  pressControl,
  pullToRefresh,
  renderApp,
  returnToForeground,
  screen,
} from '@dev/testing/renderApp';

const buildCache = (strikes, snapshot) => ({
  strikes: { list: buildStrikeList(strikes, snapshot), hasRequestFailed: false },
});

async function setConnected(isConnected) {
  await act(() => addEventListener.mock.lastCall[0]({ isConnected }));
  await flushUpdates();
}

describe('data', () => {
  it('shows the cached answer before any request finishes', async () => {
    await renderApp({ stored: buildCache([buildBusStrike()]), fault: 'hang' });
    expect([getFlapText('Today'), getFlapText('Tomorrow')]).toEqual(['NO STRIKE', 'STRIKE']);
  });

  it('shows blank flaps while a stale cache is being replaced', async () => {
    await renderApp({ stored: buildCache([], { listDate: '2027-01-08' }), fault: 'hang' });
    expect(getFlapText('Today')).toBe('checking');
  });

  it.each(['offline', 'timeout', 'serverError', 'emptyBody', 'malformedBody'])(
    'keeps known strikes and clears no day after the fault %s',
    async (fault) => {
      await renderApp({ stored: buildCache([buildBusStrike()]), fault });
      expect([getFlapText('Today'), getFlapText('Tomorrow')]).toEqual([
        'DATA UNAVAILABLE',
        'STRIKE',
      ]);
      expect(screen.getByText('At least 1 strike in the next 7 days')).toBeVisible();
      expect(screen.getByText('Offline – list of 14/01')).toBeVisible();
    },
  );

  it('clears no day when the server could not read the source', async () => {
    await renderApp({ snapshot: { ok: false } });
    expect(getFlapText('Today')).toBe('DATA UNAVAILABLE');
    expect(screen.getByText('Not updated – list of 14/01')).toBeVisible();
  });

  it.each([
    ['pull to refresh', pullToRefresh],
    ['return to the foreground', returnToForeground],
    ['Retry', () => pressControl('Retry')],
    ['reconnect', () => setConnected(false).then(() => setConnected(true))],
  ])('refreshes on %s', async (_name, triggerRefresh) => {
    const { backend } = await renderApp({ fault: 'offline' });
    backend.fault = null;

    await triggerRefresh();

    expect(getFlapText('Today')).toBe('NO STRIKE');
  });

  it('gives the schools card its own unavailable state', async () => {
    await renderApp({
      fault: 'serverError',
      configure: (_services, backend) => (backend.faultPath = '/schools'),
    });
    expect(getFlapText('Today')).toBe('NO STRIKE');
    expect(screen.getByText('School strikes: data unavailable')).toBeVisible();
  });
});

describe('time', () => {
  afterEach(() => (Settings.defaultZone = 'system'));

  it('moves the status chip with the clock', async () => {
    const { tickTo } = await renderApp({
      time: `${TODAY}T10:59`,
      strikes: [buildBusStrike(TODAY)],
    });
    expect(screen.getAllByText('Starts at 11:00')).toHaveLength(2);

    await tickTo(`${TODAY}T11:00`);

    expect(screen.getAllByText('Happening now')).toHaveLength(2);
  });

  it('rolls over at Rome midnight when left open', async () => {
    const { tickTo } = await renderApp({ time: `${TODAY}T23:59`, strikes: [buildBusStrike()] });

    await tickTo(`${TOMORROW}T00:00`);

    expect([getFlapText('Today'), getFlapText('Tomorrow')]).toEqual(['STRIKE', 'NO STRIKE']);
  });

  it('stops saying NO STRIKE when the list goes stale at midnight', async () => {
    const { tickTo } = await renderApp({ snapshot: { listDate: '2027-01-13' } });

    await tickTo(`${TOMORROW}T00:00`);

    expect(getFlapText('Today')).toBe('DATA UNAVAILABLE');
  });

  it.each([
    ['America/New_York', `${TODAY}T02:00`],
    ['Asia/Tokyo', `${TODAY}T20:00`],
  ])('uses the Rome day, and says so, on a device in %s', async (zone, time) => {
    Settings.defaultZone = zone;
    await renderApp({
      time,
      strikes: [buildBusStrike(TODAY)],
      configure: ({ clock }) => (clock.timeZone = zone),
    });
    expect(getFlapText('Today')).toBe('STRIKE');
    expect(screen.getByText('Dates and times are Italian time')).toBeVisible();
  });
});

describe('content', () => {
  it('counts entries, not notices, from tomorrow to the seventh day', async () => {
    const days = [TODAY, TOMORROW, TOMORROW, '2027-01-21', '2027-01-22'];
    await renderApp({ strikes: [...days.map((day) => buildBusStrike(day)), buildRailStrike()] });
    expect(screen.getByText('3 strikes in the next 7 days')).toBeVisible();
  });

  it('shows the train hours of a general strike', async () => {
    await renderApp({ strikes: [buildGeneralStrike('2027-02-01')] });
    expect(screen.getByText('Trains 09:00–17:00')).toBeVisible();
  });

  it('draws the day’s timeline during a strike', async () => {
    await renderApp({ time: `${TODAY}T12:00`, strikes: [buildBusStrike(TODAY)] });
    expect(screen.getByRole('img', { name: 'Strike 11:00–15:00' })).toBeVisible();
  });

  it('warns of a school strike the day before', async () => {
    await renderApp({ schoolStrikes: [buildSchoolStrike(TOMORROW)] });
    expect(screen.getByRole('button', { name: /^School strike tomorrow, Turnout/ })).toBeVisible();
  });

  it('qualifies NO STRIKE on the day of a school strike', async () => {
    await renderApp({ schoolStrikes: [buildSchoolStrike(TOMORROW)] });
    expect(screen.getByText(/^No transport strikes .* but there is a school strike/)).toBeVisible();
  });

  it('links to the official list', async () => {
    await renderApp();
    await pressControl('Open the official list', 'link');
    expect(openBrowserAsync).toHaveBeenCalledWith('https://scioperi.mit.gov.it/scioperi');
  });

  it('switches between saved areas', async () => {
    await renderApp({
      areas: [MILAN, NAPLES],
      stored: { entitlement: TRIAL },
      strikes: [buildBusStrike()],
    });

    await pressControl(/^Milan, Lombardy/);
    await pressControl(/^Naples/, 'radio');

    expect(getFlapText('Tomorrow')).toBe('STRIKE');
  });

  it('shows no banner in the trial', async () => {
    await renderApp({ stored: { entitlement: TRIAL, meta: { firstOpenDay: '2027-01-01' } } });
    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  });

  it('never shares NO STRIKE after a failed request', async () => {
    await renderApp({ stored: buildCache([]), fault: 'offline' });
    const text = await getSharedText('Share the list');
    expect(text).toContain('Today, Thu 14 Jan: DATA UNAVAILABLE');
    expect(text).not.toMatch(/no strike/i);
  });
});

describe('followed companies', () => {
  const options = {
    strikes: [buildBusStrike()],
    stored: { followed: { companies: [{ name: 'EAV', region: 'campania', province: null }] } },
  };

  it('says how many strikes are hidden', async () => {
    await renderApp(options);
    expect(screen.getByText('1 strike hidden at companies you don’t follow')).toBeVisible();
  });

  it('qualifies NO STRIKE on the day of a hidden strike', async () => {
    await renderApp(options);
    expect(screen.getByText(/but there is one at another company/)).toBeVisible();
  });

  it('shows the hidden strikes on request', async () => {
    await renderApp(options);
    await pressControl('Show');
    expect(getFlapText('Tomorrow')).toBe('STRIKE');
  });
});
