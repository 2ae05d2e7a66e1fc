import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { BACKEND_DIRECTORY, getPythonPath } from '../../scripts/backendPaths';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

const DROP_DATABASE_SCRIPT = `
import sys, psycopg
with psycopg.connect(sys.argv[1], dbname="postgres", autocommit=True) as connection:
    connection.execute(f"DROP DATABASE IF EXISTS {sys.argv[2]} WITH (FORCE)")
`;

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
  const databaseName = `meantime_e2e_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///meantime');
  databaseUrl.pathname = `/${databaseName}`;
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;

  const backend = spawn(getPythonPath(), ['-m', 'dev'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl.href, API_PORT: String(port) },
  });
  let output = '';
  for (const stream of [backend.stdout, backend.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const exited = once(backend, 'exit');

  async function stop(): Promise<void> {
    backend.kill('SIGTERM');
    await exited;
    execFileSync(getPythonPath(), ['-c', DROP_DATABASE_SCRIPT, databaseUrl.href, databaseName]);
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (backend.exitCode !== null || Date.now() > deadline) {
      backend.kill('SIGTERM');
      throw new Error(`The server did not start:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop };
}
