import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  exampleText: { flex: 1 },
});
