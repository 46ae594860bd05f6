import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SectionLabel } from '../../../components/SectionLabel';
import { SpeakerButton } from '../../../components/SpeakerButton';
import type { PracticeRound } from '../../../guides/practice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors } from '../../../theme';
import { styles } from '../styles/PracticeScreen.styles';

export function RoundSummary({ round: { cardCount, missedCards } }: { round: PracticeRound }) {
  const { t } = useTranslation();
  const message = t('practice.finishMessage', { recalled: cardCount - missedCards.length, total: cardCount });
  useAnnouncement(message);
  return (
    <>
      <EmptyState icon="trophy" color={colors.warning} title={t('practice.finishTitle')} message={message} />
      {missedCards.length > 0 && (
        <View style={styles.reviewLabel}>
          <SectionLabel>{t('practice.review')}</SectionLabel>
        </View>
      )}
      {missedCards.map(({ id, english, kriolu, dialect }) => (
        <Card key={id} variant="tinted" style={styles.missedCard}>
          <View accessible style={styles.missedTexts}>
            <AppText variant="row" color={colors.accentLight}>
              {kriolu}
            </AppText>
            <AppText variant="bodySmall">{english}</AppText>
          </View>
          <SpeakerButton text={kriolu} language="kea" dialect={dialect} />
        </Card>
      ))}
    </>
  );
}
