import {spawnSync} from 'node:child_process';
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

export const createDatabaseIfMissing = databaseUrl =>
  runDatabaseAction('create', databaseUrl);

export const dropDatabase = databaseUrl =>
  runDatabaseAction('drop', databaseUrl);
