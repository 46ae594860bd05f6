// Hermes does not support the \p{M} character class.
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[’‘ʼ`´]/g;
const WORD = /[a-z0-9]+(?:['-][a-z0-9]+)*/g;

/** Returns `text` in lower case, trimmed, without accents and with ASCII apostrophes. */
export function normalizeText(text: string): string {
  return text.replace(APOSTROPHES, "'").toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '').trim();
}

/** Returns the normalized words of `text`, keeping only the apostrophes and hyphens inside a word. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(WORD) ?? [];
}
