/** Runs the server's Python interpreter in the server's directory, with this script's arguments. */
import { spawn } from 'node:child_process';

import { BACKEND_DIRECTORY, getPythonPath } from './backendPaths';

const python = spawn(getPythonPath(), process.argv.slice(2), {
  cwd: BACKEND_DIRECTORY,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => python.kill('SIGTERM'));
}
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
