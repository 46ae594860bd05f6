import { normalizeText } from '../dictionary/normalize';
import type { Favorite } from '../stores/favoritesStore';

const WORD_JOINERS = /['-]/g;
const TERM_SEPARATORS = /[\s.,!?;:"“”]+/;

// Normalizing thousands of texts is too slow to repeat on each keystroke.
const searchKeys = new WeakMap<Favorite, string>();

const createSearchKey = (text: string) => normalizeText(text).replace(WORD_JOINERS, '');

function getSearchKey(favorite: Favorite): string {
  let key = searchKeys.get(favorite);
  if (key === undefined) {
    key = createSearchKey(`${favorite.snapshotSource}\n${favorite.snapshotTarget}`);
    searchKeys.set(favorite, key);
  }
  return key;
}

/** Returns the favorites that contain every term of `query`, ignoring case, accents and punctuation. */
export function searchFavorites(favorites: readonly Favorite[], query: string): readonly Favorite[] {
  const terms = createSearchKey(query).split(TERM_SEPARATORS).filter(Boolean);
  return favorites.filter((favorite) => terms.every((term) => getSearchKey(favorite).includes(term)));
}
