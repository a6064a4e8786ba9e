import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Changing a store's shape needs a new version and a `migrate` step with a test. */
export const STORAGE_VERSION = 1;

export interface PersistedStore<State> extends StoreApi<State> {
  /** Reads the stored state. A missing or invalid one leaves the initial state. */
  loadState(): Promise<void>;
  /** Resolves when the latest write has finished. */
  flushWrites(): Promise<void>;
}

export function createPersistedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initialState: State,
  onSaveError: (error: unknown) => void,
): PersistedStore<State> {
  let lastWrite = Promise.resolve();
  const store = createStore<State>()(
    persist(() => initialState, {
      name: `paletta.${name}`,
      version: STORAGE_VERSION,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        setItem: (key, value) => (lastWrite = AsyncStorage.setItem(key, value).catch(onSaveError)),
      })),
      merge: (stored, current) => schema.safeParse(stored).data ?? current,
    }),
  );
  return {
    ...store,
    loadState: async () => store.persist.rehydrate(),
    flushWrites: () => lastWrite,
  };
}
