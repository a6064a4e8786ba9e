// Starts the stand-in sources, the API, the fixture API and Expo. Arguments go to `expo start`.
import { env as environment } from 'node:process';
import { parseArgs } from 'node:util';

import { require } from 'tsx/cjs/api';

import { startFixtureApi } from '../fixture-api/server.mjs';
import { getCalendarContent } from '../sources/calendarContent.mjs';
import { getToday } from '../sources/days.mjs';
import { startSources } from '../sources/server.mjs';
import { runFlaskCommand, startFlask } from './lib/backend.mjs';
import { checkPrerequisites, createTemporaryDatabase, ensureDatabase } from './lib/database.mjs';
import { findFreePort } from './lib/http.mjs';
import { runScript, ScriptError } from './lib/lifecycle.mjs';
import { DEV_DIRECTORY, EXPO_PATH } from './lib/paths.mjs';
import { startProcess } from './lib/processes.mjs';

const { DATABASE_URL, MINISTRY_URL, SCHOOLS_URL, PORT } = environment;
const API_PORT = Number(PORT || 8000);
const FIXTURE_API_PORT = API_PORT + 1;
const REFRESH_INTERVAL_MS = 3_600_000;
// A phone reaches both APIs over the local network.
const HOST = '0.0.0.0';

function selectDatabase() {
  if (DATABASE_URL) return DATABASE_URL;
  // In one database, the rows of each source would mark those of the other as removed.
  return MINISTRY_URL || SCHOOLS_URL ? createTemporaryDatabase() : ensureDatabase('paletta_dev');
}

/** A failed refresh is a state that the app shows, so it does not stop the launcher. */
function refreshSources(env) {
  // --force accepts edited stand-in rows. A database that the user named keeps its protection.
  const args = DATABASE_URL ? ['refresh'] : ['refresh', '--force'];
  return runFlaskCommand(args, env).catch((error) => console.error(error.message));
}

async function startApi() {
  const standInUrls = await startSources(getCalendarContent);
  const env = {
    DATABASE_URL: selectDatabase(),
    MINISTRY_URL: MINISTRY_URL || standInUrls.MINISTRY_URL,
    SCHOOLS_URL: SCHOOLS_URL || standInUrls.SCHOOLS_URL,
  };
  console.log('Migrating the database and importing the strike lists...');
  await runFlaskCommand(['db', 'upgrade'], env);
  await refreshSources(env);
  setInterval(() => refreshSources(env), REFRESH_INTERVAL_MS);
  const stdio = ['ignore', 'inherit', 'inherit'];
  return startFlask(env, { host: HOST, port: API_PORT, args: ['--reload'], stdio });
}

async function findExpoPort(args) {
  const options = { port: { type: 'string', short: 'p', default: '8081' } };
  const { values } = parseArgs({ args, options, strict: false });
  return findFreePort({ host: HOST, port: Number(values.port) });
}

function startExpo(args) {
  return startProcess(EXPO_PATH, ['start', '--dev-client', ...args], {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
      EXPO_PUBLIC_API_PORT: API_PORT,
      EXPO_PUBLIC_FIXTURE_API_PORT: FIXTURE_API_PORT,
    },
  });
}

await runScript(async () => {
  const expoArgs = process.argv.slice(2);
  checkPrerequisites();
  const expoPort = await findExpoPort(expoArgs);
  const { buildDefaultLists } = require('../fixture-api/defaultLists.ts', import.meta.url);
  const fixtureApi = await startFixtureApi(() => buildDefaultLists(getToday()), {
    host: HOST,
    port: FIXTURE_API_PORT,
  });
  const api = await startApi();
  console.log(`
Open the app at http://localhost:${expoPort}. The first load builds it, which can take a minute.
API: ${api.url}/strikes    Fixture API: ${fixtureApi.url}/ok/strikes    Stop: Ctrl-C
`);
  const expo = startExpo(expoArgs);
  const { exitCode } = await Promise.race([api.completion, expo.completion]);
  if (exitCode) throw new ScriptError(`Flask or Expo exited with code ${exitCode}.`);
});
