/** Runs the browser tests whose file name contains the argument, all against one web build. */
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { exportWebBuild } from './harness/webBuild';

const nameFilter = process.argv[2] ?? '';
const testPaths = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.test.ts') && fileName.includes(nameFilter))
  .map((fileName) => path.join(__dirname, fileName));
if (testPaths.length === 0) throw new Error(`No browser test's file name contains "${nameFilter}".`);

const { status } = spawnSync(
  'tsx',
  ['--test', '--test-concurrency=1', '--test-reporter=spec', ...testPaths],
  {
    env: { ...process.env, WEB_BUILD_DIRECTORY: exportWebBuild() },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
