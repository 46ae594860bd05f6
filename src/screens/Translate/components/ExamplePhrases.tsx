import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/SectionLabel';
import { useStores } from '../../../stores/StoresContext';
import { colors, hues } from '../../../theme';
import { styles } from '../styles/TranslateScreen.styles';

const TOPICS = [
  { name: 'greeting', icon: 'sunny', color: hues.amber.light },
  { name: 'family', icon: 'heart', color: hues.pink.light },
  { name: 'travel', icon: 'compass', color: hues.teal.light },
] as const;

/** Fills the empty screen with phrases that translate in one tap. */
export function ExamplePhrases() {
  const { t } = useTranslation();
  const { translation } = useStores();
  const sourceLang = useStore(translation, (state) => state.sourceLang);

  const translatePhrase = (phrase: string) => {
    Keyboard.dismiss();
    translation.fillInput(phrase);
    translation.translate();
  };

  return (
    <View style={styles.section}>
      <SectionLabel>{t('translate.examples.title')}</SectionLabel>
      {TOPICS.map(({ name, icon, color }) => {
        const phrase = t(`translate.examples.${sourceLang}.${name}`);
        return (
          <Card
            key={name}
            aria-label={phrase}
            variant="tinted"
            onPress={() => translatePhrase(phrase)}
            style={styles.example}
          >
            <Icon name={icon} color={color} />
            <AppText style={styles.exampleText}>{phrase}</AppText>
            <Icon name="arrow-forward" size={16} color={colors.textMuted} />
          </Card>
        );
      })}
    </View>
  );
}
