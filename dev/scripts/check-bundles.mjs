// Checks the contents and size of the production bundles, and that they need an HTTPS address.
import assert from 'node:assert/strict';

import { exportBundles, MAX_BUNDLE_BYTES, measureBundles } from './lib/bundles.mjs';
import { runScript } from './lib/lifecycle.mjs';

const EXPECTED_FONT_NAMES = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'MaterialDesignIcons',
];

function printBundle({ platform, byteCount, isBytecode, fontNames }) {
  const size = `${(byteCount / 1e6).toFixed(2)} MB of ${isBytecode ? 'bytecode' : 'JavaScript'}`;
  console.log(`${platform}: ${size}, fonts: ${fontNames.join(', ')}`);
}

function checkBundle({ platform, byteCount, modulePaths, fontNames }) {
  // Proves the path format that the dev/ filter relies on.
  assert(
    modulePaths.includes('/src/core/runtime.ts'),
    `${platform}: /src/core/runtime.ts is absent`,
  );
  const devPaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
  assert.deepEqual(devPaths, [], `${platform}: the bundle holds dev/ modules: ${devPaths}`);
  assert.deepEqual(fontNames, EXPECTED_FONT_NAMES);
  assert(
    byteCount <= MAX_BUNDLE_BYTES,
    `${platform}: byteCount=${byteCount} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
  );
}

await runScript(async () => {
  for (const apiUrl of ['', 'http://api.example.org']) {
    await assert.rejects(exportBundles(apiUrl), /EXPO_PUBLIC_API_URL=.* is not an HTTPS URL/);
  }
  const bundles = await measureBundles();
  bundles.forEach(printBundle);
  bundles.forEach(checkBundle);
});
