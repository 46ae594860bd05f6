import type { Page } from 'playwright-core';

import type { LaunchOptions } from './harness';

/** One state of one screen. A file in scenarios/ exports `scenarios`, a record of these by name. */
export interface Scenario extends LaunchOptions {
  /** Takes the app from its launch to the state. */
  run?: (page: Page) => Promise<unknown>;
}
