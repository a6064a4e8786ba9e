// Renders the scenarios of dev/screenshots/scenarios. See docs/development.md for the options.
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { captureScenario } from '../screenshots/capture.mjs';
import { loadLists } from '../screenshots/lists.mjs';
import { exportPreview, launchBrowser, PHONES, servePreview } from './lib/browser.mjs';
import { checkPrerequisites } from './lib/database.mjs';
import { addCleanup, runScript, ScriptError } from './lib/lifecycle.mjs';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './lib/paths.mjs';

const SCENARIO_DIRECTORY = path.join(DEV_DIRECTORY, 'screenshots/scenarios');
const THEMES = ['light', 'dark'];
const WIDTHS = Object.keys(PHONES);
const CONCURRENT_PAGE_COUNT = 3;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string', multiple: true, default: THEMES },
      width: { type: 'string', multiple: true, default: WIDTHS },
      output: { type: 'string', default: 'artifacts/screenshots' },
      'full-length': { type: 'boolean', default: false },
      'skip-export': { type: 'boolean', default: false },
    },
  });
  for (const [name, choices] of Object.entries({ theme: THEMES, width: WIDTHS })) {
    const invalidValue = values[name].find((value) => !choices.includes(value));
    if (invalidValue) throw new ScriptError(`--${name}=${invalidValue} is not one of ${choices}.`);
  }
  return { ...values, output: path.resolve(ROOT_DIRECTORY, values.output), filters: positionals };
}

/** Loads the scenarios whose name contains one of `filters`, or all without a filter. */
async function loadScenarios(filters) {
  const modules = await Promise.all(
    (await readdir(SCENARIO_DIRECTORY))
      .filter((name) => name.endsWith('.mjs'))
      .map((name) => import(pathToFileURL(path.join(SCENARIO_DIRECTORY, name)))),
  );
  const scenarios = modules
    .flatMap((module) => module.default)
    .filter(({ name }) => filters.length === 0 || filters.some((text) => name.includes(text)));
  if (scenarios.length === 0) throw new ScriptError(`No scenario name contains: ${filters}.`);
  return scenarios;
}

function listCaptures(scenarios, options) {
  return scenarios.flatMap((scenario) =>
    options.theme.flatMap((theme) =>
      options.width.map((width) => ({
        scenario,
        theme,
        width: Number(width),
        isFullLength: options['full-length'] || scenario.isFullLength,
        filePath: path.join(options.output, `${scenario.name}.${theme}.${width}.png`),
      })),
    ),
  );
}

/** Takes captures from the shared iterator until none is left. Resolves to the failure count. */
async function runCaptures(captures, browser, appUrl) {
  let failureCount = 0;
  for (const capture of captures) {
    const errors = await captureScenario(browser, appUrl, capture);
    console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} ${path.basename(capture.filePath)}`);
    for (const error of new Set(errors)) console.error(error);
    if (errors.length > 0) failureCount += 1;
  }
  return failureCount;
}

await runScript(async () => {
  const options = parseOptions();
  const captures = listCaptures(await loadScenarios(options.filters), options);
  checkPrerequisites();
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  const exportDirectory = path.join(options.output, '.export');
  await mkdir(options.output, { recursive: true });
  await Promise.all([loadLists(), options['skip-export'] || exportPreview(exportDirectory)]);
  const appUrl = await servePreview(exportDirectory);

  const queue = captures.values();
  const failureCounts = await Promise.all(
    Array.from({ length: CONCURRENT_PAGE_COUNT }, () => runCaptures(queue, browser, appUrl)),
  );
  const failureCount = failureCounts.reduce((sum, count) => sum + count);
  if (failureCount > 0) throw new ScriptError(`${failureCount} of ${captures.length} failed.`);
  console.log(`Wrote ${captures.length} screenshots to ${options.output}`);
});
