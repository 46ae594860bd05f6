import type { Page } from 'playwright-core';

import { openTab, pressButton } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const scrollToText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());

async function openAbout(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'About');
}

export const scenarios: Record<string, Scenario> = {
  top: { run: (page) => openTab(page, 'Settings') },
  bottom: { run: (page) => openTab(page, 'Settings').then(() => scrollToText(page, 'About')) },
  about: { run: openAbout },
  'about-privacy': { run: (page) => openAbout(page).then(() => scrollToText(page, 'Your privacy')) },
  'about-credits': { run: (page) => openAbout(page).then(() => scrollToText(page, 'Sources and credits')) },
};
