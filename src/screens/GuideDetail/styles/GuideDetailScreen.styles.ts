import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  introduction: { gap: spacing.md, borderRadius: radii.featureCard },
  introductionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  phrases: { gap: spacing.sm, marginVertical: spacing.sm },
});
