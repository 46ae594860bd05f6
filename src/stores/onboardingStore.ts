import { z } from 'zod';

import type { Persistence } from './persistence/persistence';
import { createValueStore, type ValueStore } from './persistence/valueStore';

export function createOnboardingStore(persistence: Persistence): ValueStore<{ isComplete: boolean }> {
  return createValueStore(persistence, {
    name: 'onboarding',
    schema: z.object({ isComplete: z.boolean() }),
    createDefaults: () => ({ isComplete: false }),
    // It holds nothing about the user, who must stay in Settings to see the outcome of a deletion.
    isRetainedOnReset: true,
  });
}
