import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFile, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

/** Exports the dev entry point for the web into a temporary directory that lasts as long as this process. */
export function exportWebBuild(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mantenha-web-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
  execFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'),
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return outputDirectory;
}

export async function serveWebBuild(directory: string): Promise<{ url: string; stop: () => void }> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
    readFile(filePath, (error, content) => {
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
      response.writeHead(error ? 404 : 200, { 'Content-Type': `${contentType}; charset=utf-8` }).end(content);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => server.close() };
}
