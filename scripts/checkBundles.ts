/** Exports the production bundles, and fails if one holds dev code or the web one is too large. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { REPOSITORY_DIRECTORY } from './backendPaths';

const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
const MAX_WEB_GZIP_BYTES = 1_100_000;
const DEV_SOURCE_PATTERN = /apps\/mobile\/(dev|testing|benchmarks)\//;
const API_URL = 'https://api.example.com';
const ENTRY_SOURCE = 'apps/mobile/index.ts';

function listBundleFiles(platform: string, extension: string): string[] {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}

function checkSources(platform: string): void {
  const sources = listBundleFiles(platform, '.map').flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
  if (!sources.some((source) => source.endsWith(ENTRY_SOURCE))) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function checkApiUrl(platform: string): void {
  const bundlePaths = listBundleFiles(platform, '.js');
  if (!bundlePaths.some((bundlePath) => readFileSync(bundlePath, 'utf8').includes(API_URL))) {
    throw new Error(`The ${platform} bundle does not contain EXPO_PUBLIC_API_URL.`);
  }
}

function checkWebSize(): void {
  const byteCount = listBundleFiles('web', '.js')
    .map((bundlePath) => gzipSync(readFileSync(bundlePath)).length)
    .reduce((sum, length) => sum + length);
  console.log(`web: ${byteCount} bytes of JavaScript, gzipped`);
  if (byteCount > MAX_WEB_GZIP_BYTES) {
    throw new Error(`The web bundle exceeds ${MAX_WEB_GZIP_BYTES} bytes gzipped.`);
  }
}

// Hermes's compiler is not shipped for Linux on Arm, and bytecode changes nothing checked here.
execFileSync('npx', ['expo', 'export', '--platform', 'all', '--source-maps', '--no-bytecode'], {
  cwd: APP_DIRECTORY,
  env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
  stdio: ['ignore', 'ignore', 'inherit'],
});
for (const platform of ['ios', 'android', 'web']) {
  checkSources(platform);
  checkApiUrl(platform);
}
checkWebSize();
