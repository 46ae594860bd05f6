import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';

import { type Harness, PHONES, startHarness } from './harness/harness';
import { loadScenarios } from './harness/scenario';

const MIN_TARGET_SIZE = 44;

/** The states that together show each screen and each kind of control. */
const SCENARIO_NAMES = [
  'deletion-confirmation',
  'dictionary-start',
  'dictionary-other-language',
  'dictionary-entry-senses',
  'dictionary-word-by-word',
  'favorites-deleted',
  'favorites-snapshot',
  'guides-tab',
  'guides-lesson',
  'guides-practice-answer',
  'history-off-with-items',
  'message-feedback',
  'onboarding-dialects',
  'picker-blocked',
  'settings-top',
  'settings-about',
  'translate-result',
  'translate-offline',
  'translate-large-text',
  'voice-listening',
  'voice-result',
  'voice-fix',
];

let harness: Harness;
before(async () => (harness = await startHarness()));
after(() => harness.stop());

/** Finds controls by behavior (a field, a pointer cursor), so that one without a role is listed too. */
function listControls(page: Page) {
  return page.evaluate(() => {
    const hasPointer = (element: Element | null) => element && getComputedStyle(element).cursor === 'pointer';
    const isField = (element: Element) => element.matches('input, textarea');
    return [...document.querySelectorAll<HTMLElement>('body *')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter(
        (element) =>
          element.matches('input, textarea, button') ||
          (hasPointer(element) &&
            !hasPointer(element.parentElement) &&
            !element.parentElement?.closest('button')),
      )
      .map((element) => ({
        role: element.role ?? (isField(element) ? 'textbox' : null),
        // An icon is a glyph in the private use area, and names nothing.
        name: (element.ariaLabel ?? element.innerText).replace(/[\p{Co}\s]+/gu, ' ').trim(),
        size: Math.min(element.offsetWidth, element.offsetHeight),
      }));
  });
}

for (const scenarioName of SCENARIO_NAMES) {
  test(`every control of ${scenarioName} has a role, a name and a 44-point target`, async (context) => {
    const [, scenario] = (await loadScenarios(new RegExp(`^${scenarioName}$`)))[0];
    const page = await harness.openApp(scenario, PHONES.small);
    context.after(() => page.context().close());
    await scenario.run?.(page);

    const controls = await listControls(page);

    assert.notEqual(controls.length, 0);
    assert.deepEqual(
      controls.filter(({ role, name, size }) => !role || !name || size < MIN_TARGET_SIZE),
      [],
    );
  });
}
