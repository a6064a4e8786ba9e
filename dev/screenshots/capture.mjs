// Renders one scenario. docs/development.md lists a scenario's fields.
import { startFixtureApi } from '../fixture-api/server.mjs';
import { buildPreviewUrl, openPhonePage } from '../scripts/lib/browser.mjs';
import { FIXED_TIME } from '../sources/fixedContent.mjs';
import { loadLists, redateLists } from './lists.mjs';

const STEP_TIMEOUT_MS = 20_000;
/** The page counts as settled once its DOM has not changed for this long. */
const SETTLE_MS = 500;
const MAX_SETTLE_MS = 4000;
const MAX_RESIZE_COUNT = 8;
/** The fixture API's switch for each `api` value that is not one itself. */
const SWITCH_ALIASES = { loading: 'timeout', offline: 'ok' };

function waitUntilSettled(page) {
  return page.evaluate(
    async ([settleMs, maxSettleMs]) => {
      await new Promise((resolve) => {
        let timer = setTimeout(resolve, settleMs);
        setTimeout(resolve, maxSettleMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, settleMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      });
      await document.fonts.ready;
    },
    [SETTLE_MS, MAX_SETTLE_MS],
  );
}

/** Makes the viewport taller until nothing scrolls. A virtualized list grows at each step. */
async function expandViewport(page) {
  for (let resizeCount = 0; resizeCount < MAX_RESIZE_COUNT; resizeCount += 1) {
    const hiddenHeight = await page.evaluate(() =>
      Math.max(
        0,
        ...[...document.querySelectorAll('div')]
          .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
          .filter((element) => !element.closest('[aria-hidden="true"]'))
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
    );
    if (hiddenHeight <= 1) return;
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width, height: height + hiddenHeight });
    await waitUntilSettled(page);
  }
}

/** Starts the app once, with its own fixture API, and resolves to the lists that it is served. */
async function launchApp(page, appUrl, scenario) {
  const { path = '/', time = FIXED_TIME, api = 'ok', content, editLists, presets } = scenario;
  const lists = redateLists(await loadLists(content), time.slice(0, 10));
  editLists?.(lists);
  const fixtureApi = await startFixtureApi(() => lists);
  page.once('close', fixtureApi.stop);
  if (api === 'offline') await page.route(`${fixtureApi.url}/**`, (route) => route.abort());

  const apiUrl = `${fixtureApi.url}/${SWITCH_ALIASES[api] ?? api}`;
  const routePath = typeof path === 'function' ? path(lists) : path;
  await page.goto(buildPreviewUrl(appUrl, routePath, { time, api: apiUrl, ...presets }));
  await page.waitForFunction(() => document.body.innerText.trim() !== '');
  if (api !== 'loading') await page.waitForLoadState('networkidle');
  await waitUntilSettled(page);
  if (api === 'offline') await page.context().setOffline(true);
  return lists;
}

async function showScenario(page, appUrl, scenario) {
  if (scenario.cachedAt) {
    await launchApp(page, appUrl, { content: scenario.content, time: scenario.cachedAt });
  }
  const lists = await launchApp(page, appUrl, scenario);
  await scenario.steps?.(page, lists);
  await waitUntilSettled(page);
}

/** Writes the screenshot, also after a failed step. Resolves to the error messages. */
export async function captureScenario(browser, appUrl, capture) {
  const { scenario, theme, width, isFullLength, filePath } = capture;
  const { page, errors } = await openPhonePage(browser, {
    appUrl,
    width,
    storage: scenario.storage,
    colorScheme: theme,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await showScenario(page, appUrl, scenario).catch((error) => errors.push(error.stack));
  if (isFullLength) await expandViewport(page);
  await page.screenshot({ path: filePath });
  await page.context().close();
  const { expectedError } = scenario;
  return errors.filter((error) => !expectedError || !error.includes(expectedError));
}
