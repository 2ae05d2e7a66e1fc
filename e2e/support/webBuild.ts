import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import serveDirectory from 'serve-handler';

import type { RunningServer } from './backendProcess';
import { REPOSITORY_DIRECTORY } from '../../scripts/backendPaths';

const DEV_ENTRY_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dev');

/** Exports the dev entry for the web, and returns the output directory. */
export async function exportDevEntry(): Promise<string> {
  if (!process.env.E2E_REUSE_BUILD) {
    await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], {
      cwd: DEV_ENTRY_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
  return path.join(DEV_ENTRY_DIRECTORY, 'dist');
}

export async function serveWebBuild(directory: string): Promise<RunningServer> {
  const server = createServer((request, response) =>
    serveDirectory(request, response, {
      public: directory,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
