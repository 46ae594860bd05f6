import type { Addressee } from '../api/translation';
import type { Dialect } from './dialects';

export const ADDRESSEES: readonly Addressee[] = ['informal', 'elderMan', 'elderWoman', 'plural'];

const SOTAVENTO_PRONOUNS = { informal: 'bu', elderMan: 'nhu', elderWoman: 'nha', plural: 'nhos' };

/** The subject pronoun for "you". */
export const PRONOUNS: Record<Dialect, Record<Addressee, string>> = {
  santiago: SOTAVENTO_PRONOUNS,
  fogo: SOTAVENTO_PRONOUNS,
  barlavento: { informal: 'bo', elderMan: 'bosê', elderWoman: 'bosê', plural: 'bzot' },
};
