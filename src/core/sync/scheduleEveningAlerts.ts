import { areEveningAlertsOn, getEveningAlerts } from '@/core/alerts/alertState';
import type { PushGateway } from '@/core/services/types';
import type { Stores } from '@/core/stores/createStores';
import { toEpochMs, type RomeTime } from '@/lib/romeTime';

/** Makes the system's pending alerts equal to the plan. */
export async function scheduleEveningAlerts(
  push: PushGateway,
  stores: Stores,
  now: RomeTime,
): Promise<void> {
  // With no list, an empty plan would mean "unknown", not "no strikes".
  if (stores.strikes.getState().list === null && areEveningAlertsOn(stores, now)) return;

  const alerts = getEveningAlerts(stores, now);
  // Android delivers alarms late, so one that was due earlier today can still be pending.
  const alertsSinceMidnight = getEveningAlerts(stores, { ...now, minute: 0 });
  const plannedIds = new Set([...alerts, ...alertsSinceMidnight].map(({ payload }) => payload.id));

  for (const id of await push.getScheduledIds()) {
    if (!plannedIds.has(id)) await push.cancel(id);
  }
  for (const { day, time, payload } of alerts) {
    await push.schedule(toEpochMs(day, time), payload);
  }
}
