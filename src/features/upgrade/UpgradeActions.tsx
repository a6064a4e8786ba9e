import { Button } from '@/components/Button';
import { OutcomeBanner } from '@/components/OutcomeBanner';
import { TRIAL_DAYS } from '@/core/entitlement';
import { useEntitlementState, useRuntime, useShowMessage } from '@/core/hooks';
import { startTrial } from '@/core/purchases';
import { goBack } from '@/lib/navigation';

import { usePurchase } from './usePurchase';

export function UpgradeActions() {
  const runtime = useRuntime();
  const showMessage = useShowMessage();
  const state = useEntitlementState();
  const { price, pendingAction, banner, runAction } = usePurchase();

  if (state === 'paid') return <Button label="Done" onPress={goBack} />;

  function startTrialAndClose(): void {
    startTrial(runtime);
    showMessage('Your trial has started. Turn alerts on in the Alerts tab.');
    goBack();
  }

  return (
    <>
      {banner && <OutcomeBanner {...banner} />}
      {state === 'free' && (
        <Button label={`Start ${TRIAL_DAYS}-day trial`} onPress={startTrialAndClose} />
      )}
      <Button
        variant={state === 'free' ? 'secondary' : 'primary'}
        label={price ? `Unlock for ${price}` : 'Unlock'}
        isBusy={pendingAction === 'purchase'}
        isDisabled={pendingAction === 'restore'}
        onPress={() => void runAction('purchase')}
      />
      <Button
        variant="plain"
        label="Restore purchase"
        isBusy={pendingAction === 'restore'}
        isDisabled={pendingAction === 'purchase'}
        onPress={() => void runAction('restore')}
      />
    </>
  );
}
