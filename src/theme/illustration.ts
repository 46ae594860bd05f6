/** Colors for drawings only. Interface elements use `colors`. */
export const illustrationColors = {
  ink: '#1B1210',
  hair: '#26160F',
  hairHighlight: '#4A2C1D',
  grayHair: '#D9DEE3',
  grayHairShade: '#A9B2BC',
  mouth: '#4D1714',
  lips: '#A8423D',
  blush: '#E0604F',
  gold: '#FCD34D',
  ochre: '#C26A08',
  indigo: '#22306B',
  plum: '#5B34B8',
  wine: '#B02A6E',
  paper: '#F4FBF8',
  paperShade: '#C9E6E0',
  rock: '#7C5CD6',
} as const;

export const skinTones = {
  honey: { base: '#D39A68', shade: '#B0764A' },
  bronze: { base: '#B87548', shade: '#955631' },
  chestnut: { base: '#9C6240', shade: '#7A472B' },
  cocoa: { base: '#8A5334', shade: '#693B22' },
} as const;
