import type { BrowserContext, Page } from 'playwright-core';

import type { StandIns } from '../../../dev/standIns';
import { encodeRow } from '../../../src/stores/persistence/rowFormat';
import { DEFAULT_STORED_DATA } from '../../support/storedData';
import { startApiServer } from './apiServer';
import { launchChromium } from './chromium';
import { exportWebBuild, serveWebBuild } from './webBuild';

export const PHONES = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

export interface LaunchOptions {
  /** Data by storage key, in format version 1, such as `{ dialect: { current: 'fogo' } }`. */
  storedData?: Record<string, unknown>;
  /** Steers the stand-ins before the app starts. It runs in the page, so it can use no outer variable. */
  prepare?: (standIns: StandIns) => void;
  /** Starts the real server. Without it, answer requests with `page.route`. */
  needsServer?: boolean;
  /** The address of a server that the test has started itself. */
  apiUrl?: string;
}

export interface Harness {
  /** Opens the app with empty storage. Steer it later with `page.evaluate(() => standIns...)`. */
  openApp: (options?: LaunchOptions, phone?: (typeof PHONES)['regular']) => Promise<Page>;
  stop: () => Promise<void>;
}

const ACTION_TIMEOUT_MS = 20_000;
const NAVIGATION_TIMEOUT_MS = 90_000;

async function prepareLaunch(context: BrowserContext, apiUrl: string, { prepare }: LaunchOptions) {
  // tsx wraps named functions in `__name`, which serialized functions then need in the page.
  await context.addInitScript(`
    globalThis.__name = (target) => target;
    globalThis.previewOptions = { apiUrl: ${JSON.stringify(apiUrl)}, prepare: ${String(prepare)} };
  `);
}

/** Serves the dev entry point's web build to Chromium. WEB_BUILD_DIRECTORY names a build to reuse. */
export async function startHarness(): Promise<Harness> {
  const webServer = await serveWebBuild(process.env.WEB_BUILD_DIRECTORY ?? exportWebBuild());
  const browser = await launchChromium();
  let apiServer: ReturnType<typeof startApiServer> | undefined;

  return {
    openApp: async (options = {}, { insets, ...viewport } = PHONES.regular) => {
      const apiUrl = options.needsServer ? (await (apiServer ??= startApiServer())).url : webServer.url;
      const localStorage = Object.entries({ ...DEFAULT_STORED_DATA, ...options.storedData }).map(
        ([name, data]) => ({
          name,
          value: encodeRow(data, []),
        }),
      );
      const context = await browser.newContext({
        viewport,
        deviceScaleFactor: 2,
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: { cookies: [], origins: [{ origin: webServer.url, localStorage }] },
      });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      await prepareLaunch(context, options.apiUrl ?? apiUrl, options);

      const page = await context.newPage();
      page.on('pageerror', (error) => {
        console.error(error);
        process.exitCode = 1;
      });
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.goto(webServer.url, { timeout: NAVIGATION_TIMEOUT_MS });
      await page.getByRole('button').first().waitFor({ timeout: NAVIGATION_TIMEOUT_MS });
      return page;
    },
    stop: async () => {
      await browser.close();
      webServer.stop();
      // A server that failed to start has already rejected `openApp`.
      await apiServer?.then(({ stop }) => stop()).catch(() => undefined);
    },
  };
}
