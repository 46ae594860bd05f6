import { z } from 'zod';

import { DEFAULT_DIALECT, type Dialect, DIALECTS } from '../dialect/dialects';
import type { Persistence } from './persistence/persistence';
import { createValueStore, type ValueStore } from './persistence/valueStore';

const dialectStateSchema = z.object({
  current: z.enum(DIALECTS),
  source: z.enum(['default', 'gps', 'manual']),
  auto: z.boolean(),
  island: z.string().nullable(),
  placeLabel: z.string().nullable(),
  detectedAt: z.iso.datetime().nullable(),
});

type DialectState = z.infer<typeof dialectStateSchema>;

export interface DialectStore extends ValueStore<DialectState> {
  chooseDialect: (dialect: Dialect) => void;
}

export function createDialectStore(persistence: Persistence): DialectStore {
  const store = createValueStore(persistence, {
    name: 'dialect',
    schema: dialectStateSchema,
    createDefaults: (): DialectState => ({
      current: DEFAULT_DIALECT,
      source: 'default',
      auto: true,
      island: null,
      placeLabel: null,
      detectedAt: null,
    }),
  });
  return {
    ...store,
    chooseDialect: (dialect) => store.update({ current: dialect, source: 'manual', auto: false }),
  };
}
