/**
 * Starts the server's dev entry and Expo together. With `--lan`, a phone on the network can
 * connect. Other arguments, such as `--dev-client`, go to `expo start`.
 */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { BACKEND_DIRECTORY, getPythonPath, REPOSITORY_DIRECTORY } from './backendPaths';

const envFilePath = path.join(REPOSITORY_DIRECTORY, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

const isLan = process.argv.includes('--lan');
const expoArguments = [...process.argv.slice(2), ...(isLan ? [] : ['--localhost'])];
const apiPort = process.env.API_PORT ?? '8000';
const webPort = process.env.WEB_PORT ?? '8081';

/** The web app's origin at each IPv4 address of this computer, which need not be a private one. */
function listLanOrigins(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => `http://${address}:${webPort}`);
}

const lanVariables = {
  API_HOST: '0.0.0.0',
  CORS_ORIGINS: [process.env.CORS_ORIGINS ?? '', ...listLanOrigins()].join(','),
};

// Runs first, so that a database error and its remedy are the only output.
const databaseSetup = spawnSync(getPythonPath(), ['-m', 'dev.database'], {
  cwd: BACKEND_DIRECTORY,
  stdio: 'inherit',
});
if (databaseSetup.status !== 0) process.exit(1);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `"${getPythonPath()}" -m dev`,
      cwd: BACKEND_DIRECTORY,
      env: { API_PORT: apiPort, PYTHONUNBUFFERED: '1', ...(isLan && lanVariables) },
    },
    {
      name: 'app',
      command: `expo start --port ${webPort} ${expoArguments.join(' ')}`,
      // Expo shows its QR code and reads its keys only on the terminal itself.
      raw: true,
      cwd: path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dev'),
      env: {
        // `expo start` signs nothing, but the widget's config plugin warns without a team.
        APPLE_TEAM_ID: process.env.APPLE_TEAM_ID ?? 'unused',
        EXPO_PUBLIC_API_PORT: apiPort,
        EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
        EXPO_NO_TELEMETRY: '1',
        // Headless mode skips the debugger's window, but also the QR code and the keys.
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefix: 'name', prefixColors: ['blue', 'cyan'] },
);

console.log(`Meantime on the web: http://localhost:${webPort}`);
if (!isLan) console.log('For a phone on this network, run `npm run dev:lan` instead.');
result.catch(() => {
  process.exitCode = 1;
});
