import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
}

/** One option of a list. Put the rows in a view with `role="radiogroup"`. */
export function ChoiceRow({ title, subtitle, isSelected, onPress, leading }: ChoiceRowProps) {
  const hasLargeFont = useHasLargeFont();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={subtitle}
      feedback="row"
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {!hasLargeFont && leading}
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" color={isSelected ? colors.textSecondary : colors.textMuted}>
          {subtitle}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? colors.accent : colors.textMuted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceNeutral,
  },
  selected: { backgroundColor: colors.accentSelected, borderColor: colors.accent },
  text: { flex: 1 },
});
