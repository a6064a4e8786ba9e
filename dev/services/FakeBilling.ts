import type { Billing, BillingResult } from '@/core/services/types';

export type BillingOutcome = BillingResult['outcome'];

export const FAKE_PRODUCT = { price: '€3.99' };
export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

export class FakeBilling implements Billing {
  purchaseOutcome: BillingOutcome = 'success';
  restoreOutcome: BillingOutcome = 'nothingToRestore';
  /** Null stands for an unavailable store. */
  product: { price: string } | null = FAKE_PRODUCT;
  /** Set it to complete a pending purchase. */
  entitlementToken: string | null = null;

  async getProduct(): Promise<{ price: string } | null> {
    return this.product;
  }

  async purchase(): Promise<BillingResult> {
    return this.completeRequest(this.purchaseOutcome);
  }

  async restore(): Promise<BillingResult> {
    return this.completeRequest(this.restoreOutcome);
  }

  async currentEntitlement(): Promise<string | null> {
    return this.entitlementToken;
  }

  private completeRequest(outcome: BillingOutcome): BillingResult {
    if (outcome !== 'success') return { outcome };
    this.entitlementToken ??= FAKE_PURCHASE_TOKEN;
    return { outcome, token: this.entitlementToken };
  }
}
