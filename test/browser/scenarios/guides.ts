import type { Page } from 'playwright-core';

import { openTab, pressButton } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const FOGO = { dialect: { current: 'fogo', source: 'manual', auto: false } };
const PROGRESS = { progress: { practicedLessonIds: ['manny-pronouns', 'manny-being'] } };

async function openGuides(page: Page): Promise<void> {
  await openTab(page, 'Guides');
  await page.getByTestId('word-of-the-day').waitFor();
}

async function openGuide(page: Page, name: string): Promise<void> {
  await openGuides(page);
  await pressButton(page, new RegExp(`^${name}`));
}

async function startPractice(page: Page): Promise<void> {
  await openGuide(page, 'Tereza');
  await pressButton(page, 'Practice this lesson');
}

async function gradeCards(page: Page, grades: string[]): Promise<void> {
  for (const grade of grades) {
    await pressButton(page, 'Show answer');
    await pressButton(page, grade);
  }
}

export const scenarios: Record<string, Scenario> = {
  tab: { storedData: PROGRESS, run: openGuides },
  lesson: { run: (page) => openGuide(page, 'Maria') },
  resumed: { storedData: PROGRESS, run: (page) => openGuide(page, 'Manny') },
  phrases: {
    storedData: FOGO,
    run: async (page) => {
      await openGuide(page, 'António');
      await page.getByRole('button', { name: 'Add to favorites' }).last().click();
      await page.getByRole('button', { name: /^Next/ }).scrollIntoViewIfNeeded();
    },
  },
  'practice-question': { run: startPractice },
  'practice-answer': {
    run: async (page) => {
      await startPractice(page);
      await gradeCards(page, ['Not yet', 'Got it', 'Got it', 'Got it']);
      await pressButton(page, 'Show answer');
    },
  },
  'practice-finished': {
    run: async (page) => {
      await startPractice(page);
      await gradeCards(page, ['Not yet', 'Not yet']);
      while (await page.getByRole('progressbar').isVisible()) await gradeCards(page, ['Got it']);
    },
  },
};
