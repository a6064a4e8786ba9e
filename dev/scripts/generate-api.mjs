// Writes the files that are generated from the server's code. With --check, only compares them.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function loadContract() {
  const python = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  const { error, status, stdout, stderr } = spawnSync(python, ['-m', 'paletta.contract'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (error || stderr.includes('ModuleNotFoundError')) {
    exitWithError(
      'Server packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
  if (status !== 0) exitWithError(stderr);
  return JSON.parse(stdout);
}

function formatJson(value) {
  return `${JSON.stringify(value, null, 2)}\n`;
}

async function generateFiles() {
  const { openapi, regions } = loadContract();
  return Object.entries({
    'server/openapi.json': formatJson(openapi),
    'src/core/generated/api.ts': COMMENT_HEADER + astToString(await generateTypes(openapi)),
    'src/core/generated/regions.json': formatJson(regions),
  }).map(([name, content]) => ({ name, content, filePath: path.join(ROOT_DIRECTORY, name) }));
}

function isUpToDate({ filePath, content }) {
  return existsSync(filePath) && readFileSync(filePath, 'utf8') === content;
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const outdatedFiles = (await generateFiles()).filter((file) => !isUpToDate(file));

if (options.check && outdatedFiles.length > 0) {
  const names = outdatedFiles.map((file) => file.name).join(', ');
  exitWithError(`Out of date: ${names}. Run: npm run generate:api`);
}
for (const { name, filePath, content } of outdatedFiles) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  console.log(`Wrote ${name}`);
}
