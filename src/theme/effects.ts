import type { ViewStyle } from 'react-native';

import { applyOpacity, colors } from './colors';

const GLOWS = {
  button: { offsetY: 4, blurRadius: 8, opacity: 0.3 },
  hero: { offsetY: 6, blurRadius: 20, opacity: 0.5 },
  avatar: { offsetY: 0, blurRadius: 16, opacity: 0.7 },
  card: { offsetY: 4, blurRadius: 20, opacity: 0.18 },
  tabBar: { offsetY: -4, blurRadius: 14, opacity: 0.12 },
} as const;

export function createGlow(
  kind: keyof typeof GLOWS,
  color: string = colors.accent,
): Pick<ViewStyle, 'boxShadow'> {
  const { offsetY, blurRadius, opacity } = GLOWS[kind];
  return { boxShadow: `0px ${offsetY}px ${blurRadius}px ${applyOpacity(color, opacity)}` };
}

/** Reanimated skips these animations when the system asks for reduced motion. */
export const motion = {
  fadeMs: 250,
  pulseMs: 800,
  spring: { duration: 250, dampingRatio: 0.8 },
  pressedScale: { control: 0.95, row: 0.985 },
} as const;

export const DISABLED_OPACITY = 0.5;
