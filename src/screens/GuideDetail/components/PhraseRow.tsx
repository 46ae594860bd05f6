import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { FavoriteButton } from '../../../components/FavoriteButton';
import { SpeakerButton } from '../../../components/SpeakerButton';
import type { Dialect } from '../../../dialect/dialects';
import type { GuidePhrase } from '../../../guides/guides';
import { useHasLargeFont } from '../../../hooks/useHasLargeFont';
import { colors } from '../../../theme';
import { styles } from '../styles/PhraseRow.styles';

export function PhraseRow({ phrase, dialect }: { phrase: GuidePhrase; dialect: Dialect }) {
  const { t } = useTranslation();
  const hasLargeFont = useHasLargeFont();
  const kriolu = phrase.kriolu[dialect];
  return (
    <Card testID={phrase.id} variant="tinted" style={styles.card}>
      <View style={[styles.layout, !hasLargeFont && styles.row]}>
        <View accessible style={styles.texts}>
          <AppText variant="heading" color={colors.accentLight}>
            {kriolu}
          </AppText>
          <AppText variant="bodySmall">{phrase.english}</AppText>
        </View>
        <View style={styles.actions}>
          <SpeakerButton text={kriolu} language="kea" dialect={dialect} />
          <FavoriteButton
            kind="guidePhrase"
            refId={phrase.id}
            source={phrase.english}
            target={kriolu}
            sourceLang="en"
            dialect={dialect}
            variant="plain"
          />
        </View>
      </View>
      {phrase.note && (
        <AppText variant="caption" color={colors.textMuted}>
          {phrase.note}
        </AppText>
      )}
      {dialect !== 'santiago' && kriolu === phrase.kriolu.santiago && (
        <View style={styles.row}>
          <Badge label={t('guides.sameAsSantiago')} />
        </View>
      )}
    </Card>
  );
}
