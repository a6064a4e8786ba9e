import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { schoolStrikeListSchema, strikeListSchema } from '@/core/api/schemas';
import { SELECTABLE_SECTORS } from '@/core/strikes/sectors';
import type { RomeTime } from '@/lib/romeTime';

import { createPersistedStore } from './createPersistedStore';
import {
  alertSettingsSchema,
  areasSchema,
  changeLogSchema,
  companiesSchema,
  createCachedListSchema,
  entitlementSchema,
  metaSchema,
  tripSchema,
} from './schemas';

/** State that lasts until the process ends. */
export interface Session {
  now: RomeTime;
  isLoaded: boolean;
  isOnline: boolean;
  /** The number of list requests in flight. */
  requestCount: number;
  /** The snackbar's text. */
  message: string | null;
}

const SAVE_ERROR_MESSAGE = 'Couldn’t save to this phone. Free up some storage and try again.';

export function createStores(now: RomeTime) {
  const session = createStore<Session>(() => ({
    now,
    isLoaded: false,
    isOnline: true,
    requestCount: 0,
    message: null,
  }));

  function defineStore<State extends object>(
    name: string,
    schema: z.ZodType<State>,
    initialState: NoInfer<State>,
  ) {
    const showSaveError = () => session.setState({ message: SAVE_ERROR_MESSAGE });
    return createPersistedStore(name, schema, initialState, showSaveError);
  }

  const emptyCache = { list: null, hasRequestFailed: false };
  return {
    session,
    areas: defineStore('areas', areasSchema, { areas: [], primaryId: null, selectedId: null }),
    followed: defineStore('followed', companiesSchema, { companies: [] }),
    seenCompanies: defineStore('seenCompanies', companiesSchema, { companies: [] }),
    alertSettings: defineStore('alertSettings', alertSettingsSchema, {
      isEveningEnabled: false,
      eveningTime: '20:00',
      isChangesEnabled: false,
      sectors: SELECTABLE_SECTORS.filter((sector) => sector !== 'freight'),
    }),
    changeLog: defineStore('changeLog', changeLogSchema, {
      cursor: null,
      areaKeys: [],
      sentAlertIds: [],
    }),
    entitlement: defineStore('entitlement', entitlementSchema, {
      trialStartMs: null,
      hasPurchase: false,
    }),
    meta: defineStore('meta', metaSchema, { firstOpenDay: null }),
    trip: defineStore('trip', tripSchema, { trip: null }),
    strikes: defineStore('strikes', createCachedListSchema(strikeListSchema), emptyCache),
    schools: defineStore('schools', createCachedListSchema(schoolStrikeListSchema), emptyCache),
  };
}

export type Stores = ReturnType<typeof createStores>;

export function listPersistedStores({ session, ...persistedStores }: Stores) {
  return Object.values(persistedStores);
}

function resetStore<State>(store: {
  getInitialState(): State;
  setState(state: State): void;
}): void {
  store.setState(store.getInitialState());
}

/** Erases the user's choices. The purchase, the used trial and the public lists stay. */
export function resetUserData(stores: Stores): void {
  resetStore(stores.followed);
  resetStore(stores.seenCompanies);
  resetStore(stores.alertSettings);
  resetStore(stores.changeLog);
  resetStore(stores.trip);
  resetStore(stores.areas);
}
