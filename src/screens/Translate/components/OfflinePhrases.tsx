import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { EntryRow } from '../../../components/EntryRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { findSimilarPhrases } from '../../../dictionary/phrases';
import { useDictionary } from '../../../hooks/useDictionary';
import { useOpenEntry } from '../../../hooks/useOpenEntry';
import { useStores } from '../../../stores/StoresContext';
import { styles } from '../styles/TranslateScreen.styles';

export const ESSENTIAL_ENTRY_IDS = [
  'how-much-is-it.phrase',
  'where-is-the-bathroom.phrase',
  'i-dont-understand.phrase',
  'i-need-help.phrase',
];

/** Lists the dictionary's phrases that resemble the input, or essential ones while the input is blank. */
export function OfflinePhrases() {
  const { t } = useTranslation();
  const stores = useStores();
  const dictionary = useDictionary();
  const dialect = useStore(stores.dialect, (state) => state.current);
  const { inputText, sourceLang } = useStore(stores.translation);
  const text = useDeferredValue(inputText.trim());
  const openEntry = useOpenEntry(dialect);
  const entries = useMemo(() => {
    if (!dictionary) return [];
    if (text === '') return ESSENTIAL_ENTRY_IDS.flatMap((id) => dictionary.findEntry(id) ?? []);
    return findSimilarPhrases(dictionary.entries, text, sourceLang);
  }, [dictionary, sourceLang, text]);
  if (entries.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel>{t('translate.offlinePhrases')}</SectionLabel>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} language={sourceLang} dialect={dialect} onOpen={openEntry} />
      ))}
    </View>
  );
}
