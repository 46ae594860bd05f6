// A key table is one string because the engine's native `indexOf` scans it far faster than an
// interpreted loop scans an array, and it needs no construction at start-up.
import type { KeyTable } from './types';

export const KEY_START = '\n';
export const KEY_END = '\t';

/** Calls `visitRow` for each row whose key contains `fragment`, in table order, while it returns true. */
export function scanRows(
  table: KeyTable,
  fragment: string,
  visitRow: (key: string, entryIndex: number) => boolean,
): void {
  let matchIndex = table.indexOf(fragment);
  while (matchIndex !== -1) {
    const keyStart = table.lastIndexOf(KEY_START, matchIndex) + 1;
    const keyEnd = table.indexOf(KEY_END, keyStart);
    const rowEnd = table.indexOf(KEY_START, keyEnd);
    // Digits in `fragment` can also match the entry index, which is no match of the key.
    const isInKey = matchIndex < keyEnd;
    if (isInKey && !visitRow(table.slice(keyStart, keyEnd), Number(table.slice(keyEnd + 1, rowEnd)))) return;
    matchIndex = table.indexOf(fragment, rowEnd);
  }
}

/** Returns up to `limit` distinct entry indexes: the matches of the first fragment, then of the next. */
export function findEntryIndexes(table: KeyTable, fragments: string[], limit: number): number[] {
  const entryIndexes = new Set<number>();
  for (const fragment of fragments) {
    if (entryIndexes.size >= limit) break;
    scanRows(table, fragment, (_key, entryIndex) => entryIndexes.add(entryIndex).size < limit);
  }
  return [...entryIndexes];
}

export function findExactEntryIndexes(table: KeyTable, key: string, limit: number): number[] {
  return findEntryIndexes(table, [KEY_START + key + KEY_END], limit);
}
