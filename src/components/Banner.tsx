import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { applyOpacity, colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
} as const satisfies Record<string, IconName>;

/** A message up to this length still reads well in a narrow column beside the action. */
const MAX_SHORT_MESSAGE_LENGTH = 50;

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A status message. A screen reader announces a warning or an error when it appears. */
export function Banner({ tone, message, title, icon = DEFAULT_ICONS[tone], action }: BannerProps) {
  const color = colors[tone];
  const { fontScale } = useWindowDimensions();
  const minContentWidth = message.length > MAX_SHORT_MESSAGE_LENGTH ? 200 : 160;
  const tintStyle = { backgroundColor: applyOpacity(color, 0.12), borderColor: applyOpacity(color, 0.3) };
  useAnnouncement(
    tone === 'warning' || tone === 'error' ? [title, message].filter(Boolean).join('. ') : undefined,
  );

  return (
    <View style={[styles.banner, tintStyle]}>
      <View style={[styles.content, { flexBasis: minContentWidth * fontScale }]}>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          {title && <AppText variant="control">{title}</AppText>}
          <AppText variant="bodySmall" color={title ? colors.textSecondary : color}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, tintStyle]}>
          <AppText variant="control" isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  // The large `flexGrow` leaves the action its own width on a shared line, and the full width once it wraps.
  content: { flexGrow: 1000, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
