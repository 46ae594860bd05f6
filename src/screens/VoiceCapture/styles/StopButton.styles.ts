import { StyleSheet } from 'react-native';

import { applyOpacity, colors, createGlow, radii } from '../../../theme';

export const MAX_RING_SCALE = 1.5;

const DIAMETER = 80;
const circle = { width: DIAMETER, height: DIAMETER, borderRadius: radii.pill };

export const styles = StyleSheet.create({
  container: { height: DIAMETER * MAX_RING_SCALE, alignItems: 'center', justifyContent: 'center' },
  disc: { ...circle, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  listeningDisc: { backgroundColor: colors.errorFill, ...createGlow('hero', colors.errorFill) },
  halo: {
    ...circle,
    position: 'absolute',
    backgroundColor: applyOpacity(colors.errorFill, 0.16),
    transform: [{ scale: 1.3 }],
  },
  ring: { ...circle, position: 'absolute', borderWidth: 2, borderColor: colors.error },
});
