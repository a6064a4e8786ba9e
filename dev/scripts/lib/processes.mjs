import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { addCleanup, ScriptError } from './lifecycle.mjs';

/**
 * Starts a process that is stopped when the script exits. `env` extends the script's environment.
 * `completion` resolves to `{ exitCode, output }`; `output` is empty when `stdio` is inherited.
 */
export function startProcess(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...env },
    ...options,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const completion = once(child, 'close').then(
    ([exitCode]) => ({ exitCode, output }),
    (error) => ({ exitCode: null, output: error.message }),
  );
  const stop = addCleanup(() => {
    child.kill();
    return completion;
  });
  return { completion, stop };
}

/** Runs a process to its end, and rejects with its output unless the exit code is 0. */
export async function runProcess(command, args, options) {
  const { exitCode, output } = await startProcess(command, args, options).completion;
  if (exitCode !== 0) {
    throw new ScriptError(`${output}${path.basename(command)} exited with code ${exitCode}.`);
  }
}
