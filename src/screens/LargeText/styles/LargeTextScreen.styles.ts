import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  translation: { flexGrow: 1, justifyContent: 'center' },
  flipped: { transform: [{ rotate: '180deg' }] },
  source: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
});
