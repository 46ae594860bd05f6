import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../theme';
import { styles } from '../styles/LetterStrip.styles';

interface LetterStripProps {
  letters: string[];
  selectedLetter: string | null;
  onToggle: (letter: string) => void;
}

export function LetterStrip({ letters, selectedLetter, onToggle }: LetterStripProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      aria-label={t('dictionary.lettersLabel')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {letters.map((letter) => {
        const isSelected = letter === selectedLetter;
        return (
          <Touchable
            key={letter}
            aria-selected={isSelected}
            onPress={() => {
              Keyboard.dismiss();
              onToggle(letter);
            }}
            style={[styles.letter, isSelected && styles.selectedLetter]}
          >
            <AppText variant="row" color={isSelected ? colors.textOnAccent : colors.textSecondary}>
              {letter.toUpperCase()}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
