/** Fails if the source map of an exported bundle lists a module from dev/ or test/. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\//;
const APP_MODULE = '/src/App.tsx';

function readModulePaths(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

for (const platform of ['ios', 'android']) {
  const modulePaths = readModulePaths(platform);
  if (!modulePaths.includes(APP_MODULE)) {
    throw new Error(
      `The ${platform} source map does not list ${APP_MODULE}, so its paths cannot be checked.`,
    );
  }
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}.`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/.`);
}
