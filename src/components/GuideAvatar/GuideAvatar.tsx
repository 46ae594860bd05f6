import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { GuideId } from '../../guides/guides';
import { applyOpacity, createGlow, guideHues, radii } from '../../theme';
import { PORTRAIT_SIZE } from './Face';
import { PORTRAITS } from './portraits';

/** A decorative portrait. The guide's name must stand beside it. */
export function GuideAvatar({ guideId, size }: { guideId: GuideId; size: number }) {
  const Portrait = PORTRAITS[guideId];
  const color = guideHues[guideId].base;
  return (
    <View
      aria-hidden
      style={[styles.ring, { width: size, height: size, borderColor: color }, createGlow('avatar', color)]}
    >
      <View style={[styles.clip, { backgroundColor: applyOpacity(color, 0.35) }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${PORTRAIT_SIZE} ${PORTRAIT_SIZE}`}>
          <Portrait />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderRadius: radii.pill },
  clip: { flex: 1, overflow: 'hidden', borderRadius: radii.pill },
});
