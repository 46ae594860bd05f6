import { z } from 'zod';

import { DIALECTS } from '../dialect/dialects';
import { LANGUAGES } from '../text/languages';
import { type CollectionStore, createCollectionStore } from './persistence/collectionStore';
import type { Persistence } from './persistence/persistence';
import { createRecordIdentity, identityShape } from './recordIdentity';

const favoriteSchema = z.object({
  ...identityShape,
  kind: z.enum(['translation', 'entry', 'guidePhrase']),
  refId: z.string(),
  snapshotSource: z.string(),
  snapshotTarget: z.string(),
  sourceLang: z.enum(LANGUAGES),
  dialect: z.enum(DIALECTS),
});

export type Favorite = z.infer<typeof favoriteSchema>;
export type FavoriteContent = Omit<Favorite, 'id' | 'createdAt'>;

export interface FavoritesStore extends CollectionStore<Favorite> {
  /** Adds `content`, or removes the favorite that already has it. */
  toggle: (content: FavoriteContent) => void;
  /** Undoes the removal of `favorite`, unless its content was added again in the meantime. */
  restore: (favorite: Favorite) => void;
}

function isSameContent(first: FavoriteContent, second: FavoriteContent): boolean {
  if (first.dialect !== second.dialect) return false;
  // A bundled item keeps its refId when an update respells it.
  if (first.kind === second.kind && first.kind !== 'translation' && first.refId === second.refId) return true;
  // Two senses of one headword can have identical text.
  if (first.kind === 'entry' && second.kind === 'entry') return false;
  return first.snapshotSource === second.snapshotSource && first.snapshotTarget === second.snapshotTarget;
}

export function findFavorite(records: readonly Favorite[], content: FavoriteContent): Favorite | undefined {
  return records.find((record) => isSameContent(record, content));
}

/** Returns the snapshot of `favorite` by language, whichever direction it was saved in. */
export function getFavoriteTexts(favorite: FavoriteContent): { english: string; kriolu: string } {
  const { sourceLang, snapshotSource, snapshotTarget } = favorite;
  return sourceLang === 'en'
    ? { english: snapshotSource, kriolu: snapshotTarget }
    : { english: snapshotTarget, kriolu: snapshotSource };
}

export function createFavoritesStore(persistence: Persistence): FavoritesStore {
  const store = createCollectionStore(persistence, { name: 'favorites', schema: favoriteSchema });
  return {
    ...store,
    toggle: (content) => {
      const favorite = findFavorite(store.getState().records, content);
      if (favorite) store.remove(favorite.id);
      else store.put({ ...content, ...createRecordIdentity() });
    },
    restore: (favorite) => {
      if (!findFavorite(store.getState().records, favorite)) store.put(favorite);
    },
  };
}
