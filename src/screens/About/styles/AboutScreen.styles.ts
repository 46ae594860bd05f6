import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.md },
  appIcon: {
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    borderRadius: radii.featureCard,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  meaning: { maxWidth: 300, marginTop: spacing.sm },
  item: { gap: spacing.xxs },
});
