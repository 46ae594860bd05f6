import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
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
  const isOnline = useIsOnline();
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
  // Offline, Translate would only link back to these rows.
  if (!isListEmpty) return isOnline && button;

  // An `EmptyState` is so tall that the keyboard, which is open here, would cover its button.
  return (
    <Card style={styles.noMatches}>
      <View style={styles.noMatchesText}>
        <AppText role="heading" variant="row" isCentered>
          {t('dictionary.noMatches')}
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary} isCentered>
          {t(isOnline ? 'dictionary.noMatchesHint' : 'dictionary.noMatchesOfflineHint')}
        </AppText>
      </View>
      {button}
    </Card>
  );
}
