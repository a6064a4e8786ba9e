import { mkdtempSync, realpathSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addCleanup } from './lifecycle.mjs';

export const OFFLINE_EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Creates a directory for Expo's output that is deleted when the script exits. */
export function createTemporaryDirectory() {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'paletta-expo-')));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
