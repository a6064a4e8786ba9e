import { PURCHASE_TOKEN_KEY } from '@/core/purchases';
import { buildBusStrike, NAPLES } from '@dev/fixtures/builders';
import { ALL_ALERTS, TRIAL } from '@dev/testing/createTestRuntime';
import { pressControl, renderApp, screen } from '@dev/testing/renderApp';

async function resetApp(options) {
  const app = await renderApp({ path: '/settings', ...options });
  await pressControl('Reset the app');
  await pressControl('Reset');
  return app;
}

it('credits the licence', async () => {
  await renderApp({ path: '/settings' });
  expect(screen.getByRole('link', { name: /^Licence: CC BY 3.0 IT/ })).toBeVisible();
});

it('returns to onboarding after a reset', async () => {
  await resetApp();
  expect(screen.getByRole('button', { name: 'Choose my area' })).toBeVisible();
});

it('keeps the purchase and the used trial through a reset', async () => {
  const { runtime } = await resetApp({
    stored: { entitlement: TRIAL },
    configure: ({ secureStorage }) => secureStorage.items.set(PURCHASE_TOKEN_KEY, 'token'),
  });
  expect(runtime.stores.entitlement.getState()).toEqual({ ...TRIAL, hasPurchase: true });
});

it('cancels the pending alerts in a reset', async () => {
  const stored = { entitlement: TRIAL, alertSettings: ALL_ALERTS };
  const { services } = await resetApp({ stored, strikes: [buildBusStrike()] });
  expect(services.push.scheduled).toEqual([]);
});

it('erases nothing when the reset is cancelled', async () => {
  const { runtime } = await renderApp({ path: '/settings' });
  await pressControl('Reset the app');
  await pressControl('Cancel');
  expect(runtime.stores.areas.getState().areas).toEqual([NAPLES]);
});
