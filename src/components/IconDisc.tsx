import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  color: string;
  /** The diameter of the outer disc. */
  size: number;
}

/** An icon on two concentric tinted discs. */
export function IconDisc({ icon, color, size }: IconDiscProps) {
  const createDiscStyle = (diameter: number, opacity: number) => [
    styles.disc,
    { width: diameter, height: diameter, backgroundColor: applyOpacity(color, opacity) },
  ];
  return (
    <View style={createDiscStyle(size, 0.06)}>
      <View style={createDiscStyle(size * 0.76, 0.1)}>
        <Icon name={icon} color={color} size={Math.round(size * 0.37)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
