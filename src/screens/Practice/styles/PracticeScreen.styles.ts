import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, flexDirection: 'row', gap: 3 },
  step: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceNeutralStrong },
  completedStep: { backgroundColor: colors.accent },
  reviewLabel: { marginTop: spacing.md },
  missedCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  missedTexts: { flex: 1 },
  footer: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  action: { flexGrow: 1 },
});
