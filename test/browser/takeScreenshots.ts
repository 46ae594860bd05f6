/** Writes screenshots/<width>/<feature>-<state>.png for each scenario whose name matches the argument. */
import path from 'node:path';

import { type Harness, PHONES, startHarness } from './harness/harness';
import { ROOT_DIRECTORY } from './harness/paths';
import { loadScenarios, type Scenario } from './harness/scenario';

const SETTLE_DELAY_MS = 300;

async function captureScenario(harness: Harness, name: string, scenario: Scenario): Promise<void> {
  for (const phone of Object.values(PHONES)) {
    const page = await harness.openApp(scenario, phone);
    const outputPath = path.join('screenshots', String(phone.width), `${name}.png`);
    try {
      await scenario.run?.(page);
      console.log(outputPath);
    } catch (error) {
      console.error(`${outputPath} shows where the scenario failed:`, error);
      process.exitCode = 1;
    }
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, outputPath) });
    await page.context().close();
  }
}

async function takeScreenshots(namePattern: RegExp): Promise<void> {
  const scenarios = await loadScenarios(namePattern);
  const harness = await startHarness();
  try {
    for (const [name, scenario] of scenarios) await captureScenario(harness, name, scenario);
  } finally {
    await harness.stop();
  }
}

void takeScreenshots(new RegExp(process.argv[2] ?? ''));
