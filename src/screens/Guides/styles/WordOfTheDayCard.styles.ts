import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  word: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
  example: { gap: 2 },
  skeleton: { gap: spacing.xs, paddingTop: 3 },
});
