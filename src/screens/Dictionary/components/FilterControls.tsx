import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '../../../components/SearchField';
import { Segments } from '../../../components/Segments';
import { LANGUAGES } from '../../../text/languages';
import type { DictionaryFilter, FilterActions } from '../hooks/useDictionaryFilter';
import { styles } from '../styles/DictionaryScreen.styles';
import { LetterStrip } from './LetterStrip';

interface FilterControlsProps extends FilterActions {
  filter: DictionaryFilter;
  letters: string[];
}

export function FilterControls({ filter, letters, ...actions }: FilterControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      <SearchField
        label={t(`dictionary.searchLabel.${filter.language}`)}
        value={filter.query}
        onChangeText={actions.editQuery}
      />
      <Segments
        label={t('dictionary.languageLabel')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        value={filter.language}
        onChange={actions.chooseLanguage}
      />
      {filter.query === '' && (
        <LetterStrip letters={letters} selectedLetter={filter.letter} onToggle={actions.toggleLetter} />
      )}
    </View>
  );
}
