import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.md },
  logo: { width: 120, height: 120 },
  meaning: { maxWidth: 300, marginTop: spacing.sm },
  item: { gap: spacing.xxs },
});
