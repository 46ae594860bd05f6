import type { ComponentProps } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, createGlow, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { tinted: colors.accentLight, solid: colors.textOnAccent, plain: colors.textMuted };

interface IconButtonProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: string;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'tinted',
  color = ICON_COLORS[variant],
  isBusy = false,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : <Icon name={icon} color={color} size={21} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  tinted: { backgroundColor: colors.accentButton },
  solid: { backgroundColor: colors.accent, ...createGlow('button') },
  plain: { backgroundColor: colors.transparent },
});
