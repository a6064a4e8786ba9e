// Exports the dev entry for the web and opens it in Chromium.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from 'playwright-core';

import { OFFLINE_EXPO_ENV } from './expo.mjs';
import { startHttpServer } from './http.mjs';
import { ScriptError } from './lifecycle.mjs';
import { DEV_DIRECTORY, EXPO_PATH } from './paths.mjs';
import { runProcess } from './processes.mjs';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CONTENT_TYPES = { '.js': 'text/javascript', '.css': 'text/css' };

/** The screen height and safe-area insets, in points, of a phone of each width. */
export const PHONES = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
};

export function exportPreview(exportDirectory) {
  const args = ['export', '--platform=web', '--no-minify', `--output-dir=${exportDirectory}`];
  return runProcess(EXPO_PATH, args, { cwd: DEV_DIRECTORY, env: OFFLINE_EXPO_ENV });
}

/** Serves the exported files, and index.html for every route. Resolves to the server's URL. */
export async function servePreview(exportDirectory) {
  const indexHtml = await readFile(path.join(exportDirectory, 'index.html')).catch(() => {
    throw new ScriptError(`${exportDirectory} holds no export. Run without --skip-export.`);
  });
  const server = await startHttpServer(({ pathname }) =>
    readFile(path.join(exportDirectory, pathname)).then(
      (body) => ({ contentType: CONTENT_TYPES[path.extname(pathname)], body }),
      () => ({ contentType: 'text/html', body: indexHtml }),
    ),
  );
  return server.url;
}

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : process.env.PATH.split(path.delimiter).flatMap((directory) =>
        CHROMIUM_NAMES.map((name) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new ScriptError('Install Chromium, or set CHROMIUM_PATH to it.');
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

/**
 * Opens a blank page with a phone's metrics. `storage` maps AsyncStorage keys to strings or JSON
 * values. `errors` collects uncaught exceptions and console errors.
 */
export async function openPhonePage(browser, { appUrl, width = 390, storage = {}, ...options }) {
  const { height, insets } = PHONES[width];
  const localStorage = Object.entries(storage).map(([name, value]) => ({
    name,
    value: typeof value === 'string' ? value : JSON.stringify(value),
  }));
  const context = await browser.newContext({
    viewport: { width, height },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs each failed request, and several states consist of one.
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
  });
  return { page, errors };
}

/** `presets` are the query parameters of dev/preview/presets.ts. */
export function buildPreviewUrl(appUrl, routePath, presets) {
  const url = new URL(routePath, appUrl);
  for (const [name, value] of Object.entries({ panel: 'hidden', ...presets })) {
    url.searchParams.set(name, value);
  }
  return url.href;
}
