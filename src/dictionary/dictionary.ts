import { createSearch, type Search } from './search';
import type { DictionaryEntry, SearchIndex } from './types';

type HeadwordSet = keyof SearchIndex['letters'];

export interface Dictionary {
  entries: DictionaryEntry[];
  search: Search;
  /** Lists the lower-case initials that have entries, for English or a dialect's headwords. */
  listLetters: (headwordSet: HeadwordSet) => string[];
  /** Lists all entries whose headword starts with the lower-case `letter`, in alphabetical order. */
  listByLetter: (letter: string, headwordSet: HeadwordSet) => DictionaryEntry[];
  findEntry: (id: string) => DictionaryEntry | undefined;
  /** Lists the other entries with the same English headword, the most common first. */
  listOtherSenses: (entry: DictionaryEntry) => DictionaryEntry[];
}

let bundledDictionary: Dictionary | undefined;

/** Returns the bundled dictionary. Its data is evaluated on the first call, so that it does not delay launch. */
export function loadDictionary(): Dictionary {
  bundledDictionary ??= createDictionary(
    require('../../assets/data/dictionary.json') as DictionaryEntry[],
    require('../../assets/data/search-index.json') as SearchIndex,
  );
  return bundledDictionary;
}

/** Returns the bundled dictionary only if it is already evaluated. */
export function getLoadedDictionary(): Dictionary | undefined {
  return bundledDictionary;
}

function createDictionary(entries: DictionaryEntry[], index: SearchIndex): Dictionary {
  return {
    entries,
    search: createSearch(entries, index),
    listLetters: (headwordSet) => Object.keys(index.letters[headwordSet]),
    listByLetter: (letter, headwordSet) =>
      (index.letters[headwordSet][letter] ?? []).flatMap((entryIndex) => entries[entryIndex] ?? []),
    findEntry: (id) => entries.find((entry) => entry.id === id),
    listOtherSenses: (entry) =>
      entries.filter((each) => each.englishNorm === entry.englishNorm && each !== entry),
  };
}
