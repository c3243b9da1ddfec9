// `npm run dev`: starts the whole stack with demo data. Ctrl-C stops it.
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {createDatabaseIfMissing} from './stack/database.mjs';
import {ROOT_DIRECTORY} from './stack/paths.mjs';
import {
  checkPortIsFree,
  checkRedis,
  checkServerPackages,
  SetupError,
} from './stack/prerequisites.mjs';
import {createStack} from './stack/stack.mjs';

const {env} = process;
const DEFAULT_PORTS = {api: 8000, metro: 8081, mail: 1025, simulator: 8010};

async function readPorts() {
  const ports = {};
  for (const [name, defaultPort] of Object.entries(DEFAULT_PORTS)) {
    const variableName = `${name.toUpperCase()}_PORT`;
    ports[name] = Number(env[variableName] || defaultPort);
    await checkPortIsFree(ports[name], variableName);
  }
  return ports;
}

async function printInstructions(stack) {
  const loginsPath = path.join(ROOT_DIRECTORY, 'dev/demo/logins.json');
  const logins = JSON.parse(await readFile(loginsPath, 'utf8'));
  const rows = [
    ['Preview', stack.previewUrl],
    ['API', stack.apiUrl],
    ['Shopee simulator', `${stack.simulatorUrl}/shopee/`],
    ['Courier simulator', `${stack.simulatorUrl}/couriers/`],
    ['Mail', path.relative(ROOT_DIRECTORY, stack.mailDirectory)],
    ...logins.map(({role, email, password}) => [
      `Sign in as ${role}`,
      `${email} / ${password}`,
    ]),
  ];
  const table = rows
    .map(([label, value]) => `  ${label.padEnd(20)}${value}`)
    .join('\n');
  console.log(`\nJualan is running. Press Ctrl-C to stop.\n\n${table}\n`);
}

async function startDevelopment() {
  const databaseUrl = env.DATABASE_URL || 'postgresql:///jualan_dev';
  const redisUrl = env.REDIS_URL || 'redis://127.0.0.1:6379/0';
  checkServerPackages();
  const ports = await readPorts();
  createDatabaseIfMissing(databaseUrl);
  await checkRedis(redisUrl);

  const stack = createStack({
    databaseUrl,
    redisUrl,
    ports,
    dataDirectory: path.join(ROOT_DIRECTORY, '.local'),
  });
  await stack.migrate();
  await stack.loadDemoData();
  await stack.start();
  await printInstructions(stack);
  process.exitCode = (await stack.waitForExit()) ? 0 : 1;
}

try {
  await startDevelopment();
} catch (error) {
  if (!(error instanceof SetupError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
