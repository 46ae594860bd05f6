import { z } from 'zod';
import { createStore } from 'zustand';

import type { ReadonlyStore } from '../readonlyStore';
import type { Persistence, PersistenceOptions } from './persistence';
import { decodeRow, encodeRow } from './rowFormat';

interface ValueOptions<Value> extends PersistenceOptions {
  schema: z.ZodType<Value> & { shape: Record<string, z.ZodType> };
  createDefaults: () => NoInfer<Value>;
}

export interface ValueStore<Value> extends ReadonlyStore<Value> {
  update: (changes: Partial<Value>) => void;
}

const fieldsSchema = z.record(z.string(), z.unknown()).catch({});

function selectValidFields(data: unknown, shape: Record<string, z.ZodType>): object {
  return Object.fromEntries(
    Object.entries(fieldsSchema.parse(data)).flatMap(([fieldName, fieldValue]) => {
      const result = shape[fieldName]?.safeParse(fieldValue);
      return result?.success ? [[fieldName, result.data]] : [];
    }),
  );
}

/**
 * Creates a store for one small object, kept in one row. Each field is validated by itself: a missing or
 * invalid field takes its default, so adding a field needs no migration.
 */
export function createValueStore<Value extends object>(
  persistence: Persistence,
  { name, schema, createDefaults, migrations = [], isRetainedOnReset = false }: ValueOptions<Value>,
): ValueStore<Value> {
  const store = createStore<Value>(createDefaults);
  let changesBeforeLoad: Partial<Value> | null = {};

  const saveValue = () => persistence.enqueue(new Map([[name, encodeRow(store.getState(), migrations)]]));

  function update(changes: Partial<Value>): void {
    store.setState(changes);
    if (changesBeforeLoad) Object.assign(changesBeforeLoad, changes);
    else saveValue();
  }

  async function load(): Promise<void> {
    const [entry] = await persistence.storage.multiGet([name]);
    const row = entry?.[1] ?? null;
    const changes = { ...selectValidFields(decodeRow(row, migrations), schema.shape), ...changesBeforeLoad };
    changesBeforeLoad = null;
    store.setState(changes);
    // A generated default, such as an id, must be the same at the next launch.
    if (encodeRow(store.getState(), migrations) !== row) saveValue();
  }

  persistence.register({ load, reset: () => update(createDefaults()), isRetainedOnReset });
  return { ...store, update };
}
