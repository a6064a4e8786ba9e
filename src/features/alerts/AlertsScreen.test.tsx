import { buildBusStrike } from '@dev/fixtures/builders';
import { ALL_ALERTS, EXPIRED_TRIAL, TRIAL } from '@dev/testing/createTestRuntime';
import { pressControl, renderApp, returnToForeground, screen } from '@dev/testing/renderApp';

function renderAlerts(stored, pushFields = {}) {
  return renderApp({
    path: '/alerts',
    stored: { entitlement: TRIAL, ...stored },
    strikes: [buildBusStrike()],
    configure: ({ push }) => Object.assign(push, pushFields),
  });
}

it('asks for the permission when an alert is turned on', async () => {
  const { services } = await renderAlerts();
  await pressControl(/^New and called off/, 'switch');
  expect(services.push.permission).toBe('granted');
});

it('offers the system’s settings after a refusal', async () => {
  const { services } = await renderAlerts({}, { promptAnswer: 'denied' });

  await pressControl(/^Evening before/, 'switch');
  await pressControl('Open settings');

  expect(services.push.openSettingsCount).toBe(1);
});

it('clears the permission banner on return from the system’s settings', async () => {
  const { services } = await renderAlerts({ alertSettings: ALL_ALERTS }, { permission: 'denied' });
  expect(screen.getByText(/Notifications are off/)).toBeVisible();

  services.push.permission = 'granted';
  await returnToForeground();

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

it('previews the next alert', async () => {
  await renderAlerts({ alertSettings: ALL_ALERTS });
  expect(screen.getByText('Next alert · Thu 14 Jan, 20:00')).toBeVisible();
});

it('re-plans when a sector is turned off', async () => {
  const { services } = await renderAlerts({ alertSettings: ALL_ALERTS });
  expect(services.push.scheduled).toHaveLength(1);

  await pressControl('Bus and metro', 'checkbox');

  expect(services.push.scheduled).toEqual([]);
});

it('is locked after the trial', async () => {
  await renderAlerts({ entitlement: EXPIRED_TRIAL, alertSettings: ALL_ALERTS });
  expect(screen.getByText(/Your trial has ended/)).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});
