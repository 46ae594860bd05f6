import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, paddingRight: spacing.sm },
  layout: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row' },
});
