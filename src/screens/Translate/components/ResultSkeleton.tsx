import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/Skeleton';
import { radii, sizes } from '../../../theme';
import { styles } from '../styles/ResultCard.styles';

export function ResultSkeleton() {
  const { t } = useTranslation();
  const button = <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />;
  return (
    <Card
      variant="featured"
      accessible
      role="progressbar"
      aria-label={t('translate.pending')}
      style={[styles.card, styles.inactiveCard]}
    >
      <Skeleton width="40%" height={16} />
      <Skeleton height={24} />
      <Skeleton width="65%" height={24} />
      <View style={styles.actions}>
        <View style={styles.actionGroup}>
          {button}
          {button}
        </View>
        <View style={styles.actionGroup}>
          {button}
          {button}
          {button}
        </View>
      </View>
    </Card>
  );
}
