// Runs dev/e2e/*.e2e.mjs against the exported dev entry and the real server.
// Arguments go to `node --test`.
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FIXED_CONTENT } from '../sources/fixedContent.mjs';
import { startTemporaryBackend } from './lib/backend.mjs';
import { exportPreview, findChromium, servePreview } from './lib/browser.mjs';
import { checkPrerequisites } from './lib/database.mjs';
import { addCleanup, runScript } from './lib/lifecycle.mjs';
import { DEV_DIRECTORY } from './lib/paths.mjs';
import { runProcess } from './lib/processes.mjs';

const TEST_DIRECTORY = path.join(DEV_DIRECTORY, 'e2e');

await runScript(async () => {
  checkPrerequisites();
  const chromiumPath = findChromium();
  const exportDirectory = await mkdtemp(path.join(tmpdir(), 'paletta-e2e-'));
  addCleanup(() => rm(exportDirectory, { recursive: true, force: true }));

  console.log('Exporting the dev entry and starting the server...');
  const [backend] = await Promise.all([
    startTemporaryBackend(FIXED_CONTENT),
    exportPreview(exportDirectory),
  ]);
  const env = {
    CHROMIUM_PATH: chromiumPath,
    E2E_API_URL: backend.url,
    E2E_APP_URL: await servePreview(exportDirectory),
  };

  const testFiles = (await readdir(TEST_DIRECTORY)).filter((name) => name.endsWith('.e2e.mjs'));
  const args = ['--test', '--test-reporter=spec', ...process.argv.slice(2), ...testFiles];
  await runProcess(process.execPath, args, { cwd: TEST_DIRECTORY, env, stdio: 'inherit' });
});
