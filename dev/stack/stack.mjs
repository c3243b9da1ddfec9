// The processes behind `npm run dev` and the end-to-end tests.
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import concurrently from 'concurrently';
import {PYTHON_PATH, ROOT_DIRECTORY} from './paths.mjs';
import {SetupError} from './prerequisites.mjs';

const HOST = '127.0.0.1';
const PYTHON = 'server/.venv/bin/python';
const DEV_SECRET_KEY = 'development-only-secret-key-0123456789';

function readSimulatorEnvironment(simulatorUrl) {
  const args = ['-m', 'dev.simulators.main', simulatorUrl];
  return JSON.parse(execFileSync(PYTHON_PATH, args, {cwd: ROOT_DIRECTORY}));
}

function buildEnvironment({databaseUrl, redisUrl, ports, dataDirectory}) {
  const apiUrl = `http://${HOST}:${ports.api}`;
  return {
    ...readSimulatorEnvironment(`http://${HOST}:${ports.simulator}`),
    PYTHONPATH: path.join(ROOT_DIRECTORY, 'server'),
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    SECRET_KEY: DEV_SECRET_KEY,
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    LOG_LEVEL: 'WARNING',
    PUBLIC_URL: apiUrl,
    MAIL_SERVER: HOST,
    MAIL_PORT: String(ports.mail),
    MAIL_SECURITY: 'none',
    MAIL_FROM: 'jualan@example.com',
    PREVIEW_API_URL: apiUrl,
    // The commands below read these through the shell, which keeps any path intact.
    MAIL_DIRECTORY: path.join(dataDirectory, 'mail'),
    SCHEDULE_PATH: path.join(dataDirectory, 'celerybeat-schedule'),
  };
}

function listCommands({ports}) {
  return [
    {
      name: 'api',
      command: `${PYTHON} -m uvicorn dev.api:app --host ${HOST} --port ${ports.api} --log-level warning`,
    },
    {
      name: 'worker',
      // The filter drops Celery's warning about running as root, which is usual in a container.
      command: `${PYTHON} -W ignore:::celery.platforms -m celery --quiet --app jualan.worker worker --beat --schedule "$SCHEDULE_PATH" --pool threads --loglevel warning`,
    },
    {
      name: 'mail',
      command: `${PYTHON} -m dev.mail_server --port ${ports.mail} --directory "$MAIL_DIRECTORY"`,
    },
    {
      name: 'simulator',
      command: `${PYTHON} -m uvicorn dev.simulators.main:app --host ${HOST} --port ${ports.simulator} --log-level warning`,
    },
    {
      name: 'metro',
      command: `node_modules/.bin/metro serve --config dev/preview/metro.config.js --host ${HOST} --port ${ports.metro}`,
    },
  ];
}

const isAnswering = url =>
  fetch(url).then(
    response => response.ok,
    () => false,
  );

/** `extraCommands` run beside the stack's own, and `outputStream` receives all of their output. */
export function createStack({
  extraCommands = [],
  outputStream = process.stdout,
  ...options
}) {
  const environment = buildEnvironment(options);
  const apiUrl = environment.PUBLIC_URL;
  const previewUrl = `http://${HOST}:${options.ports.metro}`;
  const simulatorUrl = `http://${HOST}:${options.ports.simulator}`;
  let processes;
  let exit;
  mkdirSync(options.dataDirectory, {recursive: true});

  async function runPython(...args) {
    const child = spawn(PYTHON_PATH, args, {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, ...environment},
      stdio: 'inherit',
    });
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) {
      throw new SetupError(
        `python ${args.join(' ')} exited with code ${exitCode}; its output is above.`,
      );
    }
  }

  return {
    apiUrl,
    previewUrl,
    simulatorUrl,
    mailDirectory: environment.MAIL_DIRECTORY,
    migrate: () =>
      runPython(
        '-m',
        'alembic',
        '--config',
        'server/alembic.ini',
        'upgrade',
        'head',
      ),
    loadDemoData: () => runPython('-m', 'dev.demo'),

    /** Resolves once the API and the preview answer. */
    async start() {
      const commands = [...extraCommands, ...listCommands(options)];
      processes = concurrently(
        commands.map(command => ({...command, env: environment})),
        {
          cwd: ROOT_DIRECTORY,
          killOthersOn: ['success', 'failure'],
          prefixColors: ['auto'],
          outputStream,
        },
      );
      let hasExited = false;
      exit = processes.result
        .then(
          () => true,
          () => false,
        )
        .finally(() => {
          hasExited = true;
        });
      const urls = [`${apiUrl}/health`, previewUrl, `${simulatorUrl}/shopee/`];
      while ((await Promise.all(urls.map(isAnswering))).includes(false)) {
        if (hasExited) {
          throw new SetupError(
            'A process exited while starting; see its output.',
          );
        }
        await sleep(200);
      }
    },

    /** Resolves with whether every process exited cleanly. */
    waitForExit: () => exit,

    async stop() {
      processes?.commands.forEach(command => command.kill('SIGTERM'));
      await exit;
    },
  };
}
