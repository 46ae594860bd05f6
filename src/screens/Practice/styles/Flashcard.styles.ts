import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  half: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  side: { alignItems: 'center', gap: spacing.sm },
  // Reserves the height of a typical answer, so that the question stays in place when it appears.
  answer: { minHeight: 160, justifyContent: 'center', gap: spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
});
