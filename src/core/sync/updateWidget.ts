import { getPrimaryArea } from '@/core/areas';
import { getAccessEndMs } from '@/core/entitlement';
import type { WidgetGateway } from '@/core/services/types';
import type { Stores } from '@/core/stores/createStores';
import { planWidgetTimeline } from '@/core/widgetTimeline';
import type { RomeTime } from '@/lib/romeTime';

export function updateWidget(widget: WidgetGateway, stores: Stores, now: RomeTime): Promise<void> {
  const input = {
    cache: stores.strikes.getState(),
    area: getPrimaryArea(stores.areas.getState()),
    followed: stores.followed.getState().companies,
  };
  const accessEndMs = getAccessEndMs(stores.entitlement.getState());
  return widget.update(planWidgetTimeline(input, now, accessEndMs));
}
