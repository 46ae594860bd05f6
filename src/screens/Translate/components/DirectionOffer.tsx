import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { OtherLanguageOffer } from '../../../components/OtherLanguageOffer';
import { useStores } from '../../../stores/StoresContext';
import { guessLanguage } from '../../../text/guessLanguage';

/** Offers the opposite direction when the input is written in the target language. */
export function DirectionOffer() {
  const { t } = useTranslation();
  const { translation } = useStores();
  const { inputText, sourceLang } = useStore(translation);
  const language = guessLanguage(inputText);
  if (!language || language === sourceLang) return null;

  const translateFromGuess = () => {
    Keyboard.dismiss();
    translation.fillInput(inputText.trim(), language);
    translation.translate();
  };

  return (
    <OtherLanguageOffer
      language={language}
      actionLabel={t(`translate.switchFrom.${language}`)}
      onAccept={translateFromGuess}
    />
  );
}
