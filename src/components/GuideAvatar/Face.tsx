import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors, illustrationColors as palette } from '../../theme';

/** Portraits are drawn in a square of this size, symmetrical about x = 60. */
export const PORTRAIT_SIZE = 120;

interface SkinProps {
  skin: { base: string; shade: string };
}

export function Shoulders({ skin, shirtColor }: SkinProps & { shirtColor: string }) {
  return (
    <G>
      <Path d="M14 122C15 102 30 95 50 90H70C90 95 105 102 106 122Z" fill={shirtColor} />
      <Path d="M51 72V86Q51 89 46 91Q60 110 74 91Q69 89 69 86V72Z" fill={skin.base} />
      <Path d="M51 72V83Q60 91 69 84V72Z" fill={skin.shade} />
    </G>
  );
}

export function Head({ skin }: SkinProps) {
  return (
    <G>
      {[38.5, 81.5].map((x) => (
        <G key={x}>
          <Ellipse cx={x} cy={58} rx={4} ry={5.5} fill={skin.base} />
          <Ellipse cx={x} cy={58} rx={2} ry={3} fill={skin.shade} />
        </G>
      ))}
      <Path d="M39 52C39 36 48 28 60 28S81 36 81 52C81 71 73 83 60 83S39 71 39 52Z" fill={skin.base} />
      {[47, 73].map((x) => (
        <Ellipse key={x} cx={x} cy={65} rx={4.5} ry={3.2} fill={palette.blush} opacity={0.28} />
      ))}
      <Path
        d="M55.5 63.5Q55 66 57.5 66Q60 67.8 62.5 66Q65 66 64.5 63.5"
        fill="none"
        stroke={skin.shade}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
    </G>
  );
}

export function Eyes() {
  return [51, 69].map((x) => (
    <G key={x}>
      <Path d={`M${x - 4.5} 56.5q4.5-6 9 0q-4.5 3.4-9 0Z`} fill={colors.text} />
      <Circle cx={x} cy={55.7} r={2.4} fill={palette.ink} />
      <Circle cx={x + 0.9} cy={55} r={0.7} fill={colors.text} />
      <Line path={`M${x - 4.5} 56.3q4.5-6 9 0`} color={palette.ink} width={1.3} />
    </G>
  ));
}

export function Smile({ lipColor }: { lipColor: string }) {
  return (
    <G>
      <Path
        d="M52 70.5Q60 72 68 70.5Q66 77.5 60 77.5T52 70.5Z"
        fill={palette.mouth}
        stroke={lipColor}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <Path d="M53.2 71.4Q60 72.7 66.8 71.4L65.5 74Q60 75.4 54.5 74Z" fill={colors.text} />
    </G>
  );
}

export function Line({ path, color, width }: { path: string; color: string; width: number }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
