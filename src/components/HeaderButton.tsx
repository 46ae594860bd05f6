import { StyleSheet } from 'react-native';

import { colors, MAX_HEADER_FONT_SCALE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A labelled pill for a header. */
export function HeaderButton({ label, icon, onPress }: HeaderButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="control" color={colors.accentLight} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accentButton,
  },
});
