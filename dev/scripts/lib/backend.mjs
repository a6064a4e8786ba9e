// Runs the real server. `env` holds DATABASE_URL, MINISTRY_URL and SCHOOLS_URL.
import { setTimeout as sleep } from 'node:timers/promises';

import { startSources } from '../../sources/server.mjs';
import { createTemporaryDatabase } from './database.mjs';
import { findFreePort } from './http.mjs';
import { ScriptError } from './lifecycle.mjs';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths.mjs';
import { runProcess, startProcess } from './processes.mjs';

const FLASK_ARGUMENTS = ['-m', 'flask', '--app', 'paletta.app'];
const STARTUP_TIMEOUT_MS = 60_000;

export function runFlaskCommand(args, env) {
  return runProcess(PYTHON_PATH, [...FLASK_ARGUMENTS, ...args], { cwd: SERVER_DIRECTORY, env });
}

/** Resolves to `{ url, completion, stop }` once the API answers. */
export async function startFlask(env, { host = '127.0.0.1', port, args = [], stdio } = {}) {
  const freePort = await findFreePort({ host, port });
  const flask = startProcess(
    PYTHON_PATH,
    [...FLASK_ARGUMENTS, 'run', `--host=${host}`, `--port=${freePort}`, ...args],
    { cwd: SERVER_DIRECTORY, env, ...(stdio && { stdio }) },
  );
  const url = `http://127.0.0.1:${freePort}`;
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${url}/health`).catch(() => null))) {
    const exit = await Promise.race([flask.completion, sleep(200)]);
    if (exit) throw new ScriptError(`${exit.output}Flask exited with code ${exit.exitCode}.`);
    if (Date.now() > deadline) {
      throw new ScriptError(`${url}/health did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
    }
  }
  return { url, ...flask };
}

/**
 * Starts the server on a temporary database and imports `content`, as `startSources` takes it.
 * `content.removedRows` are listed in an earlier import only, so they get the status `removed`.
 */
export async function startTemporaryBackend(content) {
  const { rows, removedRows = [] } = content;
  let listedRows = [...rows, ...removedRows];
  const sourceUrls = await startSources(() => ({ ...content, rows: listedRows }));
  const env = { ...sourceUrls, DATABASE_URL: createTemporaryDatabase() };
  await runFlaskCommand(['db', 'upgrade'], env);
  const [flask] = await Promise.all([startFlask(env), runFlaskCommand(['refresh'], env)]);
  if (removedRows.length > 0) {
    listedRows = rows;
    await runFlaskCommand(['refresh', '--force'], env);
  }
  return flask;
}
