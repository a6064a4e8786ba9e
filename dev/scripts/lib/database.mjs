// Talks to PostgreSQL through the server's driver, so that the scripts need no client program.
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { addCleanup, ScriptError } from './lifecycle.mjs';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths.mjs';

/** The database to connect to for creating others. */
const ADMIN_URL = process.env.DATABASE_URL || 'postgresql://localhost/postgres';

const RUN_SQL_PROGRAM = `
import os, sys, psycopg2
try:
    connection = psycopg2.connect(os.environ["DATABASE_URL"], connect_timeout=5)
    connection.autocommit = True
    cursor = connection.cursor()
    cursor.execute(sys.argv[1])
    print(cursor.rowcount)
except psycopg2.Error as error:
    sys.exit(str(error).splitlines()[0])
`;

function runPython(program, ...args) {
  return spawnSync(PYTHON_PATH, ['-c', program, ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: ADMIN_URL },
    encoding: 'utf8',
  });
}

/** Returns the number of rows that `statement` selects. */
function runSql(statement) {
  const { status, stdout, stderr } = runPython(RUN_SQL_PROGRAM, statement);
  if (status !== 0) {
    throw new ScriptError(
      `Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST/NAME for a role that can create databases (${stderr.trim()}).`,
    );
  }
  return Number(stdout);
}

/** Throws a one-line ScriptError when the server's packages or PostgreSQL are missing. */
export function checkPrerequisites() {
  if (runPython('import flask_smorest, psycopg2, pytest').status !== 0) {
    throw new ScriptError(
      'Server packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
  runSql('SELECT 1');
}

/** Creates the database `name` unless it exists, and returns its URL. */
export function ensureDatabase(name) {
  if (runSql(`SELECT 1 FROM pg_database WHERE datname = '${name}'`) === 0) {
    runSql(`CREATE DATABASE ${name}`);
  }
  return Object.assign(new URL(ADMIN_URL), { pathname: `/${name}` }).href;
}

/** Returns the URL of a new database that is dropped when the script exits. */
export function createTemporaryDatabase() {
  const name = `paletta_tmp_${randomBytes(6).toString('hex')}`;
  const url = ensureDatabase(name);
  addCleanup(() => runSql(`DROP DATABASE ${name} WITH (FORCE)`));
  return url;
}
