import type { Page } from 'playwright-core';

import { openDialectPicker } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

async function showDetection(page: Page): Promise<void> {
  await openDialectPicker(page);
  await page.getByRole('switch').evaluate((element) => element.parentElement?.scrollIntoView());
}

export const scenarios: Record<string, Scenario> = {
  default: { run: openDialectPicker },
  manual: {
    storedData: { dialect: { current: 'fogo', source: 'manual', auto: false } },
    run: openDialectPicker,
  },
  island: {
    prepare: ({ location }) => Object.assign(location, { permission: 'granted' }),
    run: openDialectPicker,
  },
  abroad: {
    prepare: ({ location }) =>
      Object.assign(location, {
        permission: 'granted',
        position: { latitude: 38.72, longitude: -9.14 },
        placeName: 'Lisbon, Portugal',
      }),
    run: showDetection,
  },
  locating: {
    prepare: ({ location }) =>
      Object.assign(location, { permission: 'granted', getPosition: () => new Promise(() => undefined) }),
    run: showDetection,
  },
  failed: {
    prepare: ({ location }) =>
      Object.assign(location, {
        permission: 'granted',
        getPosition: () => Promise.reject(new Error('Location services are disabled.')),
      }),
    run: showDetection,
  },
  denied: {
    prepare: ({ location }) => Object.assign(location, { permission: 'denied' }),
    run: showDetection,
  },
  blocked: {
    prepare: ({ location }) => Object.assign(location, { permission: 'blocked' }),
    run: showDetection,
  },
};
