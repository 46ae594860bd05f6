import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';

import type { LaunchOptions } from './harness';

const SCENARIO_DIRECTORY = path.join(__dirname, '../scenarios');

/** One state of one screen. A file in scenarios/ exports `scenarios`, a record of these by name. */
export interface Scenario extends LaunchOptions {
  /** Takes the app from its launch to the state. */
  run?: (page: Page) => Promise<unknown>;
}

type NamedScenario = [name: string, scenario: Scenario];

/** Returns the scenarios whose name, `<feature>-<state>`, matches `namePattern`. */
export async function loadScenarios(namePattern: RegExp): Promise<[NamedScenario, ...NamedScenario[]]> {
  const features = await Promise.all(
    readdirSync(SCENARIO_DIRECTORY).map(async (fileName) => {
      const { scenarios }: { scenarios: Record<string, Scenario> } = await import(
        path.join(SCENARIO_DIRECTORY, fileName)
      );
      return Object.entries(scenarios).map(([state, scenario]): NamedScenario => [
        `${path.parse(fileName).name}-${state}`,
        scenario,
      ]);
    }),
  );
  const [first, ...others] = features.flat().filter(([name]) => namePattern.test(name));
  if (!first) throw new Error(`No scenario name matches ${namePattern}.`);
  return [first, ...others];
}
