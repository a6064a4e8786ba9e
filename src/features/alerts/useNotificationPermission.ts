import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/core/hooks';
import type { PermissionStatus } from '@/core/services/types';

/** Follows the permission, which the user can change in the system's settings at any time. */
export function useNotificationPermission() {
  const { services, replanAlertsAndWidget } = useRuntime();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readPermission = () => void services.push.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [services]);

  async function requestPermission(): Promise<void> {
    setPermission(await services.push.register());
    // iOS refuses to schedule before the permission is granted.
    await replanAlertsAndWidget();
  }

  return { permission, requestPermission };
}
