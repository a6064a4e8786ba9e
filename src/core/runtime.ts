import { createQueue } from '@/lib/createQueue';
import { addDays } from '@/lib/days';
import { toRomeTime, type RomeTime } from '@/lib/romeTime';

import { collectCompletedPurchase, loadPurchase } from './purchases';
import type { Services } from './services/types';
import { createStores, listPersistedStores, type Stores } from './stores/createStores';
import { createListFetcher } from './sync/createListFetcher';
import { recordSeenCompanies } from './sync/recordSeenCompanies';
import { scheduleEveningAlerts } from './sync/scheduleEveningAlerts';
import { sendChangeAlerts } from './sync/sendChangeAlerts';
import { updateWidget } from './sync/updateWidget';

/** The app without its screens. The screens, the background task and the widget share one. */
export interface Runtime {
  services: Services;
  stores: Stores;
  /** Reads the stored state, once. */
  loadState(): Promise<void>;
  /** Reads the clock into the session store. */
  updateTime(): RomeTime;
  /** Loads, fetches, alerts and re-plans. Resolves to whether the transport list was fetched. */
  runSync(): Promise<boolean>;
  /** Brings the evening alerts and the widget in line with the stores. */
  replanAlertsAndWidget(): Promise<void>;
}

/** A step that fails is retried by the next sync, and must not stop the steps after it. */
function logFailure(stepName: string): (error: unknown) => void {
  return (error) => console.warn(`${stepName} failed:`, error);
}

export function createRuntime(services: Services): Runtime {
  const { api, clock, push, widget } = services;
  const stores = createStores(toRomeTime(clock.getTime()));
  const { session } = stores;
  const enqueueTask = createQueue();
  const fetchStrikes = createListFetcher(stores.strikes, () => api.getStrikes());
  const fetchSchoolStrikes = createListFetcher(stores.schools, () =>
    api.getSchoolStrikes(addDays(session.getState().now.day, -1)),
  );
  let loading: Promise<void> | undefined;

  function updateTime(): RomeTime {
    const now = toRomeTime(clock.getTime());
    session.setState({ now });
    return now;
  }

  async function readStoredState(): Promise<void> {
    await Promise.all(listPersistedStores(stores).map((store) => store.loadState()));
    await loadPurchase({ services, stores }).catch(logFailure('loadPurchase'));
    session.setState({ isLoaded: true });
  }

  function loadState(): Promise<void> {
    return (loading ??= readStoredState());
  }

  function replanAlertsAndWidget(): Promise<void> {
    return enqueueTask(async () => {
      const now = updateTime();
      await scheduleEveningAlerts(push, stores, now).catch(logFailure('scheduleEveningAlerts'));
      await updateWidget(widget, stores, now).catch(logFailure('updateWidget'));
    });
  }

  async function countRequest(fetchList: () => Promise<boolean>): Promise<boolean> {
    session.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
    const hasSucceeded = await fetchList();
    session.setState(({ requestCount }) => ({ requestCount: requestCount - 1 }));
    return hasSucceeded;
  }

  async function runSync(): Promise<boolean> {
    await loadState();
    updateTime();
    const [hasFetchedStrikes] = await Promise.all([
      countRequest(fetchStrikes),
      countRequest(fetchSchoolStrikes),
      collectCompletedPurchase({ services, stores }).catch(logFailure('collectCompletedPurchase')),
    ]);
    if (hasFetchedStrikes) {
      recordSeenCompanies(stores);
      await enqueueTask(() => sendChangeAlerts(services, stores, updateTime())).catch(
        logFailure('sendChangeAlerts'),
      );
    }
    await replanAlertsAndWidget();
    // The system can suspend a background task as soon as it resolves.
    await Promise.all(listPersistedStores(stores).map((store) => store.flushWrites()));
    return hasFetchedStrikes;
  }

  return { services, stores, loadState, updateTime, runSync, replanAlertsAndWidget };
}
