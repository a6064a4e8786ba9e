import axios, { type AxiosAdapter, getAdapter } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { toEpochMs } from '@/lib/romeTime';

import {
  type BillingOutcome,
  FAKE_PRODUCT,
  FAKE_PURCHASE_TOKEN,
  FakeBilling,
} from '../services/FakeBilling';
import { FakeClock } from '../services/FakeClock';
import type { Presets } from './presets';

/** `server` is the real API. The others are the switches of the fixture API. */
export const DATA_SOURCES = [
  'server',
  'ok',
  'slow',
  'timeout',
  'error',
  'empty',
  'malformed',
] as const;

export type DataSource = (typeof DATA_SOURCES)[number];

/** `npm run dev` starts both APIs on the machine that runs Metro. */
function buildLocalUrl(port: string): string {
  const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${metroHost ?? 'localhost'}`).hostname}:${port}`;
}

/** The stand-ins that the dev panel changes while the app runs. */
export class Controls {
  readonly clock = new FakeClock(Date.now());
  readonly billing = new FakeBilling();
  readonly serverUrl: string;
  dataSource: DataSource = 'server';

  constructor(presets: Presets, deviceTimeZone: string) {
    this.serverUrl = presets.api ?? buildLocalUrl(process.env.EXPO_PUBLIC_API_PORT ?? '8000');
    this.clock.timeZone = presets.timeZone ?? deviceTimeZone;
    this.clock.start();
    if (presets.time)
      this.clock.setTime(toEpochMs(presets.time.slice(0, 10), presets.time.slice(11)));
    if (presets.billing) this.setBillingOutcome(presets.billing);
    if (presets.purchased) this.billing.entitlementToken = FAKE_PURCHASE_TOKEN;
  }

  setBillingOutcome(outcome: BillingOutcome): void {
    this.billing.purchaseOutcome = outcome;
    this.billing.restoreOutcome = outcome;
    this.billing.product = outcome === 'storeUnavailable' ? null : FAKE_PRODUCT;
  }

  setDataSource(dataSource: DataSource): void {
    this.dataSource = dataSource;
  }

  /** Sends each request to the selected data source. */
  readonly sendRequest: AxiosAdapter = (config) => {
    const fixtureUrl = buildLocalUrl(process.env.EXPO_PUBLIC_FIXTURE_API_PORT ?? '8001');
    const baseURL =
      this.dataSource === 'server' ? this.serverUrl : `${fixtureUrl}/${this.dataSource}`;
    return getAdapter(axios.defaults.adapter)({ ...config, baseURL });
  };
}
