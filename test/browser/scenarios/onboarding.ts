import { pressButton } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const storedData = { onboarding: { isComplete: false } };

export const scenarios: Record<string, Scenario> = {
  translation: { storedData },
  dictionary: { storedData, run: (page) => pressButton(page, 'Next') },
  dialects: { storedData, run: (page) => pressButton(page, 'Skip') },
};
