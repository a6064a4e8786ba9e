/** Reads the planners' inputs from the stores. */
import { getUsableAreas } from '@/core/areas';
import { getAccessEndMs, hasPaidFeatures } from '@/core/entitlement';
import type { Stores } from '@/core/stores/createStores';
import { getStrikes } from '@/core/strikes/strike';
import { toRomeTime, type RomeTime } from '@/lib/romeTime';

import type { AlertAudience } from './alertEntries';
import { planEveningAlerts, type EveningAlert } from './eveningAlerts';

export function getAlertAudience(stores: Stores, now: RomeTime): AlertAudience {
  const isUnlocked = hasPaidFeatures(stores.entitlement.getState(), now.epochMs);
  return {
    areas: getUsableAreas(stores.areas.getState(), isUnlocked),
    followed: stores.followed.getState().companies,
    sectors: stores.alertSettings.getState().sectors,
  };
}

export function areEveningAlertsOn(stores: Stores, now: RomeTime): boolean {
  return (
    stores.alertSettings.getState().isEveningEnabled &&
    hasPaidFeatures(stores.entitlement.getState(), now.epochMs)
  );
}

export function getEveningAlerts(stores: Stores, now: RomeTime): EveningAlert[] {
  if (!areEveningAlertsOn(stores, now)) return [];
  const accessEndMs = getAccessEndMs(stores.entitlement.getState());
  return planEveningAlerts(getStrikes(stores.strikes.getState().list), {
    ...getAlertAudience(stores, now),
    time: stores.alertSettings.getState().eveningTime,
    now,
    accessEnd: Number.isFinite(accessEndMs) ? toRomeTime(accessEndMs) : null,
  });
}
