import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  pages: { flex: 1 },
  card: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  artFrame: { flexGrow: 1, minHeight: 150 },
  // Absolute, so that the drawing takes the space that the text leaves and never sets the card's height.
  art: { position: 'absolute', inset: 0 },
  // Equal heights keep the titles aligned while the cards slide.
  text: { minHeight: 120, gap: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.inactive },
  currentDot: { width: 26, backgroundColor: colors.accent },
  skip: { minHeight: sizes.button },
});
