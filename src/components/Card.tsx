import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, createGlow, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends Omit<ViewProps, 'onBlur' | 'onFocus'> {
  /** `tinted` is for list rows, and `featured` for the one result of a screen. */
  variant?: 'outlined' | 'tinted' | 'neutral' | 'featured';
  /** Makes the whole card one button. A screen reader cannot reach other buttons inside it. */
  onPress?: () => void;
}

export function Card({ variant = 'outlined', onPress, style, ...props }: CardProps) {
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable {...props} feedback="row" onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentCard },
  neutral: { backgroundColor: colors.surfaceNeutral },
  featured: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.featureCard,
    ...createGlow('card'),
  },
});
