import { StyleSheet } from 'react-native';

import { colors, createGlow, sizes, spacing, typography } from '../../../theme';

export const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md, borderColor: colors.borderInput },
  focusedCard: { borderColor: colors.accentLight, ...createGlow('card') },
  input: {
    ...typography.input,
    minHeight: 2 * typography.input.lineHeight,
    maxHeight: 7 * typography.input.lineHeight,
    marginTop: spacing.sm,
    marginBottom: spacing.xxs,
  },
  tallInput: { minHeight: 3 * typography.input.lineHeight },
  footer: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  counter: { flex: 1, fontVariant: ['tabular-nums'] },
  clearButton: { position: 'absolute', top: 2, right: 2 },
});
