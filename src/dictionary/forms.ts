import { type Dialect, DIALECTS } from '../dialect/dialects';
import type { Language } from '../text/languages';
import { splitWords } from './normalize';
import type { DictionaryEntry } from './types';

/** A dialect's form, or a variant when `dialect` is null. */
export interface KrioluForm {
  text: string;
  dialect: Dialect | null;
}

/** Returns the form of `dialect`, or the Santiago form when it has none of its own. */
export function getKrioluForm(entry: DictionaryEntry, dialect: Dialect): string {
  return entry.kriolu[dialect] ?? entry.kriolu.santiago;
}

export function getHeadword(entry: DictionaryEntry, language: Language, dialect: Dialect): string {
  return language === 'en' ? entry.english : getKrioluForm(entry, dialect);
}

export function listOwnDialects(entry: DictionaryEntry): Dialect[] {
  return DIALECTS.filter((dialect) => entry.kriolu[dialect] !== null);
}

const createKey = (text: string): string => splitWords(text).join(' ');

/** Returns the form or variant that matches `query` better than the form of `dialect` does, if any. */
export function findMatchedForm(
  entry: DictionaryEntry,
  query: string,
  dialect: Dialect,
): KrioluForm | undefined {
  const queryKey = createKey(query);
  const forms = [
    ...[dialect, ...DIALECTS].map((each) => ({ text: getKrioluForm(entry, each), dialect: each })),
    ...entry.variants.map((text) => ({ text, dialect: null })),
  ];
  const match =
    forms.find(({ text }) => createKey(text) === queryKey) ??
    forms.find(({ text }) => createKey(text).startsWith(queryKey)) ??
    forms.find(({ text }) => createKey(text).includes(queryKey));
  return match === forms[0] ? undefined : match;
}
