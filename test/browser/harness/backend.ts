import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { ROOT_DIRECTORY } from './paths';

export interface Backend {
  url: string;
  /** Resolves to the number of rows by kind, and of clip files. */
  countStoredData: () => Promise<Record<string, number>>;
  stop: () => Promise<unknown>;
}

/** Starts Django and a Celery worker on an empty, temporary database. */
export async function startBackend(): Promise<Backend> {
  const serverDirectory = path.join(ROOT_DIRECTORY, 'server');
  const backend = spawn(
    path.join(serverDirectory, '.venv/bin/python'),
    ['-um', 'tests.support.browser_backend'],
    {
      cwd: serverDirectory,
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const closed = once(backend, 'close');
  const lines = createInterface(backend.stdout)[Symbol.asyncIterator]();

  async function readLine(): Promise<string> {
    const { done, value } = await lines.next();
    if (done) throw new Error('The backend exited. Its stderr names the cause.');
    return value;
  }

  return {
    url: await readLine(),
    countStoredData: async () => {
      backend.stdin.write('\n');
      return JSON.parse(await readLine());
    },
    stop: () => {
      backend.stdin.end();
      return closed;
    },
  };
}
