// Runs a script's main function and releases its processes, servers and databases afterwards.
import { constants } from 'node:os';

/** An error whose message says what to do. It is printed without a stack trace. */
export class ScriptError extends Error {}

const cleanups = [];

/** Registers `release` to run at exit. Returns a function that runs it earlier, at most once. */
export function addCleanup(release) {
  let result;
  const cleanup = () => (result ??= Promise.resolve().then(release));
  cleanups.push(cleanup);
  return cleanup;
}

let isExiting = false;

async function exitAfterCleanup(exitCode) {
  isExiting = true;
  // After a signal, `main` can still be running and add cleanups.
  while (cleanups.length > 0) await cleanups.pop()().catch(console.error);
  process.exit(exitCode);
}

export async function runScript(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => isExiting || exitAfterCleanup(128 + constants.signals[signal]));
  }
  const error = await main().then(
    () => null,
    (reason) => reason,
  );
  // After a signal, `main` fails only because its child processes were stopped.
  if (isExiting) return;
  if (error) console.error(error instanceof ScriptError ? error.message : error);
  await exitAfterCleanup(error ? 1 : 0);
}
