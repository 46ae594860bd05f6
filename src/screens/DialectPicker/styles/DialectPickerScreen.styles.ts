import { StyleSheet } from 'react-native';

import { fonts, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  mapCredit: { fontFamily: fonts.regular, textAlign: 'right' },
  choices: { gap: spacing.sm },
});
