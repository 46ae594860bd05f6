import type { Favorite } from '../../src/stores/favoritesStore';
import type { HistoryItem } from '../../src/stores/historyStore';

const START_TIME_MS = Date.UTC(2026, 0, 15, 12);

/** A higher `index` gives a newer record. */
const createIdentity = (index: number) => ({
  id: `id-${index}`,
  createdAt: new Date(START_TIME_MS + index * 1000).toISOString(),
});

export function createFavorite(index: number, fields: Partial<Favorite> = {}): Favorite {
  return {
    ...createIdentity(index),
    kind: 'translation',
    refId: `ref-${index}`,
    snapshotSource: `source ${index}`,
    snapshotTarget: `target ${index}`,
    sourceLang: 'en',
    dialect: 'santiago',
    ...fields,
  };
}

export function createHistoryItem(index: number, fields: Partial<HistoryItem> = {}): HistoryItem {
  return {
    ...createIdentity(index),
    kind: 'translate',
    query: `query ${index}`,
    lang: 'en',
    dialect: 'santiago',
    resultPreview: `result ${index}`,
    ...fields,
  };
}

/** Returns `records` by storage key, as `createDevice` and the screenshot scenarios take them. */
export function createStoredData(storeName: 'favorites' | 'history', records: { id: string }[]) {
  return Object.fromEntries(records.map((record) => [`${storeName}/${record.id}`, record]));
}
