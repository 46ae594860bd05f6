import type { VoiceFeedback } from '../stores/voiceFeedbackStore';
import type { Language } from '../text/languages';

/** The limit that Apple documents for `contextualStrings`. */
const MAX_WORD_COUNT = 100;
/** Latin letters, with apostrophes and hyphens inside a word. */
const WORD_PATTERN = /[a-zà-öø-ÿ]+(?:['’-][a-zà-öø-ÿ]+)*/gi;

const splitWords = (text: string): string[] => text.normalize('NFC').match(WORD_PATTERN) ?? [];

/** Returns the words that the user's fixes in `language` added, in the order of `records`. */
export function listFixedWords(records: readonly VoiceFeedback[], language: Language): string[] {
  const fixedWords = records
    .filter(({ lang }) => lang === language)
    .flatMap(({ rawTranscript, aiTranscript, finalText }) => {
      const shownWords = new Set(splitWords((aiTranscript ?? rawTranscript).toLowerCase()));
      return splitWords(finalText).filter((word) => !shownWords.has(word.toLowerCase()));
    });
  return [...new Set(fixedWords)].slice(0, MAX_WORD_COUNT);
}
