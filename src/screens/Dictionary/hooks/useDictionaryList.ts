import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Dialect } from '../../../dialect/dialects';
import type { Dictionary } from '../../../dictionary/dictionary';
import type { SearchResult } from '../../../dictionary/types';
import { useStores } from '../../../stores/StoresContext';
import { type ListItem, listLetterItems, listResultItems, listStartItems } from '../listItems';
import type { DictionaryFilter } from './useDictionaryFilter';

/** Returns the rows for `filter`, and the search's `result` if it has a query. */
export function useDictionaryList(
  dictionary: Dictionary | undefined,
  { query, letter, language }: DictionaryFilter,
  dialect: Dialect,
): { items: ListItem[]; result?: SearchResult } {
  const { t } = useTranslation();
  const history = useStore(useStores().history, (state) => state.records);
  return useMemo(() => {
    if (!dictionary) return { items: [] };
    const context = { t, language, dialect };
    if (letter) return { items: listLetterItems(dictionary, letter, context) };
    if (query.trim() === '') return { items: listStartItems(dictionary, history, context) };
    const result = dictionary.search(query, language);
    return { items: listResultItems(dictionary, result, query, context), result };
  }, [dialect, dictionary, history, language, letter, query, t]);
}
