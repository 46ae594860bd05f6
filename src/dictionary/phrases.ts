import type { Language } from '../text/languages';
import { splitWords } from './normalize';
import type { DictionaryEntry } from './types';

const MAX_PHRASE_COUNT = 3;
const MIN_SIMILARITY = 0.55;

const countLetters = (words: Iterable<string>): number => [...words].join('').length;

/** The Dice coefficient of two word sets, by letter count, so that short function words weigh little. */
function getSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedWords = [...first].filter((word) => second.has(word));
  return (2 * countLetters(sharedWords)) / (countLetters(first) + countLetters(second));
}

/** Returns the entries with the part of speech "phrase" that share most of their words with `text`. */
export function findSimilarPhrases(
  entries: DictionaryEntry[],
  text: string,
  language: Language,
): DictionaryEntry[] {
  const words = new Set(splitWords(text));
  return entries
    .filter(({ pos }) => pos === 'phrase')
    .map((entry) => {
      const forms = language === 'en' ? [entry.englishNorm] : entry.krioluNorm;
      const similarities = forms.map((form) => getSimilarity(words, new Set(splitWords(form))));
      return { entry, similarity: Math.max(...similarities) };
    })
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_PHRASE_COUNT)
    .map(({ entry }) => entry);
}
