import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.lg,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radii.featureCard,
    overflow: 'hidden',
  },
  fullWidthCard: { flexBasis: '100%' },
  tint: { position: 'absolute', inset: 0 },
  name: { marginTop: spacing.sm },
  topic: { flexGrow: 1, marginBottom: spacing.xxs },
});
