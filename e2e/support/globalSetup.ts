import { startBackend } from './backendProcess';
import { exportDevEntry, serveWebBuild } from './webBuild';

/** Starts the real server and the web build, and passes their addresses to the test workers. */
export default async function startServers(): Promise<() => Promise<void>> {
  const buildDirectory = await exportDevEntry();
  const backend = await startBackend();
  const web = await serveWebBuild(buildDirectory);
  process.env.E2E_API_URL = backend.url;
  process.env.E2E_WEB_URL = web.url;
  return async () => {
    await Promise.all([backend.stop(), web.stop()]);
  };
}
