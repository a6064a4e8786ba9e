import { getAlertAudience } from '@/core/alerts/alertState';
import { planChangeAlerts } from '@/core/alerts/changeAlerts';
import type { Area } from '@/core/areas';
import { hasPaidFeatures } from '@/core/entitlement';
import type { Services } from '@/core/services/types';
import type { Stores } from '@/core/stores/createStores';
import { getStrikes } from '@/core/strikes/strike';
import type { RomeTime } from '@/lib/romeTime';

function getAreaKey({ id, region, province }: Area): string {
  return `${id}|${region}|${province}`;
}

/** Alerts about what changed up to the cached list, and only then advances the stored cursor. */
export async function sendChangeAlerts(
  { api, push }: Services,
  stores: Stores,
  now: RomeTime,
): Promise<void> {
  const { list } = stores.strikes.getState();
  if (list === null) return;
  const { cursor, areaKeys, sentAlertIds } = stores.changeLog.getState();
  const audience = getAlertAudience(stores, now);
  const isEnabled =
    stores.alertSettings.getState().isChangesEnabled &&
    hasPaidFeatures(stores.entitlement.getState(), now.epochMs);

  if (isEnabled && cursor !== null && cursor !== list.cursor) {
    const changes = await api.getChanges(cursor);
    // A refresh between the two requests, or a cache, made them disagree. The next sync retries.
    if (changes.cursor !== list.cursor) return;

    const areas = audience.areas.filter((area) => areaKeys.includes(getAreaKey(area)));
    const alerts = planChangeAlerts(getStrikes(list), changes, { ...audience, areas }, now);
    for (const alert of alerts.filter(({ id }) => !sentAlertIds.includes(id))) {
      await push.schedule(null, alert);
      stores.changeLog.setState((log) => ({ sentAlertIds: [...log.sentAlertIds, alert.id] }));
    }
  }
  stores.changeLog.setState({
    cursor: list.cursor,
    areaKeys: audience.areas.map(getAreaKey),
    sentAlertIds: [],
  });
}
