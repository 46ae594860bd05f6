import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

const HEADWORD_WIDTHS = ['45%', '60%', '35%', '50%'] as const;

/** Rows in the shape of entries, shown while the dictionary loads. */
export function DictionarySkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('dictionary.loading')} style={styles.group}>
      {HEADWORD_WIDTHS.map((width) => (
        <Card key={width} variant="tinted" style={styles.group}>
          <Skeleton width={width} height={16} />
          <Skeleton width="30%" height={14} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
