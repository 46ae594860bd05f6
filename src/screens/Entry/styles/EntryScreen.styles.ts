import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  section: { gap: spacing.sm, marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  stack: { alignItems: 'flex-end' },
  stackedText: { alignSelf: 'stretch' },
  form: { paddingVertical: 10, paddingLeft: spacing.md, borderWidth: 2, borderColor: colors.transparent },
  currentForm: { backgroundColor: colors.accentSelected, borderColor: colors.accent },
  pronunciation: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  wrappingText: { flexShrink: 1 },
});
