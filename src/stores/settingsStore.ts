import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Persistence } from './persistence/persistence';
import { createValueStore, type ValueStore } from './persistence/valueStore';

const settingsSchema = z.object({
  defaultDirection: z.enum(['en-kea', 'kea-en']),
  speechRate: z.literal([0.75, 1, 1.25]),
  historyEnabled: z.boolean(),
  installId: z.uuid(),
});

export type SettingsStore = ValueStore<z.infer<typeof settingsSchema>>;

export function createSettingsStore(persistence: Persistence): SettingsStore {
  return createValueStore(persistence, {
    name: 'settings',
    schema: settingsSchema,
    createDefaults: () =>
      ({ defaultDirection: 'en-kea', speechRate: 1, historyEnabled: true, installId: randomUUID() }) as const,
  });
}
