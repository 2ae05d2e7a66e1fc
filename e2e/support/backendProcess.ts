import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { BACKEND_DIRECTORY, getPythonPath } from '../../scripts/backendPaths';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the server's dev entry on a free port, with a database that `stop` drops. */
export async function startBackend(): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;

  const backend = spawn(getPythonPath(), ['-m', 'dev', '--temporary-database'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, API_PORT: String(port) },
  });
  let output = '';
  for (const stream of [backend.stdout, backend.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const exited = once(backend, 'exit');

  async function stop(): Promise<void> {
    backend.kill('SIGINT');
    await exited;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (backend.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The server did not start:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop };
}
