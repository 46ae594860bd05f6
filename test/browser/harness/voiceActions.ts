import type { Page } from 'playwright-core';

import { pressButton } from './actions';

/** Stored data of a user who translates from Kriolu and has agreed to the voice notice. */
export const KRIOLU_SPEAKER = { settings: { defaultDirection: 'kea-en' }, voiceConsent: { isGiven: true } };

export async function recordSpeech(page: Page): Promise<void> {
  await pressButton(page, /^Speak (English|Kriolu)$/);
  await pressButton(page, 'Stop listening');
}

export async function openSettingsRow(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, title);
}
