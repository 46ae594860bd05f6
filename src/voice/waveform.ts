export const BAR_COUNT = 37;

/** Returns the latest `BAR_COUNT` levels, so that new sound enters on the right. */
export function selectRecentLevels(levels: readonly number[]): number[] {
  return Array.from({ length: BAR_COUNT }, (_, index) => levels[levels.length - BAR_COUNT + index] ?? 0);
}

/** Returns the whole recording as `BAR_COUNT` levels, each the peak of its share of `levels`. */
export function summarizeLevels(levels: readonly number[]): number[] {
  const levelsPerBar = levels.length / BAR_COUNT;
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const start = Math.floor(index * levelsPerBar);
    const end = index === BAR_COUNT - 1 ? levels.length : Math.floor((index + 1) * levelsPerBar);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}
