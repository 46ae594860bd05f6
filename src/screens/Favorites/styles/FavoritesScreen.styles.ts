import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  snapshot: { gap: spacing.xs },
  snapshotActions: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
  copyButton: { marginLeft: 'auto' },
});
