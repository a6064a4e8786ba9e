import { useStore } from 'zustand';

import { countTrialDaysLeft } from '@/core/entitlement';
import { useEntitlementState, useNow, useStores } from '@/core/hooks';
import { formatCount } from '@/lib/text';

import { Tag } from './Tag';

export function TrialTag() {
  const state = useEntitlementState();
  const daysLeft = countTrialDaysLeft(useStore(useStores().entitlement), useNow().epochMs);
  if (state === 'trialExpired') return <Tag label="Trial ended" />;
  if (state !== 'trial') return null;
  return <Tag tone="warning" label={`Trial · ${formatCount(daysLeft, 'day')} left`} />;
}
