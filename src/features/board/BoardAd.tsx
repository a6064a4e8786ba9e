import { router } from 'expo-router';
import { useStore } from 'zustand';

import { isAdEligible } from '@/core/entitlement';
import { useHasPaidFeatures, useRuntime, useToday } from '@/core/hooks';

export function BoardAd() {
  const { services, stores } = useRuntime();
  const { firstOpenDay } = useStore(stores.meta);
  if (!isAdEligible(useHasPaidFeatures(), firstOpenDay, useToday())) return null;
  return <services.AdSlot onUpgrade={() => router.push('/upgrade')} />;
}
