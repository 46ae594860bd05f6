import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../theme';

export const MIN_BAR_HEIGHT = 4;
export const MAX_BAR_HEIGHT = 64;

export const styles = StyleSheet.create({
  waveform: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 320,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 4, borderRadius: radii.pill, backgroundColor: colors.accent },
});
