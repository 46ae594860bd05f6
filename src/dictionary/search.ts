import { getOtherLanguage, type Language } from '../text/languages';
import { findEntryIndexes, findExactEntryIndexes, KEY_END, KEY_START } from './keyTable';
import { createLooseKeyLister } from './looseKeys';
import { splitWords } from './normalize';
import type { DictionaryEntry, SearchIndex, SearchResult } from './types';
import { findTypoEntryIndexes } from './typos';

export const MAX_RESULTS = 50;
const MAX_SIMILAR = 8;

export type Search = (query: string, language: Language) => SearchResult;

export function createSearch(entries: DictionaryEntry[], index: SearchIndex): Search {
  const listLooseKeys = createLooseKeyLister(index.spellingRules);
  const getEntries = (entryIndexes: number[]): DictionaryEntry[] =>
    entryIndexes.flatMap((entryIndex) => entries[entryIndex] ?? []);

  /** Finds the same word in another spelling or inflection. */
  function findOtherForms(key: string, language: Language): number[] {
    const fragments = listLooseKeys(key, language).map((looseKey) => KEY_START + looseKey + KEY_END);
    return findEntryIndexes(index.looseKeys[language], fragments, MAX_SIMILAR);
  }

  /** Finds words that start like `key` in another spelling, then words that `key` may be a typo of. */
  function findGuesses(key: string, language: Language): number[] {
    const loosePrefixes = listLooseKeys(key, language).slice(0, 1);
    const fragments = loosePrefixes.map((looseKey) => KEY_START + looseKey);
    return [
      ...findEntryIndexes(index.looseKeys[language], fragments, MAX_SIMILAR / 2),
      ...findTypoEntryIndexes(index.keys[language], key),
    ];
  }

  function findWord(word: string, language: Language): number | undefined {
    return findExactEntryIndexes(index.keys[language], word, 1)[0] ?? findOtherForms(word, language)[0];
  }

  function findWordEntry(word: string, language: Language): DictionaryEntry | null {
    const entryIndex = findWord(word, language) ?? findTypoEntryIndexes(index.keys[language], word)[0];
    return entryIndex === undefined ? null : (entries[entryIndex] ?? null);
  }

  /** Whether more of `words` belong to the other language than to `language`. */
  function isOtherLanguage(words: string[], language: Language): boolean {
    const otherTable = index.keys[getOtherLanguage(language)];
    const otherCount = words.filter((word) => otherTable.includes(KEY_START + word + KEY_END)).length;
    return (
      otherCount > 0 && otherCount > words.filter((word) => findWord(word, language) !== undefined).length
    );
  }

  return (query, language) => {
    const words = splitWords(query);
    const key = words.join(' ');
    if (key === '') return { matches: [], similar: [], words: [], isOtherLanguage: false };

    const table = index.keys[language];
    const matches = findEntryIndexes(table, [KEY_START + key + KEY_END, KEY_START + key, key], MAX_RESULTS);
    const otherForms = findOtherForms(key, language);
    const isKnown = otherForms.length > 0 || table.includes(KEY_START + key);
    const candidates = isKnown ? otherForms : findGuesses(key, language);
    const similar = [...new Set(candidates)].filter((each) => !matches.includes(each)).slice(0, MAX_SIMILAR);
    const distinctWords = [...new Set(words)].slice(0, MAX_RESULTS);
    const isSentence = words.length > 1 && matches.length === 0 && otherForms.length === 0;

    return {
      matches: getEntries(matches.slice(0, MAX_RESULTS - similar.length)),
      similar: getEntries(similar),
      words: isSentence ? distinctWords.map((word) => ({ word, entry: findWordEntry(word, language) })) : [],
      isOtherLanguage: !isKnown && isOtherLanguage(distinctWords, language),
    };
  };
}
