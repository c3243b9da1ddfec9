import {spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {PYTHON_PATH, ROOT_DIRECTORY} from './paths.mjs';
import {SetupError} from './prerequisites.mjs';

function runDatabaseAction(action, databaseUrl) {
  const {status, stderr} = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev.stack.database', action, databaseUrl],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    const reason = stderr.trim().split('\n').at(-1);
    throw new SetupError(
      `Cannot use PostgreSQL. Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST/NAME (${reason})`,
    );
  }
}

/** Returns the URL of an unused database name on the server of `DATABASE_URL`. */
export function buildTemporaryDatabaseUrl(namePrefix) {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///postgres');
  url.pathname = `/${namePrefix}_${randomBytes(8).toString('hex')}`;
  return url.href;
}

export const createDatabaseIfMissing = databaseUrl =>
  runDatabaseAction('create', databaseUrl);

export const dropDatabase = databaseUrl =>
  runDatabaseAction('drop', databaseUrl);
