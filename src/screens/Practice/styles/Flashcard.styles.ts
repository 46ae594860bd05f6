import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  half: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  side: { alignItems: 'center', gap: spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
});
