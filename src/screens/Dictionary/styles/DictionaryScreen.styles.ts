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
  footer: { flexGrow: 1, paddingTop: spacing.md },
  size: { alignSelf: 'center' },
});
