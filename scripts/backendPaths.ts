import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
export const BACKEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/backend');

/** Returns the interpreter of the server's virtual environment, or exits with the remedy. */
export function getPythonPath(): string {
  const pythonPath = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
  if (existsSync(pythonPath)) return pythonPath;
  console.error(
    'apps/backend/.venv is missing. Run: python3 -m venv apps/backend/.venv && ' +
      'apps/backend/.venv/bin/pip install -r apps/backend/requirements.txt',
  );
  process.exit(1);
}
