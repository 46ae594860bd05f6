import { KEY_END, KEY_START, scanRows } from './keyTable';
import type { KeyTable } from './types';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Returns the entries one edit from `query`, or else, for a long query, two edits from it. */
export function findTypoEntryIndexes(table: KeyTable, query: string): number[] {
  if (query.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  const oneEditMatches = findWithinEdits(table, query, 1);
  if (oneEditMatches.length > 0 || query.length < MIN_LENGTH_FOR_TWO_EDITS) return oneEditMatches;
  return findWithinEdits(table, query, 2);
}

function findWithinEdits(table: KeyTable, query: string, maxEdits: number): number[] {
  const entryIndexes = new Set<number>();
  for (const fragment of splitIntoFragments(KEY_START + query + KEY_END, maxEdits + 1)) {
    scanRows(table, fragment, (key, entryIndex) => {
      if (isWithinEdits(query, key, maxEdits)) entryIndexes.add(entryIndex);
      return true;
    });
  }
  return [...entryIndexes];
}

/**
 * Splits `text` into `count` fragments with one character left out between them. An edit, a
 * transposition included, then changes at most one fragment, so `count - 1` edits leave one intact.
 */
function splitIntoFragments(text: string, count: number): string[] {
  const step = (text.length + 1) / count;
  return Array.from({ length: count }, (_, index) =>
    text.slice(Math.round(index * step), Math.round((index + 1) * step) - 1),
  );
}

/** An edit is the insertion, deletion or replacement of a character, or the transposition of two. */
function isWithinEdits(left: string, right: string, maxEdits: number): boolean {
  if (left === right) return true;
  if (maxEdits === 0 || Math.abs(left.length - right.length) > maxEdits) return false;
  let index = 0;
  while (left[index] === right[index]) index += 1;
  const isRestWithinEdits = (leftOffset: number, rightOffset: number): boolean =>
    isWithinEdits(left.slice(index + leftOffset), right.slice(index + rightOffset), maxEdits - 1);
  const isTransposition = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    isRestWithinEdits(1, 1) ||
    isRestWithinEdits(1, 0) ||
    isRestWithinEdits(0, 1) ||
    (isTransposition && isRestWithinEdits(2, 2))
  );
}
