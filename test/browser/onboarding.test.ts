import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { type Harness, PHONES, startHarness } from './harness/harness';

let harness: Harness;
before(async () => (harness = await startHarness()));
after(() => harness.stop());

test('scrolling to the last card shows Allow and Not now', async () => {
  const page = await harness.openApp({ storedData: { onboarding: { isComplete: false } } });

  await page.getByTestId('onboarding-pages').hover();
  await page.mouse.wheel(2 * PHONES.regular.width, 0);

  await page.getByRole('button', { name: 'Allow' }).waitFor();
  assert.ok(await page.getByRole('button', { name: 'Not now' }).isVisible());
  assert.equal(await page.getByRole('heading').innerText(), 'Speak like the island');
});
