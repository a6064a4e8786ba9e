import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApiClient } from '@/core/api/client';
import { createRuntime } from '@/core/runtime';
import { Root } from '@/features/shell/Root';
import { UpgradeBanner } from '@/features/upgrade/UpgradeBanner';

import { createBrowserPlatform } from './preview/browserPlatform';
import { Controls } from './preview/Controls';
import { DevFrame } from './preview/DevFrame';
import { createPhonePlatform } from './preview/phonePlatform';
import { parsePresets } from './preview/presets';
import { SafeAreaFrame } from './preview/SafeAreaFrame';
import { FakeAdSlot } from './services/FakeAdSlot';

const isBrowser = Platform.OS === 'web';
const presets = parsePresets(isBrowser ? window.location.search : '');
const platform = isBrowser ? createBrowserPlatform(presets) : createPhonePlatform();
const controls = new Controls(presets, platform.timeZone);

const runtime = createRuntime({
  ...platform.services,
  api: createApiClient({ baseURL: controls.serverUrl, adapter: controls.sendRequest }),
  clock: controls.clock,
  billing: controls.billing,
  AdSlot: presets.banner === 'upgrade' ? UpgradeBanner : FakeAdSlot,
});
platform.registerHandlers(runtime);

function DevApp() {
  const app = <Root runtime={runtime} />;
  if (presets.panel === 'hidden') return <SafeAreaFrame>{app}</SafeAreaFrame>;
  return (
    <DevFrame controls={controls} runtime={runtime}>
      {app}
    </DevFrame>
  );
}

registerRootComponent(DevApp);
