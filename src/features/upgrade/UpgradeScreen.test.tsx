import AsyncStorage from '@react-native-async-storage/async-storage';

import { FAKE_PURCHASE_TOKEN } from '@dev/services/FakeBilling';
import { EXPIRED_TRIAL } from '@dev/testing/createTestRuntime';
import { pressControl, renderApp, returnToForeground, screen } from '@dev/testing/renderApp';

function renderUpgrade(billingFields = {}) {
  return renderApp({
    path: '/upgrade',
    configure: ({ billing }) => Object.assign(billing, billingFields),
  });
}

it.each([/^Unlock/, /^Restore/])('unlocks after a successful %s', async (buttonName) => {
  await renderUpgrade({ restoreOutcome: 'success' });
  await pressControl(buttonName);
  expect(screen.getByText('Everything is unlocked')).toBeVisible();
});

it('keeps the token in secure storage only', async () => {
  const { services } = await renderUpgrade();

  await pressControl(/^Unlock/);

  const plainStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect([...services.secureStorage.items.values()]).toEqual([FAKE_PURCHASE_TOKEN]);
  expect(JSON.stringify(plainStorage)).not.toContain(FAKE_PURCHASE_TOKEN);
});

it.each([
  ['cancelled', /^Unlock/, /haven’t been charged/],
  ['pending', /^Unlock/, /payment is pending/],
  ['networkError', /^Unlock/, /Couldn’t reach the store/],
  ['storeUnavailable', /^Unlock/, /store is unavailable/],
  ['nothingToRestore', /^Restore/, /No earlier purchase/],
])('explains the outcome %s and stays free', async (outcome, buttonName, expected) => {
  const { runtime } = await renderUpgrade({ purchaseOutcome: outcome, restoreOutcome: outcome });

  await pressControl(buttonName);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(runtime.stores.entitlement.getState().hasPurchase).toBe(false);
});

it('says at once that the store is unavailable', async () => {
  await renderUpgrade({ product: null });
  expect(screen.getByRole('alert')).toHaveTextContent(/store is unavailable/);
});

it('unlocks when a pending purchase completes', async () => {
  const { services } = await renderUpgrade({ purchaseOutcome: 'pending' });
  await pressControl(/^Unlock/);

  services.billing.entitlementToken = 'token';
  await returnToForeground();

  expect(screen.getByText('Everything is unlocked')).toBeVisible();
});

it('offers the trial only once', async () => {
  await renderApp({ path: '/upgrade', stored: { entitlement: EXPIRED_TRIAL } });
  expect(screen.queryByRole('button', { name: /trial/ })).toBeNull();
});
