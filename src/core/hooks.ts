import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { IsoDay } from '@/lib/days';
import type { RomeTime } from '@/lib/romeTime';

import type { Snapshot } from './api/schemas';
import { getSelectedArea, type Area } from './areas';
import { getEntitlementState, type EntitlementState } from './entitlement';
import type { Runtime } from './runtime';
import type { Services } from './services/types';
import type { Stores } from './stores/createStores';
import { isListFresh, type CachedList } from './strikes/freshness';
import { getStrikes, type Strike } from './strikes/strike';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useStores(): Stores {
  return useRuntime().stores;
}

/** Re-renders the caller every minute. Prefer `useToday` where the day is enough. */
export function useNow(): RomeTime {
  return useStore(useStores().session, (session) => session.now);
}

export function useToday(): IsoDay {
  return useStore(useStores().session, (session) => session.now.day);
}

export function useShowMessage(): (message: string) => void {
  const { session } = useStores();
  return (message) => session.setState({ message });
}

export function useEntitlementState(): EntitlementState {
  const { entitlement, session } = useStores();
  const record = useStore(entitlement);
  return useStore(session, ({ now }) => getEntitlementState(record, now.epochMs));
}

export function useHasPaidFeatures(): boolean {
  const state = useEntitlementState();
  return state === 'trial' || state === 'paid';
}

export function useSelectedArea(): Area | undefined {
  const hasPaidFeatures = useHasPaidFeatures();
  return useStore(useStores().areas, (saved) => getSelectedArea(saved, hasPaidFeatures));
}

export interface ListStatus {
  snapshot: Snapshot | null;
  isFresh: boolean;
  /** The cache cannot answer, and a request that may is in flight. */
  isLoading: boolean;
  isOffline: boolean;
}

export function useListStatus(cache: CachedList): ListStatus {
  const { session } = useStores();
  const isFresh = isListFresh(cache, useToday());
  const isLoading = useStore(session, ({ requestCount }) => !isFresh && requestCount > 0);
  const isOnline = useStore(session, (state) => state.isOnline);
  return {
    snapshot: cache.list?.snapshot ?? null,
    isFresh,
    isLoading,
    isOffline: cache.hasRequestFailed || !isOnline,
  };
}

export function useStrikeList(): ListStatus & { strikes: readonly Strike[] } {
  const cache = useStore(useStores().strikes);
  return { ...useListStatus(cache), strikes: getStrikes(cache.list) };
}
