import { addEventListener as addConnectionListener } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Runtime } from '@/core/runtime';

const MS_PER_MINUTE = 60_000;

type Unsubscribe = () => void;

/** The app's one timer. It fires as the minute changes, and syncs at Rome midnight. */
function startMinuteTick({ services, stores, updateTime, runSync }: Runtime): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(handleTick, MS_PER_MINUTE - (services.clock.getTime() % MS_PER_MINUTE));
  }
  function handleTick(): void {
    const previousDay = stores.session.getState().now.day;
    if (updateTime().day !== previousDay) void runSync();
    scheduleTick();
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

function syncOnForeground({ runSync }: Runtime): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void runSync();
  });
  return () => subscription.remove();
}

function syncOnReconnect({ stores, runSync }: Runtime): Unsubscribe {
  return addConnectionListener(({ isConnected }) => {
    const wasOnline = stores.session.getState().isOnline;
    const isOnline = isConnected !== false;
    stores.session.setState({ isOnline });
    if (isOnline && !wasOnline) void runSync();
  });
}

function replanOnChange({ stores, replanAlertsAndWidget, runSync }: Runtime): Unsubscribe[] {
  const replanIfLoaded = () => stores.session.getState().isLoaded && void replanAlertsAndWidget();
  return [
    ...[stores.areas, stores.followed, stores.alertSettings, stores.entitlement].map((store) =>
      store.subscribe(replanIfLoaded),
    ),
    // A new area's change alerts start from the next sync, so that should be now.
    stores.areas.subscribe(({ areas }, previous) => {
      if (stores.session.getState().isLoaded && areas !== previous.areas) void runSync();
    }),
  ];
}

async function recordFirstOpenDay({ stores, loadState, updateTime }: Runtime): Promise<void> {
  await loadState();
  if (stores.meta.getState().firstOpenDay === null) {
    stores.meta.setState({ firstOpenDay: updateTime().day });
  }
}

/** Keeps the clock, the lists, the alerts and the widget current while screens are mounted. */
export function startForegroundSync(runtime: Runtime): Unsubscribe {
  void runtime.runSync();
  void recordFirstOpenDay(runtime);
  const subscriptions = [
    startMinuteTick(runtime),
    syncOnForeground(runtime),
    syncOnReconnect(runtime),
    ...replanOnChange(runtime),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
