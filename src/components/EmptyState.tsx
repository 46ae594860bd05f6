import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: IconName;
  color?: string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills a scroll view that has nothing to list, or that failed to load. */
export function EmptyState({ icon, color = colors.accentLight, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} color={color} size={144} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.md },
  message: { maxWidth: 250 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.section },
});
