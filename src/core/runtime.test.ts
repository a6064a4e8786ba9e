import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  ATM_MILAN,
  buildBusStrike,
  buildStrikeList,
  MILAN,
  NAPLES,
  parseRomeTime,
  TODAY,
  TOMORROW,
} from '@dev/fixtures/builders';
import storageVersion1 from '@dev/fixtures/storageVersion1.json';
import { ALL_ALERTS, createTestRuntime, TRIAL } from '@dev/testing/createTestRuntime';

import { saveArea } from './areas';
import { PURCHASE_TOKEN_KEY } from './purchases';
import { createRuntime } from './runtime';

const stored = { entitlement: TRIAL, alertSettings: ALL_ALERTS };
const newStrike = buildBusStrike('2027-01-20');

/** Returns a trial user's runtime after its first sync, with an ANM strike tomorrow. */
async function createSyncedRuntime() {
  const context = await createTestRuntime({ stored, strikes: [buildBusStrike()] });
  await context.runtime.runSync();
  const publishStrike = (strike) =>
    context.backend.publish([...context.backend.strikes, strike], { new: [strike.id] });
  return { ...context, push: context.services.push, publishStrike };
}

afterEach(() => jest.restoreAllMocks());

it('alerts, re-plans and updates the widget from stored state alone', async () => {
  const { services, push, publishStrike } = await createSyncedRuntime();
  publishStrike(newStrike);
  services.widget.timeline = [];

  await createRuntime(services).runSync();

  expect(push.delivered).toMatchObject([{ title: 'New strike in Naples' }]);
  expect(push.scheduled).toHaveLength(2);
  expect(services.widget.timeline[0]).toMatchObject({ areaLabel: 'Naples', status: 'noStrike' });
});

describe('a failed fetch', () => {
  const faults = ['offline', 'timeout', 'serverError', 'emptyBody', 'malformedBody'];

  it.each(faults)('sends no alert and cancels none: %s', async (fault) => {
    const { backend, services, push } = await createSyncedRuntime();
    backend.publish([], { removed: [backend.strikes[0].id] });
    backend.fault = fault;

    expect(await createRuntime(services).runSync()).toBe(false);

    expect(push.delivered).toEqual([]);
    expect(push.scheduled).toHaveLength(1);
  });

  it('cancels no alert when the cache is lost too', async () => {
    const { backend, services, push } = await createSyncedRuntime();
    await AsyncStorage.setItem('paletta.strikes', '{');
    backend.fault = 'offline';

    await createRuntime(services).runSync();

    expect(push.scheduled).toHaveLength(1);
  });
});

it('keeps the cache when the server has no list yet', async () => {
  const { backend, runtime } = await createSyncedRuntime();
  Object.assign(backend, { strikes: [], snapshot: { ok: false, listDate: null } });

  await runtime.runSync();

  expect(runtime.stores.strikes.getState().list.strikes).toHaveLength(1);
});

it('does not let a slow earlier response replace a newer one', async () => {
  const { runtime, services } = await createTestRuntime({ strikes: [newStrike] });
  let resolveSlowRequest;
  const slowResponse = new Promise((resolve) => (resolveSlowRequest = resolve));
  jest.spyOn(services.api, 'getStrikes').mockReturnValueOnce(slowResponse);

  const slowSync = runtime.runSync();
  await runtime.runSync();
  resolveSlowRequest(buildStrikeList([]));
  await slowSync;

  expect(runtime.stores.strikes.getState().list.strikes).toEqual([newStrike]);
});

describe('change alerts', () => {
  it('announces nothing on the first sync', async () => {
    const { backend, runtime, services } = await createTestRuntime({ stored });
    backend.publish([newStrike], { new: [newStrike.id] });

    await runtime.runSync();

    expect(services.push.delivered).toEqual([]);
  });

  it('announces nothing for a newly added area', async () => {
    const { runtime, push, publishStrike } = await createSyncedRuntime();
    publishStrike(buildBusStrike(TOMORROW, ATM_MILAN));
    runtime.stores.areas.setState((saved) => saveArea(saved, MILAN));

    await runtime.runSync();

    expect(push.delivered).toEqual([]);
  });

  it('fires once across concurrent and later syncs', async () => {
    const { runtime, services, push, publishStrike } = await createSyncedRuntime();
    publishStrike(newStrike);

    await Promise.all([runtime.runSync(), runtime.runSync()]);
    await createRuntime(services).runSync();

    expect(push.delivered).toHaveLength(1);
  });

  it('retries an alert that could not be shown, and repeats no other', async () => {
    const { runtime, push, publishStrike } = await createSyncedRuntime();
    publishStrike(newStrike);
    publishStrike(buildBusStrike('2027-01-21'));
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const schedule = push.schedule.bind(push);
    jest
      .spyOn(push, 'schedule')
      .mockImplementationOnce(schedule)
      .mockRejectedValueOnce(new Error());

    await runtime.runSync();
    await runtime.runSync();

    expect(push.delivered.map(({ body }) => body.slice(0, 6))).toEqual(['Wed 20', 'Thu 21']);
  });

  it('waits while the changes are newer than the list', async () => {
    const { runtime, services, push, publishStrike } = await createSyncedRuntime();
    publishStrike(buildBusStrike(TOMORROW, ATM_MILAN));
    const cachedList = await services.api.getStrikes();
    publishStrike(newStrike);
    jest.spyOn(services.api, 'getStrikes').mockResolvedValueOnce(cachedList);

    await runtime.runSync();
    await runtime.runSync();

    expect(push.delivered).toMatchObject([{ title: 'New strike in Naples' }]);
  });
});

describe('evening alerts', () => {
  it('cancels the alert of a strike that is called off', async () => {
    const { backend, runtime, push } = await createSyncedRuntime();
    backend.strikes[0].status = 'cancelled';

    await runtime.runSync();

    expect(push.scheduled).toEqual([]);
  });

  it('leaves an alert that is overdue but not yet delivered', async () => {
    const { runtime, services, push } = await createSyncedRuntime();
    services.clock.setTime(parseRomeTime(`${TODAY}T20:10`).epochMs);

    await runtime.runSync();

    expect(push.scheduled).toHaveLength(1);
  });

  it.each([
    ['spring', '2027-03-28', '2027-03-29', '2027-03-28T18:00:00Z'],
    ['autumn', '2027-10-31', '2027-11-01', '2027-10-31T19:00:00Z'],
  ])('fires at 20:00 in Rome on the %s clock change', async (_name, day, strikeDay, expected) => {
    const { runtime, services } = await createTestRuntime({
      time: `${day}T01:00`,
      stored: { alertSettings: ALL_ALERTS },
      strikes: [buildBusStrike(strikeDay)],
      configure: ({ secureStorage }) => secureStorage.items.set(PURCHASE_TOKEN_KEY, 'token'),
    });

    await runtime.runSync();

    expect(services.push.scheduled).toMatchObject([{ localAt: Date.parse(expected) }]);
  });
});

describe('stored state', () => {
  it.each(Object.entries(storageVersion1))('loads version 1 of %s whole', async (key, value) => {
    const { runtime } = await createTestRuntime();
    await AsyncStorage.setItem(key, JSON.stringify(value));

    await runtime.loadState();

    expect(runtime.stores[key.replace('paletta.', '')].getState()).toEqual(value.state);
  });

  it.each([
    ['is not JSON', '{"state":'],
    ['has the wrong shape', JSON.stringify({ state: { companies: 7 }, version: 1 })],
  ])('keeps the other stores when one %s', async (_name, value) => {
    const { runtime } = await createTestRuntime();
    await AsyncStorage.setItem('paletta.followed', value);

    await runtime.loadState();

    expect(runtime.stores.followed.getState().companies).toEqual([]);
    expect(runtime.stores.areas.getState().areas).toEqual([NAPLES]);
  });

  it('keeps a purchase while secure storage cannot be read', async () => {
    const entitlement = { trialStartMs: null, hasPurchase: true };
    const { runtime, services } = await createTestRuntime({ stored: { entitlement } });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));

    await runtime.loadState();

    expect(runtime.stores.entitlement.getState().hasPurchase).toBe(true);
  });

  it('reports a failed save', async () => {
    const { runtime } = await createSyncedRuntime();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    runtime.stores.alertSettings.setState({ eveningTime: '19:00' });
    await runtime.stores.alertSettings.flushWrites();

    expect(runtime.stores.session.getState().message).toMatch(/Couldn’t save/);
  });
});
