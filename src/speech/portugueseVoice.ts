import type { Voice } from '../services/audioOutput';
import { applySubstitutions, type Substitution } from '../text/substitutions';

const WORD = /[a-zà-öø-ÿ]+/g;
const VOWEL = '[aeiouáâãàéêíóôõú]';
const CONSONANT = '[b-df-hj-np-tv-z]';

/** Object pronouns without a vowel, which a voice would read as the names of letters. */
const CLITIC_RULES: Substitution[] = [
  [/[-'’]m(?![a-zà-ÿ])/g, '-me'],
  [/[-'’]([blns])(?![a-zà-ÿ])/g, '$1'],
];

/** Ordered substitutions within one lower-case word, from ALUPEC to Portuguese spelling. */
const WORD_RULES: Substitution[] = [
  [/^[nm]$/, 'um'],
  [/^y$/, 'i'],
  [/^([dk])$/, '$1i'],
  // Portuguese stresses a final -u or -i, and reads an unstressed -o and -e with nearly those sounds.
  [new RegExp(`(${VOWEL}${CONSONANT}+)u(s?)$`), '$1o$2'],
  [new RegExp(`(${VOWEL}${CONSONANT}+)i(s?)$`), '$1e$2'],
  // A monosyllable's -e would be mute, as it should be only in the pronoun -me.
  [new RegExp(`^(?!me$)(${CONSONANT}+)e$`), '$1ê'],
  [/k$/, 'ke'],
  [/k(?=[eéêií])/g, 'qu'],
  [/k/g, 'c'],
  [/g(?=[eéêií])/g, 'gu'],
  [/x/g, 'ch'],
  [new RegExp(`(${VOWEL})s(?=${VOWEL})`, 'g'), '$1ss'],
  [/ãu/g, 'ão'],
  [/an(s?)$/, 'ã$1'],
  // Without the accent, the stress would move off a final -em.
  [new RegExp(`(${VOWEL}${CONSONANT}+u?)en$`), '$1én'],
  [new RegExp(`(${VOWEL})n(?=$|[pb])`, 'g'), '$1m'],
];

/** Respells Kriolu so that a Portuguese voice pronounces it: "N kre kaza" gives "um crê caza". */
export function respellForPortuguese(text: string): string {
  return applySubstitutions(text.normalize('NFC').toLowerCase(), CLITIC_RULES).replace(WORD, (word) =>
    applySubstitutions(word, WORD_RULES),
  );
}

/** Prefers European Portuguese, whose sounds are nearer to Kriolu's. */
export function findPortugueseVoice(voices: Voice[]): Voice | undefined {
  // Android also lists voices that need a connection, and names them so.
  const candidates = voices.filter(
    ({ language, identifier }) => /^pt(-|$)/.test(language) && !identifier.endsWith('-network'),
  );
  return candidates.find(({ language }) => language === 'pt-PT') ?? candidates[0];
}
