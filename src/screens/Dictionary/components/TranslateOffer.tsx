import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStores } from '../../../stores/StoresContext';
import type { Language } from '../../../text/languages';
import { colors } from '../../../theme';
import { styles } from '../styles/DictionaryScreen.styles';

interface TranslateOfferProps {
  query: string;
  language: Language;
  isListEmpty: boolean;
}

/** Hands the query to Translate. It follows the rows, or replaces them when there are none. */
export function TranslateOffer({ query, language, isListEmpty }: TranslateOfferProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { translation } = useStores();
  useAnnouncement(isListEmpty ? t('dictionary.noMatches') : undefined);

  const translateQuery = () => {
    Keyboard.dismiss();
    translation.fillInput(query, language);
    translation.translate();
    navigation.navigate('Tabs', { screen: 'Translate' });
  };
  const button = (
    <Button
      variant="secondary"
      icon="language"
      label={t('dictionary.translateQuery')}
      onPress={translateQuery}
    />
  );
  if (!isListEmpty) return button;

  // An `EmptyState` is so tall that the keyboard, which is open here, would cover its button.
  return (
    <Card style={styles.noMatches}>
      <View style={styles.noMatchesText}>
        <AppText role="heading" variant="row" isCentered>
          {t('dictionary.noMatches')}
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary} isCentered>
          {t('dictionary.noMatchesHint')}
        </AppText>
      </View>
      {button}
    </Card>
  );
}
