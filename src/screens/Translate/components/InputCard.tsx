import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppTextInput } from '../../../components/AppTextInput';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { useLanguageLabel } from '../../../hooks/useLanguageLabel';
import { useStores } from '../../../stores/StoresContext';
import { styles } from '../styles/InputCard.styles';
import { CharacterCounter } from './CharacterCounter';
import { MicrophoneButton } from './MicrophoneButton';

/** In a shorter window, a third empty line would push the offline banner's link out of view. */
const MIN_HEIGHT_FOR_TALL_INPUT = 640;

export function InputCard() {
  const { t } = useTranslation();
  const { translation, dialect } = useStores();
  const { inputText, sourceLang } = useStore(translation);
  const currentDialect = useStore(dialect).current;
  const languageLabel = useLanguageLabel(sourceLang, currentDialect);
  const [isFocused, setIsFocused] = useState(false);
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_TALL_INPUT;
  // Phones have no Kriolu keyboard, and autocorrect would turn Kriolu into English or Portuguese.
  const isEnglish = sourceLang === 'en';

  return (
    <Card style={[styles.card, isFocused && styles.focusedCard]}>
      <SectionLabel>{languageLabel}</SectionLabel>
      <AppTextInput
        aria-label={t('translate.inputLabel')}
        placeholder={t(`translate.placeholder.${sourceLang}`)}
        multiline
        autoCorrect={isEnglish}
        spellCheck={isEnglish}
        value={inputText}
        onChangeText={translation.editInput}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isTall && styles.tallInput]}
      />
      <View style={styles.footer}>
        <CharacterCounter text={inputText} />
        {inputText.trim() !== '' && (
          <SpeakerButton
            text={inputText}
            language={sourceLang}
            dialect={currentDialect}
            label={t('speech.listenToInput')}
          />
        )}
        <MicrophoneButton language={sourceLang} />
      </View>
      {inputText !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('translate.clear')}
          onPress={translation.clearInput}
          style={styles.clearButton}
        />
      )}
    </Card>
  );
}
