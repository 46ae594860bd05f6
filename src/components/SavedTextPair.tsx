import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dialect } from '../dialect/dialects';
import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SavedTextPairProps {
  source: string;
  target: string;
  dialect: Dialect;
  icon: IconName;
  caption: string;
}

/** The content of a row in Favorites or History: both texts, then a caption with the dialect. */
export function SavedTextPair({ source, target, dialect, icon, caption }: SavedTextPairProps) {
  const { t } = useTranslation();
  const maxLineCount = useHasLargeFont() ? 4 : 2;
  return (
    <>
      <AppText numberOfLines={maxLineCount}>{source}</AppText>
      <AppText variant="row" color={colors.accentLight} numberOfLines={maxLineCount}>
        {target}
      </AppText>
      <View style={styles.details}>
        <Icon name={icon} size={14} color={colors.textMuted} />
        <AppText variant="caption" color={colors.textMuted} style={styles.caption}>
          {caption} · {t(`dialect.names.${dialect}`)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxs },
  caption: { flexShrink: 1 },
});
