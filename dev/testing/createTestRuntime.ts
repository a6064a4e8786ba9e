import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from '@/core/api/client';
import type { ApiStrike, SchoolStrike, Snapshot } from '@/core/api/schemas';
import type { Area } from '@/core/areas';
import { createRuntime } from '@/core/runtime';
import { STORAGE_VERSION } from '@/core/stores/createPersistedStore';
import type { Stores } from '@/core/stores/createStores';
import { SELECTABLE_SECTORS } from '@/core/strikes/sectors';

import { NAPLES, parseRomeTime, TODAY } from '../fixtures/builders';
import { createFakeServices, type FakeServices } from '../services/createFakeServices';
import { FakeBackend, type Fault } from './FakeBackend';

export type StoredState = {
  [Name in Exclude<keyof Stores, 'session'>]?: ReturnType<Stores[Name]['getState']>;
};

export interface TestOptions {
  /** The Rome wall-clock time. The served lists are dated that day. */
  time?: string;
  /** The first is primary. An empty list is a fresh install. */
  areas?: Area[];
  stored?: StoredState;
  strikes?: ApiStrike[];
  schoolStrikes?: SchoolStrike[];
  snapshot?: Partial<Snapshot>;
  fault?: Fault;
  configure?: (services: FakeServices, backend: FakeBackend) => void;
}

export const DEFAULT_TIME = `${TODAY}T18:40`;

export const TRIAL = { trialStartMs: parseRomeTime(DEFAULT_TIME).epochMs, hasPurchase: false };
export const EXPIRED_TRIAL = { trialStartMs: Date.parse('2026-12-01'), hasPurchase: false };
export const ALL_ALERTS = {
  isEveningEnabled: true,
  eveningTime: '20:00',
  isChangesEnabled: true,
  sectors: [...SELECTABLE_SECTORS],
};

async function writeStoredState(stored: StoredState): Promise<void> {
  for (const [name, state] of Object.entries(stored)) {
    const value = JSON.stringify({ state, version: STORAGE_VERSION });
    await AsyncStorage.setItem(`paletta.${name}`, value);
  }
}

/** Writes the device's storage and returns a runtime that has not read it yet. */
export async function createTestRuntime(options: TestOptions = {}) {
  const { time = DEFAULT_TIME, areas = [NAPLES] } = options;
  const primaryId = areas[0]?.id ?? null;
  await writeStoredState({ areas: { areas, primaryId, selectedId: primaryId }, ...options.stored });

  const backend = new FakeBackend();
  backend.strikes = options.strikes ?? [];
  backend.schoolStrikes = options.schoolStrikes ?? [];
  backend.snapshot = { listDate: time.slice(0, 10), ...options.snapshot };
  backend.fault = options.fault ?? null;

  const services = createFakeServices(createApiClient({ adapter: backend.adapter }));
  services.clock.setTime(parseRomeTime(time).epochMs);
  options.configure?.(services, backend);
  return { backend, services, runtime: createRuntime(services) };
}
