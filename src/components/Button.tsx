import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { colors, createGlow, fonts, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: colors.textOnAccent,
  secondary: colors.accentLight,
  destructive: colors.text,
  text: colors.accentLight,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in place of the icons. The button stays enabled unless `disabled` is set. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  // At a large font size, the label needs the icons' width.
  const hasIcons = !useHasLargeFont();
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      haptic={isPrimary || variant === 'destructive' ? 'action' : 'selection'}
      style={[styles.button, styles[variant], isPrimary && !disabled && styles.glow, style]}
    >
      {isPrimary && (
        <LinearGradient
          colors={[colors.accent, colors.accentDark]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.gradient}
        />
      )}
      {hasIcons && icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={variant === 'text' ? 'control' : 'button'}
        color={color}
        isCentered
        style={[styles.label, variant === 'secondary' && styles.secondaryLabel]}
      >
        {label}
      </AppText>
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        hasIcons && trailingIcon && <Icon name={trailingIcon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentButton, borderWidth: 1, borderColor: colors.borderStrong },
  destructive: { backgroundColor: colors.errorFill },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  glow: createGlow('button'),
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.card },
  label: { flexShrink: 1 },
  secondaryLabel: { fontFamily: fonts.bold },
});
