import { StyleSheet } from 'react-native';

import { colors, spacing, typography } from '../../../theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md },
  inactiveCard: { borderColor: colors.borderStrong, boxShadow: 'none' },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  origin: { fontSize: typography.badge.fontSize },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  actionGroup: { flexDirection: 'row', gap: spacing.xs },
});
