import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  translation: { flexGrow: 1, justifyContent: 'center' },
  flipped: { transform: [{ rotate: '180deg' }] },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  sourceText: { flex: 1 },
});
