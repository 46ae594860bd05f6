import { colors, hues } from '../../src/theme';

const MIN_CONTRAST = 4.5;

/** WCAG's relative luminance of a #RRGGBB color. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const { text, textSecondary, textMuted, accent, error, warning, info, success } = colors;
const TEXT_COLORS = [text, textSecondary, textMuted, accent, error, warning, info, success];

test.each([
  ...[...TEXT_COLORS, ...Object.values(hues).map(({ light }) => light)].map((color) => [
    color,
    colors.surfaceRaised,
  ]),
  [colors.textOnAccent, colors.accentDark],
  [colors.text, colors.errorFill],
])('text in %s on %s meets WCAG AA', (textColor, backgroundColor) => {
  expect(getContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
