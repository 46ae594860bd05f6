import fc from 'fast-check';

import { BAR_COUNT, selectRecentLevels, summarizeLevels } from '../../src/voice/waveform';

test('the live waveform ends with the latest level and is padded with silence', () => {
  expect(selectRecentLevels([0.2, 0.9])).toEqual([...Array(BAR_COUNT - 2).fill(0), 0.2, 0.9]);
});

test('the summary of any recording fills every bar and keeps the peak', () => {
  const anyLevels = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 750, size: 'max' });
  const property = fc.property(anyLevels, (levels) => {
    const bars = summarizeLevels(levels);
    expect(bars).toHaveLength(BAR_COUNT);
    expect(Math.max(...bars)).toBe(Math.max(0, ...levels));
  });
  fc.assert(property, { seed: 7 });
});
