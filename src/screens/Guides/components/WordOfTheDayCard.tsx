import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { Skeleton } from '../../../components/Skeleton';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Touchable } from '../../../components/Touchable';
import { getKrioluForm } from '../../../dictionary/forms';
import type { DictionaryEntry } from '../../../dictionary/types';
import { useStores } from '../../../stores/StoresContext';
import { colors } from '../../../theme';
import { useWordOfTheDay } from '../hooks/useWordOfTheDay';
import { styles } from '../styles/WordOfTheDayCard.styles';

function Word({ entry }: { entry: DictionaryEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialect = useStore(useStores().dialect, (state) => state.current);
  const word = getKrioluForm(entry, dialect);
  return (
    <>
      <View style={styles.row}>
        <Touchable
          testID="word-of-the-day"
          feedback="row"
          aria-label={`${word}, ${entry.english}`}
          accessibilityHint={t('guides.entryHint')}
          onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
          style={styles.word}
        >
          <AppText variant="hero" style={styles.text}>
            {word}
          </AppText>
          <AppText color={colors.textSecondary} style={styles.text}>
            {entry.english}
          </AppText>
        </Touchable>
        <SpeakerButton text={word} language="kea" dialect={dialect} variant="solid" />
      </View>
      {entry.example && (
        <View style={styles.example}>
          <AppText variant="control" color={colors.accentLight}>
            {entry.example.kriolu}
            {dialect !== 'santiago' && (
              <AppText variant="caption" color={colors.textMuted}>
                {` · ${t('dialect.names.santiago')}`}
              </AppText>
            )}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {entry.example.english}
          </AppText>
        </View>
      )}
    </>
  );
}

export function WordOfTheDayCard() {
  const { t } = useTranslation();
  const entry = useWordOfTheDay();
  return (
    <Card variant="featured" style={styles.card}>
      <SectionLabel color={colors.accentLight}>{t('guides.wordOfTheDay')}</SectionLabel>
      {entry ? (
        <Word entry={entry} />
      ) : (
        <View accessible aria-busy aria-label={t('guides.loadingWord')} style={styles.skeleton}>
          <Skeleton height={36} width="55%" />
          <Skeleton height={19} width="80%" />
          <Skeleton height={16} width="65%" />
        </View>
      )}
    </Card>
  );
}
