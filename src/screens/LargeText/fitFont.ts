const MIN_FONT_SIZE = 28;
const MAX_FONT_SIZE = 72;
const LINE_HEIGHT_RATIO = 1.2;
/** A generous average character width of Inter ExtraBold, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.66;

/** Returns the largest font at which `text` fits `box` with no word broken, within readable bounds. */
export function fitFont(
  text: string,
  box: { width: number; height: number },
): { fontSize: number; lineHeight: number } {
  const longestWordLength = Math.max(...text.split(/\s+/).map((word) => word.length));
  const sizeByWord = box.width / (longestWordLength * CHARACTER_WIDTH_RATIO);
  const sizeByArea = Math.sqrt(
    (box.width * box.height) / (text.length * CHARACTER_WIDTH_RATIO * LINE_HEIGHT_RATIO),
  );
  const fontSize = Math.floor(Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, sizeByWord, sizeByArea)));
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}
