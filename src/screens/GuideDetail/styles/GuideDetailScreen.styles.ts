import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  introduction: { gap: spacing.md, borderRadius: radii.featureCard },
  introductionHeader: { gap: spacing.md },
  introductionRow: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexShrink: 1, gap: 2 },
  phrasesHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  phrases: { gap: spacing.sm, marginVertical: spacing.xxs },
});
