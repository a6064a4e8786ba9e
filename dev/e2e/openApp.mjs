import assert from 'node:assert/strict';

import { buildPreviewUrl, launchBrowser, openPhonePage } from '../scripts/lib/browser.mjs';
import { FIXED_TIME } from '../sources/fixedContent.mjs';

const apiUrl = process.env.E2E_API_URL;
const appUrl = process.env.E2E_APP_URL;

/**
 * Opens the app against the server that holds FIXED_CONTENT, and resolves to the Playwright page.
 * The test `testContext` fails when the page reports an error.
 */
export async function openApp(testContext, { path = '/', storage, presets } = {}) {
  assert.ok(appUrl, 'E2E_APP_URL is not set. Run: npm run test:e2e');
  const browser = await launchBrowser();
  testContext.after(() => browser.close());
  const { page, errors } = await openPhonePage(browser, { appUrl, storage });
  testContext.after(() => assert.deepEqual(errors, []));
  await page.goto(buildPreviewUrl(appUrl, path, { time: FIXED_TIME, api: apiUrl, ...presets }));
  return page;
}
