import { splitWords } from '../dictionary/normalize';
import type { Language } from './languages';

const MIN_MARKER_COUNT = 2;

/** Frequent words, without accents, that are not also common in the other language. */
const MARKERS: Record<Language, ReadonlySet<string>> = {
  en: new Set(
    splitWords(`
      i i'm you your he she we they it it's my the this that is are was will have can don't not and
      to of in for with what where when how good morning night thank thanks please love much
    `),
  ),
  kea: new Set(
    splitWords(`
      n mi bu bo el nu nhos nha nhu kel kes un e y sta ta ka ca dja tene kre sabi sabe bai di de na pa ku
      ki modi undi onde kuze pamodi txeu tcheu tudu tud dretu dret bon boa dia noti obrigadu sodadi sodade
    `),
  ),
};

/** Returns the language that `text` is clearly written in, or null if it is too short or mixed. */
export function guessLanguage(text: string): Language | null {
  const words = splitWords(text);
  const countMarkers = (language: Language) => words.filter((word) => MARKERS[language].has(word)).length;
  const lead = countMarkers('en') - countMarkers('kea');
  if (Math.abs(lead) < MIN_MARKER_COUNT) return null;
  return lead > 0 ? 'en' : 'kea';
}
