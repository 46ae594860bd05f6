import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { Dialect } from '../dialect/dialects';
import { getHeadword } from '../dictionary/forms';
import type { DictionaryEntry } from '../dictionary/types';
import { useStores } from '../stores/StoresContext';
import { getOtherLanguage, type Language } from '../text/languages';

/** Returns the action that opens an entry. Only this records a look-up, so keystrokes leave no history. */
export function useOpenEntry(dialect: Dialect): (entry: DictionaryEntry, language: Language) => void {
  const navigation = useNavigation();
  const { history } = useStores();
  return useCallback(
    (entry, language) => {
      Keyboard.dismiss();
      navigation.navigate('Entry', { entryId: entry.id });
      history.recordLookup({
        query: getHeadword(entry, language, dialect),
        resultPreview: getHeadword(entry, getOtherLanguage(language), dialect),
        lang: language,
        dialect,
        entryId: entry.id,
      });
    },
    [dialect, history, navigation],
  );
}
