/** Returns `color` (#RRGGBB) at `opacity` (0 to 1). */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

const ACCENT = '#14B8A6';
const WHITE = '#FFFFFF';
const BLACK = '#000000';

export const colors = {
  background: '#0B1A1F',
  backgroundEnd: '#0D2832',
  surface: '#0C2027',
  surfaceRaised: '#1A2F38',
  surfaceNeutral: applyOpacity(WHITE, 0.05),
  surfaceNeutralStrong: applyOpacity(WHITE, 0.1),
  scrim: applyOpacity(BLACK, 0.65),
  shadow: BLACK,
  transparent: 'transparent',

  accent: ACCENT,
  accentDark: '#0D9488',
  accentLight: '#5EEAD4',
  accentCard: applyOpacity(ACCENT, 0.08),
  accentButton: applyOpacity(ACCENT, 0.12),
  accentSelected: applyOpacity(ACCENT, 0.15),

  divider: applyOpacity(ACCENT, 0.1),
  border: applyOpacity(ACCENT, 0.2),
  borderStrong: applyOpacity(ACCENT, 0.3),
  borderInput: applyOpacity(ACCENT, 0.6),
  inactive: '#3F5C63',

  text: WHITE,
  textSecondary: '#B4E4DD',
  textMuted: '#8EA6A1',
  textOnAccent: '#0B1A1F',

  error: '#F87171',
  errorFill: '#DC2626',
  warning: '#FBBF24',
  info: '#93C5FD',
  success: '#10B981',
} as const;

/** Colors that tell guides, dialects and settings apart: `base` for shapes, `light` for text. */
export const hues = {
  teal: { base: ACCENT, light: colors.accentLight },
  amber: { base: '#F59E0B', light: colors.warning },
  violet: { base: '#8B5CF6', light: '#C4B5FD' },
  pink: { base: '#EC4899', light: '#F9A8D4' },
} as const;

export const dialectHues = { santiago: hues.pink, fogo: hues.amber, barlavento: hues.teal } as const;

export const guideHues = {
  tereza: hues.teal,
  maria: hues.amber,
  manny: hues.violet,
  antonio: hues.pink,
} as const;
