import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceNeutral,
  },
  language: { flex: 1 },
  swapIcon: {
    width: 52,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
});
