/** The server's limit for a text, in Unicode code points. */
export const MAX_TEXT_LENGTH = 500;

/** One displayed character: a flag, or a code point with its accents, modifiers and zero-width joins. */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\u0300-\u036F\u20E3\uFE0E\uFE0F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

// Hermes has no Intl.Segmenter.
function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** Counts as the server does. `String.length` would count most emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the longest prefix of `text` within `maxLength` code points that splits no emoji or accent. */
export function truncateText(text: string, maxLength = MAX_TEXT_LENGTH): string {
  let prefix = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += countCodePoints(grapheme);
    if (length > maxLength) break;
    prefix += grapheme;
  }
  return prefix;
}

function countCommonPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((grapheme, index) => grapheme !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/** Keeps an edit within the limit by shortening what was inserted, so the text after the cursor survives. */
export function limitEdit(previousText: string, editedText: string): string {
  if (countCodePoints(editedText) <= MAX_TEXT_LENGTH) return editedText;
  const previous = splitGraphemes(previousText);
  const edited = splitGraphemes(editedText);
  const prefixCount = countCommonPrefix(previous, edited);
  const suffixCount = countCommonPrefix(
    previous.slice(prefixCount).reverse(),
    edited.slice(prefixCount).reverse(),
  );
  const suffix = edited.splice(edited.length - suffixCount).join('');
  return truncateText(edited.join(''), MAX_TEXT_LENGTH - countCodePoints(suffix)) + suffix;
}
