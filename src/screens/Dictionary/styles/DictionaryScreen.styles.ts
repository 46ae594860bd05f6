import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  pinnedControls: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  // A list does not measure `gap`, so its estimates would drift over a thousand rows. Rows have padding.
  content: { gap: 0 },
  contentBelowControls: { paddingTop: 0 },
  row: { paddingTop: spacing.sm },
  heading: { paddingTop: spacing.xs },
  footer: { paddingTop: spacing.sm },
  noMatches: { gap: spacing.md },
  noMatchesText: { gap: spacing.xxs },
  size: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxs },
  sizeText: { flex: 1 },
});
