import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import net from 'node:net';
import {PYTHON_PATH} from './paths.mjs';

/** A problem on the developer's machine. Its one-line message says what to do. */
export class SetupError extends Error {}

export function checkServerPackages() {
  if (
    spawnSync(PYTHON_PATH, ['-c', 'import aiosmtpd, alembic, celery, uvicorn'])
      .status !== 0
  ) {
    throw new SetupError(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
  }
}

export async function checkPortIsFree(port, variableName) {
  const server = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to another port.`,
    );
  }
  await once(server.close(), 'close');
}

/** Only warns, because selling works without Redis. */
export async function checkRedis(redisUrl) {
  const {hostname, port} = new URL(redisUrl);
  const socket = net.connect(Number(port || 6379), hostname);
  try {
    await once(socket, 'connect');
  } catch {
    console.warn(
      'Redis is not reachable, so mail, Shopee and courier jobs will wait. Start Redis, or set REDIS_URL.',
    );
  }
  socket.destroy();
}
