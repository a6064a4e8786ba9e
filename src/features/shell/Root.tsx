import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { RuntimeContext } from '@/core/hooks';
import type { Runtime } from '@/core/runtime';

void preventAutoHideAsync();

const routes = require.context('../../app', true, /\.tsx$/);

export function Root({ runtime }: { runtime: Runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeContext>
  );
}
