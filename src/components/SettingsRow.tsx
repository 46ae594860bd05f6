import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { applyOpacity, colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Makes the row a switch. */
  toggle?: { value: boolean; onChange: (value: boolean) => void };
  /** A control below the title, such as `Segments`. */
  children?: ReactNode;
}

export function SettingsRow({
  title,
  subtitle,
  icon,
  color = colors.accentLight,
  onPress,
  toggle,
  children,
}: SettingsRowProps) {
  // At a large font size, the title needs the icon's width to avoid breaking inside a word.
  const hasLargeFont = useHasLargeFont();
  const content = (
    <>
      {icon && !hasLargeFont && (
        <View style={[styles.iconTile, { backgroundColor: applyOpacity(color, 0.12) }]}>
          <Icon name={icon} size={22} color={color} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color={colors.textMuted}>
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
  const rowProps = {
    'aria-label': title,
    accessibilityHint: subtitle,
    feedback: 'row',
    style: styles.row,
  } as const;

  return (
    <View style={styles.container}>
      {toggle ? (
        <Touchable
          {...rowProps}
          role="switch"
          aria-checked={toggle.value}
          onPress={() => toggle.onChange(!toggle.value)}
        >
          {content}
          <SwitchIndicator isOn={toggle.value} />
        </Touchable>
      ) : onPress ? (
        <Touchable {...rowProps} onPress={onPress}>
          {content}
          <Icon name="chevron-forward" color={colors.textMuted} />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
