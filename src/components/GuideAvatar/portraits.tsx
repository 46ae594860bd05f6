import { Circle, G, Path, Rect } from 'react-native-svg';

import { hues, illustrationColors as palette, skinTones } from '../../theme';
import { Eyes, Head, Line, Shoulders, Smile } from './Face';

const CURL_CENTERS = Array.from({ length: 14 }, (_, index) => {
  const angle = (2 * Math.PI * index) / 14;
  return { cx: 60 + 28 * Math.sin(angle), cy: 46 - 27 * Math.cos(angle) };
});

function Tereza() {
  return (
    <G>
      <Circle cx={60} cy={46} r={29} fill={palette.hair} />
      {CURL_CENTERS.map((center, index) => (
        <Circle key={index} {...center} r={10} fill={palette.hair} />
      ))}
      <Line
        path="M31 36q0-5 5-6M42 21q3-4 8-3M62 15q5-1 7 3M78 23q5 1 5 6M89 42q3 3 2 7M28 54q-2-4 1-7"
        color={palette.hairHighlight}
        width={1.8}
      />
      <Shoulders skin={skinTones.bronze} shirtColor={hues.teal.base} />
      <Line path="M45 91.5Q60 111 75 91.5" color={hues.teal.light} width={2.4} />
      <Head skin={skinTones.bronze} />
      <Path d="M38 54C35 34 47 26 60 26S85 34 82 54C79 44 71 38.5 60 38.5S41 44 38 54Z" fill={palette.hair} />
      <Line path="M37 46C41 26 79 26 83 46" color={hues.teal.light} width={4.5} />
      <Line path="M46 49.5q4.5-3.4 9-1M74 49.5q-4.5-3.4-9-1" color={palette.hair} width={1.8} />
      <Eyes />
      <Line path="M46.5 56l-1.8-1.2M73.5 56l1.8-1.2" color={palette.ink} width={1.3} />
      <Smile lipColor={palette.lips} />
      {[37.5, 82.5].map((x) => (
        <Circle key={x} cx={x} cy={68} r={5} fill="none" stroke={palette.gold} strokeWidth={1.8} />
      ))}
    </G>
  );
}

/** She wears a headscarf and a panu di téra, the woven cloth of Santiago. */
function Maria() {
  return (
    <G>
      <Shoulders skin={skinTones.cocoa} shirtColor={hues.amber.base} />
      <Path d="M29 97L44 91Q49 108 68 122H44Q33 111 29 97Z" fill={palette.indigo} />
      <Path d="M36 97l4 1 1 4-4-1ZM40.5 105l4 1 1.5 4-4.5-1ZM47 113l4.5.5 2 4-4.5-.5Z" fill={palette.paper} />
      <Line path="M30 97Q34 111 45 122M43.5 92Q48.5 108 67 122" color={palette.paper} width={1} />
      <Head skin={skinTones.cocoa} />
      <Path
        d="M72 24C67 14 71 7 78 6C82 12 81 20 75 25ZM74 25C79 16 89 14 95 19C92 27 83 29 75 27Z"
        fill={hues.amber.base}
      />
      <Path
        d="M37.5 55C30 34 41 19 60 19S90 34 82.5 55C80 46 74 41 64 38C52 41 42 45 37.5 55Z"
        fill={hues.amber.light}
      />
      <Path d="M37.5 55C33 42 50 31 73 25L75 31C58 39 43 42 37.5 55Z" fill={hues.amber.base} />
      <Line
        path="M38 37Q48 26 67 23M74 30Q82 36 83 46M75 21l2-9M79 23l10-3"
        color={palette.ochre}
        width={1.2}
      />
      <Circle cx={74} cy={26} r={4.5} fill={palette.ochre} />
      <Line path="M46.5 50q4.5-3 8.5-1M73.5 50q-4.5-3-8.5-1" color={palette.hair} width={1.6} />
      <Line path="M47 57q4-4.6 8 0M65 57q4-4.6 8 0" color={palette.ink} width={2} />
      <Line
        path="M44 57l-2 1M76 57l2 1M51.5 66.5q-3 2-2.7 5.5M68.5 66.5q3 2 2.7 5.5"
        color={skinTones.cocoa.shade}
        width={1.1}
      />
      <Smile lipColor={palette.lips} />
      {[38, 82].map((x) => (
        <Circle key={x} cx={x} cy={65} r={2.6} fill={palette.gold} />
      ))}
    </G>
  );
}

function Manny() {
  return (
    <G>
      <Shoulders skin={skinTones.honey} shirtColor={hues.violet.base} />
      <Path d="M47 90L60 98L73 90L60 121Z" fill={palette.paperShade} />
      <Line path="M44 92L60 122L76 92" color={palette.plum} width={4} />
      <Path d="M50 86L60 98L52 104L45 91ZM70 86L60 98L68 104L75 91Z" fill={palette.paper} />
      <Head skin={skinTones.honey} />
      <Path
        d="M38.5 55C33 38 42 24 60 24S87 38 81.5 55L78.5 52C78.5 45 77 39 73 35.5Q60 39 47 35.5C43 39 41.5 45 41.5 52Z"
        fill={palette.grayHair}
      />
      <Line path="M47 30q4-2.5 8-2M60 31q5-2 10 0" color={palette.grayHairShade} width={1.2} />
      <Path
        d="M39.3 58C39 76 48 87 60 87S81 76 80.7 58C79 66 75 71 70 71Q66 66.5 60 68.5Q54 66.5 50 71C45 71 41 66 39.3 58Z"
        fill={palette.grayHair}
      />
      <Smile lipColor={skinTones.honey.shade} />
      <Line path="M45.5 46.5q4.5-3 9-1M74.5 46.5q-4.5-3-9-1" color={palette.grayHair} width={2.4} />
      <Eyes />
      {[50.5, 69.5].map((x) => (
        <Circle key={x} cx={x} cy={56} r={7.2} fill="none" stroke={palette.indigo} strokeWidth={1.7} />
      ))}
      <Line
        path="M57.7 55q2.3-1.8 4.6 0M43.3 55l-4.3-1.5M76.7 55l4.3-1.5"
        color={palette.indigo}
        width={1.7}
      />
    </G>
  );
}

function Antonio() {
  return (
    <G>
      <Shoulders skin={skinTones.chestnut} shirtColor={hues.pink.base} />
      <Path
        d="M49 84C39 84 33 90 35 96Q46 108 60 108T85 96C87 90 81 84 71 84Q70 96 60 99Q50 96 49 84Z"
        fill={palette.wine}
      />
      <Line path="M53 105l-1 11M67 105l1 9" color={palette.paper} width={1.7} />
      <Head skin={skinTones.chestnut} />
      <Path d="M38.5 42H44L41.5 57H39.3ZM81.5 42H76L78.5 57H80.7Z" fill={palette.hair} />
      <Path d="M37.5 43C36 27 46 19 60 19S84 27 82.5 43Z" fill={palette.paper} />
      <Path d="M70 20.5C79 24 83.5 32 82.5 43H74Q76 29 70 20.5Z" fill={palette.paperShade} />
      <Path
        d="M57 24l1.7 3.5 3.8.5-2.8 2.7.7 3.8-3.4-1.8-3.4 1.8.7-3.8-2.8-2.7 3.8-.5Z"
        fill={hues.pink.base}
      />
      <Path d="M83 44C72 39 52 41 33 47Q25 48 27 43C40 34 68 34 83 40Z" fill={hues.pink.base} />
      <Line path="M46 50q4.5-2 9-.5M74 48.5q-4.5-3-9-.5" color={palette.hair} width={2.2} />
      <Eyes />
      <Path d="M54 80Q60 81.5 66 80Q64 85 60 85T54 80Z" fill={palette.hair} />
      <Line path="M52.5 69.3q4-1.6 6-.7M67.5 69.3q-4-1.6-6-.7" color={palette.hair} width={1.3} />
      <Smile lipColor={skinTones.chestnut.shade} />
      <Rect x={81} y={61} width={3} height={3} rx={1} fill={palette.gold} />
    </G>
  );
}

export const PORTRAITS = { tereza: Tereza, maria: Maria, manny: Manny, antonio: Antonio };
