import { useEffect, useState } from 'react';

import type { TabScreenProps } from '../../../navigation/routes';
import type { Language } from '../../../text/languages';

/** A query and a letter exclude each other. */
export interface DictionaryFilter {
  query: string;
  letter: string | null;
  language: Language;
}

export interface FilterActions {
  editQuery: (query: string) => void;
  toggleLetter: (letter: string) => void;
  chooseLanguage: (language: Language) => void;
}

/** Holds what the user searches or browses, starting over whenever the route brings a query. */
export function useDictionaryFilter({
  route: { params },
  navigation,
}: TabScreenProps<'Dictionary'>): [DictionaryFilter, FilterActions] {
  const [filter, setFilter] = useState<DictionaryFilter>({ query: '', letter: null, language: 'en' });
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params?.query !== undefined && params !== appliedParams) {
    setAppliedParams(params);
    setFilter({ query: params.query, letter: null, language: params.language ?? filter.language });
  }
  // The tab bar passes a route's params again, which would undo the user's later edits.
  useEffect(() => {
    if (params?.query !== undefined) navigation.setParams({ query: undefined });
  }, [navigation, params]);

  return [
    filter,
    {
      editQuery: (query) => setFilter({ ...filter, query, letter: null }),
      toggleLetter: (letter) =>
        setFilter({ ...filter, query: '', letter: letter === filter.letter ? null : letter }),
      chooseLanguage: (language) => setFilter({ ...filter, language, letter: null }),
    },
  ];
}
