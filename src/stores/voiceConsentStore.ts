import { z } from 'zod';

import type { Persistence } from './persistence/persistence';
import { createValueStore, type ValueStore } from './persistence/valueStore';

export function createVoiceConsentStore(persistence: Persistence): ValueStore<{ isGiven: boolean }> {
  return createValueStore(persistence, {
    name: 'voiceConsent',
    schema: z.object({ isGiven: z.boolean() }),
    createDefaults: () => ({ isGiven: false }),
  });
}
