import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../../theme';

/** Scrolls just far enough to show the output, once for each `outputKey`, so that typing never scrolls. */
export function useOutputScroll(outputKey: string) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const maxViewportHeight = useRef(0);
  const revealedKey = useRef<string>(null);
  const isMotionReduced = useReducedMotion();

  // The output appears while the keyboard is still closing, so the full height is the one that counts.
  function onViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    maxViewportHeight.current = Math.max(maxViewportHeight.current, layout.height);
  }

  function onOutputLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (revealedKey.current === outputKey) return;
    revealedKey.current = outputKey;
    const bottomOffset = layout.y + layout.height + spacing.md - maxViewportHeight.current;
    const offset = Math.min(layout.y - spacing.md, bottomOffset);
    if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  return { scrollViewRef, onViewportLayout, onOutputLayout };
}
