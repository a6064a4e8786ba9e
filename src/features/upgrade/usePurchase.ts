import { useEffect, useState } from 'react';

import type { BannerProps } from '@/components/Banner';
import { useRuntime } from '@/core/hooks';
import { requestPurchase } from '@/core/purchases';
import type { BillingResult } from '@/core/services/types';

type Action = 'purchase' | 'restore';
type Outcome = BillingResult['outcome'] | 'failed';

const OUTCOME_BANNERS: Record<Outcome, BannerProps | null> = {
  success: null,
  cancelled: { tone: 'neutral', icon: 'close', message: 'Cancelled. You haven’t been charged.' },
  pending: {
    icon: 'timer-sand',
    message: 'Your payment is pending. Paletta unlocks when the store confirms it.',
  },
  networkError: {
    icon: 'cloud-off-outline',
    message: 'Couldn’t reach the store. Check your connection and try again.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: 'information-outline',
    message: 'No earlier purchase was found for this store account.',
  },
  storeUnavailable: {
    icon: 'store-off-outline',
    message: 'The store is unavailable right now.',
  },
  failed: {
    icon: 'alert-circle-outline',
    message: 'Something went wrong. If you paid, use Restore purchase.',
  },
};

export function usePurchase() {
  const runtime = useRuntime();
  const [price, setPrice] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [pendingAction, setPendingAction] = useState<Action | null>(null);

  useEffect(() => {
    runtime.services.billing.getProduct().then(
      (product) => (product ? setPrice(product.price) : setOutcome('storeUnavailable')),
      () => setOutcome('networkError'),
    );
  }, [runtime]);

  async function runAction(action: Action): Promise<void> {
    setOutcome(null);
    setPendingAction(action);
    setOutcome(await requestPurchase(runtime, action).catch((): Outcome => 'failed'));
    setPendingAction(null);
  }

  return { price, pendingAction, banner: outcome && OUTCOME_BANNERS[outcome], runAction };
}
