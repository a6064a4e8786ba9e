import { act } from '@testing-library/react-native';

import { buildBusStrike, TOMORROW } from '@dev/fixtures/builders';
import { flushUpdates, getFlapText, pressControl, renderApp, screen } from '@dev/testing/renderApp';

const strikes = [buildBusStrike(TOMORROW, { id: 'anm' })];
const payload = { id: 'alert', title: '', body: '', path: '/strike/anm' };

it('opens the strike of a tapped alert', async () => {
  const { services } = await renderApp({ strikes });

  await act(() => services.push.tap(payload));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'ANM strike' })).toBeVisible();
});

it('opens the strike of the alert that launched the app', async () => {
  await renderApp({ strikes, configure: ({ push }) => push.tap(payload) });
  expect(screen.getByRole('heading', { name: 'ANM strike' })).toBeVisible();
});

it('leads from an unknown route to the Board', async () => {
  await renderApp({ path: '/no-such-page' });
  await pressControl('Go to the board');
  expect(getFlapText('Today')).toBe('NO STRIKE');
});

it('recovers from a rendering error through Try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getTimeZone = jest.fn(() => {
    throw new Error('rendering failed');
  });
  await renderApp({ configure: ({ clock }) => (clock.getTimeZone = getTimeZone) });
  getTimeZone.mockReturnValue('Europe/Rome');

  await pressControl('Try again');

  expect(getFlapText('Today')).toBe('NO STRIKE');
  consoleError.mockRestore();
});
