import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { PracticeRound } from '../../../guides/practice';
import { colors } from '../../../theme';
import { styles } from '../styles/PracticeScreen.styles';

export function RoundProgress({ round: { queue, cardCount } }: { round: PracticeRound }) {
  const { t } = useTranslation();
  const recalledCount = cardCount - queue.length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('practice.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={cardCount}
      aria-valuenow={recalledCount}
      style={styles.progress}
    >
      <View style={styles.track}>
        {Array.from({ length: cardCount }, (_, index) => (
          <View key={index} style={[styles.step, index < recalledCount && styles.completedStep]} />
        ))}
      </View>
      <AppText variant="badge" color={colors.textSecondary}>
        {t('practice.progress', { recalled: recalledCount, total: cardCount })}
      </AppText>
    </View>
  );
}
