import { z } from 'zod';

/** Converts stored data of one format version to the next. */
export type Migration = (data: unknown) => unknown;

const rowSchema = z.object({ version: z.int().positive(), data: z.unknown() });

/** The format version is 1 plus the number of `migrations`, so adding a migration raises it. */
export function encodeRow(data: unknown, migrations: readonly Migration[]): string {
  return JSON.stringify({ version: migrations.length + 1, data });
}

/** Returns the row's data in the current format, not yet validated, or undefined for a corrupt row. */
export function decodeRow(row: string | null, migrations: readonly Migration[]): unknown {
  try {
    const { version, data } = rowSchema.parse(JSON.parse(row ?? ''));
    return migrations.slice(version - 1).reduce((migratedData, migrate) => migrate(migratedData), data);
  } catch {
    return undefined;
  }
}
