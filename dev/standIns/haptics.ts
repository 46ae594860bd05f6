import type { HapticEffect, Haptics } from '../../src/services/haptics';

export function createHapticsStandIn(): Haptics & { playedEffects: HapticEffect[] } {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: (effect) => playedEffects.push(effect) };
}
