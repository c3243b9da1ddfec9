import {createWriteStream} from 'node:fs';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import {
  buildTemporaryDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/stack/database.mjs';
import {ROOT_DIRECTORY} from '../../dev/stack/paths.mjs';
import {checkServerPackages} from '../../dev/stack/prerequisites.mjs';
import {createStack} from '../../dev/stack/stack.mjs';

const LOG_PATH = path.join(ROOT_DIRECTORY, '.local/e2e-stack.log');

/** Starts a stack with its own database, Redis and ports, and returns the function that stops it. */
async function startTemporaryStack(hasDemoData) {
  checkServerPackages();
  const databaseUrl = buildTemporaryDatabaseUrl('jualan_e2e');
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'jualan-e2e-'));
  const ports = {};
  for (const name of ['api', 'metro', 'mail', 'simulator', 'redis']) {
    ports[name] = await getPort();
  }
  await mkdir(path.dirname(LOG_PATH), {recursive: true});
  const stack = createStack({
    databaseUrl,
    redisUrl: `redis://127.0.0.1:${ports.redis}/0`,
    ports,
    dataDirectory,
    extraCommands: [
      {
        name: 'redis',
        command: `redis-server --bind 127.0.0.1 --port ${ports.redis} --save ""`,
      },
    ],
    outputStream: createWriteStream(LOG_PATH),
  });

  async function stopStack() {
    await stack.stop();
    dropDatabase(databaseUrl);
    await rm(dataDirectory, {recursive: true});
  }

  createDatabaseIfMissing(databaseUrl);
  try {
    await stack.migrate();
    if (hasDemoData) {
      await stack.loadDemoData();
    }
    await stack.start();
  } catch (cause) {
    await stopStack();
    throw new Error(`The stack did not start; see ${LOG_PATH}.`, {cause});
  }
  return {stack, stopStack};
}

/** With `E2E_PREVIEW_URL`, the tests use a running `npm run dev` instead of their own stack. */
export default async function setUpStack({hasDemoData = false}) {
  if (process.env.E2E_PREVIEW_URL) {
    process.env.E2E_MAIL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/mail');
    process.env.E2E_SIMULATOR_URL ??= 'http://127.0.0.1:8010';
    return undefined;
  }
  const {stack, stopStack} = await startTemporaryStack(hasDemoData);
  process.env.E2E_PREVIEW_URL = stack.previewUrl;
  process.env.E2E_SIMULATOR_URL = stack.simulatorUrl;
  process.env.E2E_MAIL_DIRECTORY = stack.mailDirectory;
  return stopStack;
}
