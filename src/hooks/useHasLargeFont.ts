import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** Whether the system's font size calls for stacking what normally sits side by side. */
export function useHasLargeFont(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
