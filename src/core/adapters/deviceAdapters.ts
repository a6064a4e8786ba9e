import { getCalendars } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';

import type { Billing, Clock, SecureStorage, Services } from '@/core/services/types';
import { ROME_ZONE } from '@/lib/romeTime';

import { createCalendarGateway } from './calendarGateway';
import { createPushGateway } from './pushGateway';

const clock: Clock = {
  getTime: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? ROME_ZONE,
};

/** No billing vendor is connected. docs/phone-builds.md describes how to connect one. */
const unavailableBilling: Billing = {
  getProduct: async () => null,
  purchase: async () => ({ outcome: 'storeUnavailable' }),
  restore: async () => ({ outcome: 'storeUnavailable' }),
  currentEntitlement: async () => null,
};

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  // With the default, WHEN_UNLOCKED, the background task cannot read on a locked iPhone.
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
};

export type DeviceAdapters = Pick<
  Services,
  'clock' | 'billing' | 'push' | 'calendar' | 'secureStorage'
>;

export function createDeviceAdapters(): DeviceAdapters {
  return {
    clock,
    billing: unavailableBilling,
    push: createPushGateway(),
    calendar: createCalendarGateway(clock),
    secureStorage,
  };
}
