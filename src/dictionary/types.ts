import type { Dialect } from '../dialect/dialects';
import type { Language } from '../text/languages';

export type PartOfSpeech = 'noun' | 'verb' | 'adj' | 'adv' | 'pron' | 'prep' | 'conj' | 'interj' | 'phrase';
export type Provenance = 'attested' | 'derived' | 'model-written';

/** One sense, as in assets/data/dictionary.json. A null form or provenance means "same as Santiago". */
export interface DictionaryEntry {
  id: string;
  english: string;
  englishNorm: string;
  kriolu: { santiago: string; fogo: string | null; barlavento: string | null };
  krioluNorm: string[];
  pos: PartOfSpeech;
  register: 'vulgar' | 'slang' | 'formal' | null;
  notes: string;
  variants: string[];
  example: { english: string; kriolu: string } | null;
  provenance: Record<Dialect, Provenance | null>;
  ipa: Record<Dialect, string>;
}

/** Rows of `\n{key}\t{entry index}`, the most common entry first, followed by one `\n`. */
export type KeyTable = string;

/** The content of assets/data/search-index.json. */
export interface SearchIndex {
  keys: Record<Language, KeyTable>;
  /** Keys without separators: English with its inflected forms, Kriolu after `spellingRules`. */
  looseKeys: Record<Language, KeyTable>;
  spellingRules: [pattern: string, replacement: string][];
  letters: Record<Dialect | 'en', Record<string, number[]>>;
}

export interface SearchResult {
  /** Exact, then prefix, then substring matches. */
  matches: DictionaryEntry[];
  /** Other spellings, inflected forms and typos. */
  similar: DictionaryEntry[];
  /** For a sentence that is no headword, each word with its entry, or null if it has none. */
  words: { word: string; entry: DictionaryEntry | null }[];
  /** Whether the query is a word of the other language and not of the searched one. */
  isOtherLanguage: boolean;
}
