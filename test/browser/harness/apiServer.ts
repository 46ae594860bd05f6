import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { ROOT_DIRECTORY } from './paths';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Starts Django with the real engines on a free loopback port, and resolves once it serves. */
export async function startApiServer(): Promise<{ url: string; stop: () => Promise<unknown> }> {
  const server = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'),
    [
      'config.asgi:application',
      '--host',
      '127.0.0.1',
      '--port',
      '0',
      '--no-access-log',
      '--no-proxy-headers',
    ],
    {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DJANGO_SETTINGS_MODULE: 'dev.settings',
        REDIS_KEY_PREFIX: `browser-${randomUUID()}`,
      },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  const closed = once(server, 'close');
  process.on('exit', () => server.kill());

  const url = await new Promise<string>((resolve, reject) => {
    const logLines: string[] = [];
    createInterface(server.stderr).on('line', (line) => {
      logLines.push(line);
      const listeningUrl = /running on (http:\S+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    closed.then(() => reject(new Error(`uvicorn exited:\n${logLines.join('\n')}`)), reject);
  });

  return {
    url,
    stop: () => {
      server.kill();
      return closed;
    },
  };
}
