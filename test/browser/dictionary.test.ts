import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { loadDictionary } from '../../src/dictionary/dictionary';
import { openTab, pressButton, submitText } from './harness/actions';
import { type Harness, startHarness } from './harness/harness';

let harness: Harness;
before(async () => (harness = await startHarness()));
after(() => harness.stop());

test("a gloss of the real engine opens its entry, whose form plays in the server's voice", async () => {
  const page = await harness.openApp({ needsServer: true });
  await submitText(page, 'The woman sells fish.');
  await pressButton(page, 'Word by word');
  await pressButton(page, /woman: mudjer$/i);

  const [response] = await Promise.all([
    page.waitForResponse((each) => each.url().endsWith('/speak') && each.request().method() === 'POST'),
    pressButton(page, 'Listen to mudjer, Santiago'),
  ]);
  await page.getByRole('button', { name: 'Listen to mudjer, Santiago' }).waitFor();

  assert.equal(response.headers()['content-type'], 'audio/mpeg');
  const counts = await page.evaluate(() => ({
    clipCount: standIns.speechFiles.listFiles().length,
    fallbackCount: standIns.audioOutput.sounds.length,
  }));
  assert.deepEqual(counts, { clipCount: 1, fallbackCount: 0 });
});

test("scrolling reaches a letter's last entry, with only some of its rows mounted", async () => {
  const entries = loadDictionary().listByLetter('u', 'en');
  const page = await harness.openApp();
  await openTab(page, 'Dictionary');
  await pressButton(page, 'U');

  await page.waitForFunction((lastHeadword) => {
    const list = document.querySelector('[data-testid="dictionary-list"]')!;
    list.scrollTop = list.scrollHeight;
    return [...list.querySelectorAll('[data-testid="headword"]')].at(-1)?.textContent === lastHeadword;
  }, entries.at(-1)?.english);

  assert.ok((await page.getByTestId('headword').count()) < entries.length / 2);
});
