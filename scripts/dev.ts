// Starts Django, the Celery worker and Expo, and stops them all when one exits or on Ctrl-C.
// `--fakes` selects the server's fakes; other arguments go to `expo start`.
import { type ChildProcess, spawn, spawnSync, type SpawnOptions } from 'node:child_process';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
const UVICORN_ARGUMENTS = `-m uvicorn config.asgi:application --host 0.0.0.0 --port ${API_PORT} --no-proxy-headers --log-level warning --timeout-graceful-shutdown 5`;
const CELERY_ARGUMENTS = '-m celery --quiet --app config worker --beat --concurrency 2 --loglevel WARNING';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function findServerPython(): string {
  const poetry = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (poetry.error) exitWithError('Poetry is not on PATH; install Poetry 2.');
  const python = poetry.stdout.trim();
  if (poetry.status !== 0 || spawnSync(python, ['-c', 'import django']).status !== 0) {
    exitWithError("The server's packages are missing; run `poetry -C server install`.");
  }
  return python;
}

async function assertPortIsFree(port: string): Promise<void> {
  const server = createServer().listen(Number(port), '0.0.0.0');
  await once(server, 'listening').catch(() =>
    exitWithError(`Port ${port} is unavailable; stop the process that uses it or set EXPO_PUBLIC_API_PORT.`),
  );
  server.close();
}

/** Expo CLI exits at start-up when it cannot reach its API, unless it is told that it is offline. */
async function getExpoEnvironment(): Promise<NodeJS.ProcessEnv> {
  const isOnline = await lookup('api.expo.dev').then(
    () => true,
    () => false,
  );
  return { ...process.env, EXPO_NO_TELEMETRY: '1', ...(isOnline ? {} : { EXPO_OFFLINE: '1' }) };
}

function stopTogether(children: ChildProcess[]): void {
  let isStopping = false;
  const stopChildren = (exitCode: number): void => {
    if (isStopping) return;
    isStopping = true;
    process.exitCode = exitCode;
    children.forEach((child) => child.kill('SIGTERM'));
  };
  children.forEach((child) => child.on('exit', (exitCode) => stopChildren(exitCode ?? 0)));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopChildren(0));
}

async function startDevelopmentServers(commandArguments: string[]): Promise<void> {
  const usesFakes = commandArguments.includes('--fakes');
  const python = findServerPython();
  if (!usesFakes && spawnSync('espeak-ng', ['--version']).error) {
    exitWithError('espeak-ng is not on PATH; install it for the Kriolu voice.');
  }
  await assertPortIsFree(API_PORT);

  const serverOptions: SpawnOptions = {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      PUBLIC_URL: `http://localhost:${API_PORT}`,
      ...process.env,
      DJANGO_SETTINGS_MODULE: usesFakes ? 'dev.settings_fakes' : 'dev.settings',
    },
  };
  if (spawnSync(python, ['manage.py', 'prepare_dev'], serverOptions).status !== 0) process.exit(1);

  const expoArguments = ['start', ...commandArguments.filter((argument) => argument !== '--fakes')];
  const expoOptions: SpawnOptions = {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    stdio: 'inherit',
    env: await getExpoEnvironment(),
  };
  stopTogether([
    spawn(python, UVICORN_ARGUMENTS.split(' '), serverOptions),
    spawn(python, CELERY_ARGUMENTS.split(' '), serverOptions),
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], expoOptions),
  ]);
}

void startDevelopmentServers(process.argv.slice(2));
