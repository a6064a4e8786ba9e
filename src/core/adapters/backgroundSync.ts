import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Runtime } from '@/core/runtime';

const TASK_NAME = 'paletta.sync';
const INTERVAL_MINUTES = 6 * 60;

/** Call at the entry's module scope: a background launch mounts no component. */
export function registerBackgroundSync(runtime: Pick<Runtime, 'runSync'>): void {
  defineTask(TASK_NAME, async () =>
    (await runtime.runSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch((error: unknown) => {
    console.error(`registerTaskAsync failed for taskName=${TASK_NAME}`, error);
  });
}
