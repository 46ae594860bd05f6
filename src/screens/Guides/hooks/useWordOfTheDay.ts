import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { DictionaryEntry } from '../../../dictionary/types';
import { getWordOfTheDay } from '../../../guides/wordOfTheDay';
import { subscribeToAppState } from '../../../services/appState';

/** Returns today's entry, or undefined until the dictionary is loaded. */
export function useWordOfTheDay(): DictionaryEntry | undefined {
  const [entry, setEntry] = useState<DictionaryEntry>();
  useFocusEffect(
    useCallback(() => {
      const updateEntry = () => setEntry(getWordOfTheDay(new Date()));
      // Deferred, so that the screen appears before the dictionary is evaluated.
      const timer = setTimeout(updateEntry);
      const unsubscribe = subscribeToAppState('active', updateEntry);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, []),
  );
  return entry;
}
