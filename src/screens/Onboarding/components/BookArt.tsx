import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { Line } from '../../../components/GuideAvatar/Face';
import { colors, fonts, hues, illustrationColors as palette } from '../../../theme';

const WORD_TAGS = [
  { word: 'morabeza', hue: hues.teal, width: 112, transform: 'translate(8 46) rotate(-8)' },
  { word: 'sodadi', hue: hues.pink, width: 84, transform: 'translate(140 6) rotate(4)' },
  { word: 'katxupa', hue: hues.amber, width: 94, transform: 'translate(222 82) rotate(9)' },
] as const;

/** Fogo's volcano and a fishing boat rise from an open dictionary. */
export function BookArt() {
  const { t } = useTranslation();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 300">
      <Circle cx={160} cy={160} r={122} fill={colors.accent} opacity={0.07} />
      <Circle cx={160} cy={160} r={94} fill={colors.accent} opacity={0.08} />
      <Circle cx={188} cy={116} r={25} fill={hues.amber.light} />
      <Path d="M48 204Q104 166 130 100l9 4 8-4 7 2Q178 164 232 204Z" fill={palette.rock} />
      <Path d="M147 100l7 2Q178 164 232 204H160l8-34-16-24 4-14Z" fill={palette.plum} />
      <Line path="M139 90q-7-7 0-13t1-13M92 118q5-6 9 0q4-6 9 0" color={colors.textSecondary} width={2.5} />
      <Path d="M244 132v38h-25ZM248 142l17 28h-17Z" fill={palette.paper} />
      <Path d="M218 174h52l-10 13h-33Z" fill={hues.pink.base} />
      <Path
        d="M40 186q12-10 24 0t24 0t24 0t24 0t24 0t24 0t24 0t24 0t24 0t24 0V224H40Z"
        fill={colors.accentDark}
      />
      <Path d="M26 206H294l18 72H182q-22 14-44 0H8Z" fill={colors.accent} />
      <Path d="M36 202H284l16 68Q214 260 160 276Q106 260 20 270Z" fill={palette.paperShade} />
      <Path d="M38 196Q112 182 160 206V272Q112 246 24 261Z" fill={palette.paper} />
      <Path d="M282 196Q208 182 160 206V272Q208 246 296 261Z" fill={palette.paper} />
      <Path d="M160 206q5-2.5 11-4.5V267q-6 2-11 5Z" fill={palette.paperShade} />
      <Line path="M54 210q20-3 38-2M184 213q18-5 38-5" color={colors.accentDark} width={5} />
      <Line
        path="M51 225q50-7 92 7M48 240q50-7 74 0M184 229q42-10 85-4M184 245q30-8 60-7"
        color={palette.grayHairShade}
        width={3.5}
      />
      <Path d="M258 257l16 1 4 36-9-7-8 8Z" fill={hues.pink.base} />
      {WORD_TAGS.map(({ word, hue, width, transform }) => (
        <G key={word} transform={transform}>
          <Rect
            width={width}
            height={34}
            rx={12}
            fill={colors.surfaceRaised}
            stroke={hue.base}
            strokeWidth={2}
          />
          <Text
            x={width / 2}
            y={23}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={17}
            fill={hue.light}
          >
            {t(`onboarding.dictionary.words.${word}`)}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
