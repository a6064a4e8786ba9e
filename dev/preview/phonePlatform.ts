import { NativeDateTimeField } from '@/components/NativeDateTimeField';
import { registerBackgroundSync } from '@/core/adapters/backgroundSync';
import { createDeviceAdapters } from '@/core/adapters/deviceAdapters';
import { createWidgetGateway, registerWidgetHandler } from '@/features/widget';

import type { DevPlatform } from './devPlatform';

export function createPhonePlatform(): DevPlatform {
  const adapters = createDeviceAdapters();
  return {
    services: { ...adapters, widget: createWidgetGateway(), DateTimeField: NativeDateTimeField },
    timeZone: adapters.clock.getTimeZone(),
    registerHandlers(runtime) {
      registerBackgroundSync(runtime);
      registerWidgetHandler(runtime);
    },
  };
}
