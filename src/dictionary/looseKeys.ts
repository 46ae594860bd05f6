import type { Language } from '../text/languages';
import { applySubstitutions, type Substitution } from '../text/substitutions';
import type { SearchIndex } from './types';

const SEPARATORS = /[ '-]/g;

/** Endings that a headword does not carry. English inflections are in the index itself. */
const SUFFIX_RULES: Record<Language, Substitution[]> = {
  en: [
    [/^can't$/, 'can'],
    [/^won't$/, 'will'],
    [/(n't|'s|'m|'re|'ve|'ll|'d)$/, ''],
  ],
  kea: [
    [/[-'](m|bu|u|b|l|nu|nos|n|s|nhos)$/, ''], // object pronoun
    [/(ba|du|da)$/, ''], // past and passive
    [/s$/, ''], // plural
    [/is$/, ''],
    [/as?$/, 'u'], // feminine
    [/r$/, ''], // Portuguese infinitive
  ],
};

export type LooseKeyLister = (key: string, language: Language) => string[];

/** The returned function lists the loose key of a search key, then those of its possible base forms. */
export function createLooseKeyLister(spellingRules: SearchIndex['spellingRules']): LooseKeyLister {
  const spellingSubstitutions: Record<Language, Substitution[]> = {
    en: [],
    kea: spellingRules.map(([pattern, replacement]) => [new RegExp(pattern, 'g'), replacement]),
  };

  return (key, language) => {
    const baseForms = SUFFIX_RULES[language].map(([pattern, replacement]) =>
      key.replace(pattern, replacement),
    );
    return [...new Set([key, ...baseForms])]
      .map((form) => applySubstitutions(form, spellingSubstitutions[language]).replace(SEPARATORS, ''))
      .filter((looseKey) => looseKey !== '');
  };
}
