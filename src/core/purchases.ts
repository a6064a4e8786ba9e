import type { BillingResult, Services } from './services/types';
import type { Stores } from './stores/createStores';

export const PURCHASE_TOKEN_KEY = 'paletta.purchaseToken';

interface Context {
  services: Services;
  stores: Stores;
}

async function savePurchase({ services, stores }: Context, token: string): Promise<void> {
  await services.secureStorage.setItem(PURCHASE_TOKEN_KEY, token);
  stores.entitlement.setState({ hasPurchase: true });
}

/** Runs a purchase or a restore. Any outcome but success leaves the entitlement unchanged. */
export async function requestPurchase(
  context: Context,
  action: 'purchase' | 'restore',
): Promise<BillingResult['outcome']> {
  const result = await context.services.billing[action]();
  if (result.outcome === 'success') await savePurchase(context, result.token);
  return result.outcome;
}

export async function loadPurchase({ services, stores }: Context): Promise<void> {
  const hasPurchase = (await services.secureStorage.getItem(PURCHASE_TOKEN_KEY)) !== null;
  if (hasPurchase !== stores.entitlement.getState().hasPurchase) {
    stores.entitlement.setState({ hasPurchase });
  }
}

/** Picks up a purchase that completed outside the Upgrade screen, such as a pending one. */
export async function collectCompletedPurchase(context: Context): Promise<void> {
  if (context.stores.entitlement.getState().hasPurchase) return;
  const token = await context.services.billing.currentEntitlement();
  if (token !== null) await savePurchase(context, token);
}

/** A used trial does not restart. */
export function startTrial({ services, stores }: Context): void {
  if (stores.entitlement.getState().trialStartMs !== null) return;
  stores.entitlement.setState({ trialStartMs: services.clock.getTime() });
}
