import type { TFunction } from 'i18next';

import type { Dialect } from '../../dialect/dialects';
import type { Dictionary } from '../../dictionary/dictionary';
import { findMatchedForm, getHeadword } from '../../dictionary/forms';
import { normalizeText } from '../../dictionary/normalize';
import { findSimilarPhrases } from '../../dictionary/phrases';
import type { DictionaryEntry, SearchResult } from '../../dictionary/types';
import type { HistoryItem } from '../../stores/historyStore';
import type { Language } from '../../text/languages';

type ItemContent =
  | { kind: 'heading' | 'notice'; text: string }
  | { kind: 'entry'; entry: DictionaryEntry; language: Language; matchCaption?: string; hasNote?: boolean };

export type ListItem = ItemContent & { key: string };

interface ListContext {
  t: TFunction;
  language: Language;
  dialect: Dialect;
}

const MAX_RECENT_COUNT = 3;

export const STARTER_ENTRY_IDS = {
  culture: ['warm-hospitality.noun', 'longing.noun', 'greeting.noun', 'mutual-help.noun', 'sweetheart.noun'],
  everyday: ['water.noun', 'house.noun', 'family.noun', 'friend.noun', 'eat.verb', 'today.adv'],
};

/** A section without items has no heading either. */
function createSection(title: string | null, contents: ItemContent[]): ListItem[] {
  const heading: ItemContent[] = title && contents.length > 0 ? [{ kind: 'heading', text: title }] : [];
  return [...heading, ...contents].map((content) => ({
    ...content,
    key: `${title}:${content.kind === 'entry' ? `${content.entry.id}:${content.matchCaption}` : content.text}`,
  }));
}

export function listStartItems(
  dictionary: Dictionary,
  history: readonly HistoryItem[],
  { t, language }: ListContext,
): ListItem[] {
  const createItems = (entryIds: string[], headwordLanguage: Language): ItemContent[] =>
    entryIds
      .flatMap((id) => dictionary.findEntry(id) ?? [])
      .map((entry) => ({ kind: 'entry', entry, language: headwordLanguage }));
  const recentIds = [...new Set(history.flatMap(({ entryId }) => entryId ?? []))].slice(0, MAX_RECENT_COUNT);
  return [
    ...createSection(t('dictionary.sections.recent'), createItems(recentIds, language)),
    ...createSection(t('dictionary.sections.culture'), createItems(STARTER_ENTRY_IDS.culture, 'kea')),
    ...createSection(t('dictionary.sections.everyday'), createItems(STARTER_ENTRY_IDS.everyday, language)),
  ];
}

export function listLetterItems(
  dictionary: Dictionary,
  letter: string,
  { t, language, dialect }: ListContext,
): ListItem[] {
  const entries = dictionary.listByLetter(letter, language === 'en' ? 'en' : dialect);
  return createSection(
    t('dictionary.sections.letter', { letter: letter.toUpperCase(), count: entries.length }),
    entries.map((entry) => ({ kind: 'entry', entry, language })),
  );
}

export function listResultItems(
  dictionary: Dictionary,
  { matches, similar, words }: SearchResult,
  query: string,
  { t, language, dialect }: ListContext,
): ListItem[] {
  function createMatchItem(entry: DictionaryEntry): ItemContent {
    const form = language === 'kea' ? findMatchedForm(entry, query, dialect) : undefined;
    const matchCaption = form?.dialect
      ? t('dictionary.matchedForm', { dialect: t(`dialect.names.${form.dialect}`), form: form.text })
      : form && t('dictionary.matchedVariant', { form: form.text });
    return { kind: 'entry', entry, language, matchCaption, hasNote: true };
  }

  function createWordItem({ word, entry }: SearchResult['words'][number]): ItemContent {
    if (!entry) return { kind: 'notice', text: t('dictionary.unknownWord', { word }) };
    const isHeadword = normalizeText(getHeadword(entry, language, dialect)) === word;
    const matchCaption = isHeadword ? undefined : t('dictionary.matchedWord', { word });
    return { kind: 'entry', entry, language, matchCaption };
  }

  const hasKnownWord = words.some(({ entry }) => entry);
  const phrases = words.length > 0 ? findSimilarPhrases(dictionary.entries, query, language) : [];
  const otherSimilar = similar.filter((entry) => !phrases.includes(entry));
  return [
    ...createSection(null, matches.map(createMatchItem)),
    ...createSection(t('dictionary.sections.phrases'), phrases.map(createMatchItem)),
    ...createSection(t('dictionary.sections.words'), hasKnownWord ? words.map(createWordItem) : []),
    ...createSection(t('dictionary.sections.similar'), otherSimilar.map(createMatchItem)),
  ];
}
