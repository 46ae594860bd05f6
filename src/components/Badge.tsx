import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  color?: string;
  icon?: IconName;
}

/** A small tag, such as a part of speech. */
export function Badge({ label, color = colors.textSecondary, icon }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.12) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
