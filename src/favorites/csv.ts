import { type Favorite, getFavoriteTexts } from '../stores/favoritesStore';

// Without a byte order mark, Excel decodes the file with the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Anki's file headers. Without them it guesses the separator and parses fields as HTML.
// The column names are a comment: with `#columns:`, Anki maps fields by name and leaves the card's back empty.
const HEADER_LINES = ['#separator:Comma', '#html:false', '#English,Kriolu,Dialect'];
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;

/** Quotes `text` as in RFC 4180. A leading apostrophe stops a spreadsheet from evaluating it as a formula. */
function encodeField(text: string): string {
  return `"${FORMULA_PREFIX.test(text) ? "'" : ''}${text.replaceAll('"', '""')}"`;
}

/** Returns a CSV file with one row for each favorite: English, Kriolu and the dialect. */
export function formatFavoritesCsv(favorites: readonly Favorite[]): string {
  const rows = favorites.map((favorite) => {
    const { english, kriolu } = getFavoriteTexts(favorite);
    return [english, kriolu, favorite.dialect].map(encodeField).join(',');
  });
  return `${BYTE_ORDER_MARK}${[...HEADER_LINES, ...rows].join('\r\n')}\r\n`;
}
