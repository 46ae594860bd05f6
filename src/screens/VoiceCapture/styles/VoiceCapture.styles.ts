import { StyleSheet } from 'react-native';

import { spacing, typography } from '../../../theme';

export const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  separated: { marginTop: spacing.sm },
  liveTranscript: { minHeight: 3 * typography.input.lineHeight, justifyContent: 'center' },
  card: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  buttonRow: { flexDirection: 'row' },
  rowButton: { flex: 1, paddingHorizontal: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  fixInput: {
    ...typography.input,
    minHeight: 2 * typography.input.lineHeight,
    maxHeight: 5 * typography.input.lineHeight,
  },
});
