import {execFileSync, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import getPort from 'get-port';
import {
  buildTemporaryDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/stack/database.mjs';
import {PYTHON_PATH, ROOT_DIRECTORY} from '../../dev/stack/paths.mjs';

async function waitUntilHealthy(apiUrl, server) {
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))?.ok) {
    if (server.exitCode !== null || server.signalCode !== null) {
      throw new Error('uvicorn exited while starting; its output is above.');
    }
    await sleep(200);
  }
}

/** Starts the API on a free port with a temporary database, and sets `SIMULATION_API_URL`. */
export default async function startServer() {
  const databaseUrl = buildTemporaryDatabaseUrl('jualan_simulation');
  createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'jualan-media-'));
  const options = {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
    env: {
      // uvicorn's worker count. With several, events must cross between processes.
      WEB_CONCURRENCY: '2',
      ...process.env,
      DATABASE_URL: databaseUrl,
      SECRET_KEY: randomBytes(32).toString('hex'),
      MEDIA_DIRECTORY: mediaDirectory,
      LOG_LEVEL: 'WARNING',
    },
  };
  let server;
  let exit;

  globalThis.stopSimulationServer = async () => {
    server?.kill('SIGTERM');
    await exit;
    dropDatabase(databaseUrl);
    await rm(mediaDirectory, {recursive: true, force: true});
  };

  // Jest runs no teardown after a signal.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () =>
      globalThis.stopSimulationServer().finally(() => process.exit(1)),
    );
  }

  try {
    execFileSync(PYTHON_PATH, ['-m', 'alembic', 'upgrade', 'head'], options);
    const port = await getPort();
    // On a busy machine, the default health check of 5 seconds kills working workers.
    const args = `-m uvicorn jualan.main:app --host 127.0.0.1 --port ${port} --log-level warning --timeout-keep-alive 60 --timeout-worker-healthcheck 120`;
    server = spawn(PYTHON_PATH, args.split(' '), options);
    exit = once(server, 'exit');
    process.env.SIMULATION_API_URL = `http://127.0.0.1:${port}`;
    await waitUntilHealthy(process.env.SIMULATION_API_URL, server);
  } catch (error) {
    await globalThis.stopSimulationServer();
    throw error;
  }
}
