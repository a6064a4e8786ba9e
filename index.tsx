import { registerRootComponent } from 'expo';

import { NativeDateTimeField } from '@/components/NativeDateTimeField';
import { registerBackgroundSync } from '@/core/adapters/backgroundSync';
import { createDeviceAdapters } from '@/core/adapters/deviceAdapters';
import { createApiClient } from '@/core/api/client';
import { createRuntime } from '@/core/runtime';
import { Root } from '@/features/shell/Root';
import { UpgradeBanner } from '@/features/upgrade/UpgradeBanner';
import { createWidgetGateway, registerWidgetHandler } from '@/features/widget';

const baseURL = process.env.EXPO_PUBLIC_API_URL;
if (!baseURL) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Set it, or use `npm run dev`.');
}

const runtime = createRuntime({
  ...createDeviceAdapters(),
  api: createApiClient({ baseURL }),
  widget: createWidgetGateway(),
  AdSlot: UpgradeBanner,
  DateTimeField: NativeDateTimeField,
});

// The system runs both handlers without mounting a component, so they register at module scope.
registerBackgroundSync(runtime);
registerWidgetHandler(runtime);

registerRootComponent(() => <Root runtime={runtime} />);
