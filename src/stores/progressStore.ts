import { z } from 'zod';

import type { Persistence } from './persistence/persistence';
import { createValueStore, type ValueStore } from './persistence/valueStore';

export interface ProgressStore extends ValueStore<{ practicedLessonIds: string[] }> {
  markPracticed: (lessonId: string) => void;
}

export function createProgressStore(persistence: Persistence): ProgressStore {
  const store = createValueStore(persistence, {
    name: 'progress',
    schema: z.object({ practicedLessonIds: z.array(z.string()) }),
    createDefaults: () => ({ practicedLessonIds: [] }),
  });
  return {
    ...store,
    markPracticed: (lessonId) =>
      store.update({ practicedLessonIds: [...new Set([...store.getState().practicedLessonIds, lessonId])] }),
  };
}
