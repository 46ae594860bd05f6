import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { loadDictionary } from '../dictionary/dictionary';
import { splitWords } from '../dictionary/normalize';
import type { DictionaryEntry, PartOfSpeech } from '../dictionary/types';
import { type GuidePhrase, loadPhrases } from './guides';

const CONTENT_WORD_CLASSES: readonly PartOfSpeech[] = ['noun', 'verb', 'adj'];
const MIN_WORD_LENGTH = 4;
/** A prime above the number of candidates: each appears once per cycle, in no alphabetical order. */
const DAY_STRIDE = 7919;

let bundledCandidates: DictionaryEntry[] | undefined;

/**
 * Lists the neutral content words that have an example and that a lesson teaches in the same sense, which
 * means that one phrase contains both the English and the Kriolu word. Each Kriolu word appears once.
 */
export function listCandidates(entries: DictionaryEntry[], phrases: GuidePhrase[]): DictionaryEntry[] {
  const taughtWords = new Set(phrases.flatMap(({ english }) => splitWords(english)));
  const taughtPairs = new Set(
    phrases.flatMap(({ english, kriolu }) => {
      const krioluWords = splitWords(kriolu.santiago).filter((word) => word.length >= MIN_WORD_LENGTH);
      return splitWords(english).flatMap((englishWord) =>
        krioluWords.map((word) => `${englishWord}:${word}`),
      );
    }),
  );
  const candidates = entries.filter(({ english, kriolu, pos, register, example }) => {
    if (register !== null || !example || !CONTENT_WORD_CLASSES.includes(pos)) return false;
    // Spares most entries the normalization below, which is slow on Hermes.
    if (!taughtWords.has(english)) return false;
    const word = splitWords(kriolu.santiago).join(' ');
    return taughtPairs.has(`${english}:${word}`) && splitWords(example.kriolu).includes(word);
  });
  return [...new Map(candidates.map((entry) => [entry.kriolu.santiago, entry])).values()];
}

/** Returns the entry for the local day of `date`. The first call loads the dictionary. */
export function getWordOfTheDay(date: Date): DictionaryEntry | undefined {
  bundledCandidates ??= listCandidates(loadDictionary().entries, loadPhrases());
  const dayIndex = Math.abs(differenceInCalendarDays(date, new Date(2000, 0, 1)));
  return bundledCandidates[(dayIndex * DAY_STRIDE) % bundledCandidates.length];
}
