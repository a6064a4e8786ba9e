import { buildBusStrike, parseRomeTime, TODAY, TOMORROW } from '@dev/fixtures/builders';
import { ALL_ALERTS, TRIAL } from '@dev/testing/createTestRuntime';
import {
  enterText,
  pressControl,
  pullToRefresh,
  renderApp,
  returnToForeground,
  screen,
} from '@dev/testing/renderApp';

const trialWithAlerts = { entitlement: TRIAL, alertSettings: ALL_ALERTS };

test('acceptance 6: a free user who adds a second area gets the Upgrade screen', async () => {
  await renderApp({ path: '/areas' });

  await pressControl('Add an area');

  expect(screen.getByRole('button', { name: 'Unlock for €3.99' })).toBeVisible();
});

test('acceptance 7: in the trial, an evening alert set to 19:00 fires at 19:00 today', async () => {
  const { services } = await renderApp({ path: '/alerts', strikes: [buildBusStrike(TOMORROW)] });

  await pressControl('Unlock alerts');
  await pressControl('Start 14-day trial');
  await pressControl(/^Evening before/, 'switch');
  await enterText('Alert time', '19:00');
  services.push.advanceTo(parseRomeTime(`${TODAY}T23:59`).epochMs);

  expect(services.push.delivered).toMatchObject([
    { localAt: parseRomeTime(`${TODAY}T19:00`).epochMs, title: 'Strike tomorrow in Naples' },
  ]);
});

test('acceptance 8: 15 days after the trial starts, alerts are cancelled and the widget is locked', async () => {
  const { services } = await renderApp({
    stored: trialWithAlerts,
    strikes: [buildBusStrike('2027-01-20'), buildBusStrike('2027-02-02')],
  });
  expect(services.push.scheduled).toHaveLength(1);

  services.clock.setTime(parseRomeTime('2027-01-29T18:40').epochMs);
  await returnToForeground();

  expect(services.push.scheduled).toEqual([]);
  expect(services.widget.getEntryAt(services.clock.getTime())).toMatchObject({
    status: 'locked',
    footer: 'Upgrade Paletta to see strikes here',
  });
});

test('acceptance 9: a strike that leaves the list gives an alert and shows as removed', async () => {
  const strike = buildBusStrike('2027-01-20');
  const { backend, services } = await renderApp({ stored: trialWithAlerts, strikes: [strike] });

  backend.publish([{ ...strike, status: 'removed' }], { removed: [strike.id] });
  await pullToRefresh();

  expect(services.push.delivered).toMatchObject([{ title: 'Strike likely called off in Naples' }]);
  expect(screen.getByRole('button', { name: /^ANM, Likely called off/ })).toBeVisible();
});

test('acceptance 10: a free user sees no banner on day 1 and exactly one on day 2', async () => {
  const { tickTo } = await renderApp();
  expect(screen.queryAllByLabelText('Advertisement')).toHaveLength(0);

  await tickTo(`${TOMORROW}T00:01`);

  expect(screen.queryAllByLabelText('Advertisement')).toHaveLength(1);
});
