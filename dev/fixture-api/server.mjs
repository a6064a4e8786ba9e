// Serves given lists in the API's shapes, without a database. The first path segment is the
// switch: /ok/strikes answers normally, /error/strikes answers 500. See RESPONDERS.
import { setTimeout as sleep } from 'node:timers/promises';

import { createJsonResponse, startHttpServer } from '../scripts/lib/http.mjs';
import { addDays } from '../sources/days.mjs';

const SLOW_DELAY_MS = 4000;
/** Longer than the app's request timeout. */
const TIMEOUT_DELAY_MS = 60_000;

function createErrorResponse(code, status, message) {
  return createJsonResponse({ code, status, message, parameter: null }, code);
}

const RESPONDERS = new Map([
  ['ok', (response) => response],
  ['slow', (response) => sleep(SLOW_DELAY_MS, response)],
  ['timeout', (response) => sleep(TIMEOUT_DELAY_MS, response)],
  ['error', () => createErrorResponse(500, 'Internal Server Error', 'The error switch is on.')],
  ['empty', (response) => ({ ...response, body: '' })],
  ['malformed', (response) => ({ ...response, body: response.body.slice(0, -10) })],
]);

function selectSince(list, dateField, since) {
  return { ...list, strikes: list.strikes.filter((strike) => strike[dateField] >= since) };
}

function getBody(resource, since, { strikeList, schoolList }) {
  const { listDate } = strikeList.snapshot;
  switch (resource) {
    case 'strikes':
      return selectSince(strikeList, 'endDate', since ?? (listDate ? addDays(listDate, -1) : ''));
    case 'schools':
      return selectSince(schoolList, 'date', since ?? '');
    case 'changes':
      return { cursor: strikeList.cursor, new: [], updated: [], cancelled: [], removed: [] };
    default:
      return null;
  }
}

/**
 * `getLists` returns `{ strikeList, schoolList }`, the bodies of /strikes and /schools, for each
 * request. Resolves to `{ url, stop }`; the app's API address is `url` plus a switch.
 */
export function startFixtureApi(getLists, listenOptions) {
  return startHttpServer(({ pathname, searchParams }) => {
    const [, switchName, resource] = pathname.split('/');
    const body = getBody(resource, searchParams.get('since'), getLists());
    if (!body || !RESPONDERS.has(switchName)) {
      const message = `Request /{${[...RESPONDERS.keys()]}}/{strikes,schools,changes}.`;
      return createErrorResponse(404, 'Not Found', message);
    }
    return RESPONDERS.get(switchName)(createJsonResponse(body));
  }, listenOptions);
}
