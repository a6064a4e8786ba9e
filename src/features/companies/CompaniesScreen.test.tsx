import { buildBusStrike, TOMORROW } from '@dev/fixtures/builders';
import {
  enterText,
  pressControl,
  renderApp,
  returnToForeground,
  screen,
} from '@dev/testing/renderApp';

const enterQuery = (query) => enterText('Search a company or city', query);
const listRowLabels = () =>
  screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);

it('finds a bundled operator regardless of case and accents', async () => {
  await renderApp({ path: '/companies' });
  await enterQuery('BRESCIA MOBILITA');
  expect(listRowLabels()).toEqual(['Brescia Mobilità, Brescia · Lombardy']);
});

it('lists a company once when it is both bundled and seen', async () => {
  await renderApp({ path: '/companies', strikes: [buildBusStrike()] });
  await enterQuery('anm');
  expect(listRowLabels()).toEqual(['ANM, Naples · Campania']);
});

it('remembers a company after its strike has left the list', async () => {
  const strikes = [buildBusStrike(TOMORROW, { company: 'Sita Sud' })];
  const { backend } = await renderApp({ path: '/companies', strikes });
  backend.strikes = [];

  await returnToForeground();
  await enterQuery('sita');

  expect(listRowLabels()).toEqual(['Sita Sud, Campania']);
});

it('follows one of two operators with the same name', async () => {
  await renderApp({ path: '/companies' });

  await enterQuery('atm');
  await pressControl(/^ATM, Milan/, 'switch');

  expect(screen.getByRole('switch', { name: /^ATM, Milan/ })).toBeChecked();
  expect(screen.getByRole('switch', { name: /^ATM, Messina/ })).not.toBeChecked();
});
