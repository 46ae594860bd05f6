import { useNavigation } from '@react-navigation/native';

import { loadDictionary } from '../../../dictionary/dictionary';
import type { HistoryItem } from '../../../stores/historyStore';
import { useStores } from '../../../stores/StoresContext';

/** Returns the action that reopens an item without a request. A look-up with no entry opens as a search. */
export function useOpenHistoryItem(): (item: HistoryItem) => void {
  const navigation = useNavigation();
  const { translation } = useStores();

  return ({ kind, query, lang, dialect, resultPreview, entryId }) => {
    if (kind === 'translate') {
      translation.reopen({ sourceText: query, sourceLang: lang, targetText: resultPreview, dialect });
      navigation.navigate('Tabs', { screen: 'Translate' }, { pop: true });
    } else if (entryId && loadDictionary().findEntry(entryId)) {
      navigation.navigate('Entry', { entryId, dialect });
    } else {
      navigation.navigate('Tabs', { screen: 'Dictionary', params: { query, language: lang } }, { pop: true });
    }
  };
}
