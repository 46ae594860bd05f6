import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  // The strip runs through the gutters, so that a cut-off letter shows that it scrolls.
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceNeutral,
  },
  selectedLetter: { backgroundColor: colors.accent },
});
