import { isSameDay } from 'date-fns/isSameDay';
import { z } from 'zod';

import { DIALECTS } from '../dialect/dialects';
import { LANGUAGES } from '../text/languages';
import { type CollectionStore, createCollectionStore } from './persistence/collectionStore';
import type { Persistence } from './persistence/persistence';
import { createRecordIdentity, identityShape } from './recordIdentity';
import type { SettingsStore } from './settingsStore';
import type { TranslationStore } from './translationStore';

export const MAX_HISTORY_ITEM_COUNT = 500;

const historyItemSchema = z.object({
  ...identityShape,
  kind: z.enum(['translate', 'dictionary']),
  query: z.string(),
  lang: z.enum(LANGUAGES),
  dialect: z.enum(DIALECTS),
  /** The whole result, so that a translation reopens without a request. */
  resultPreview: z.string(),
  entryId: z.string().optional(),
});

export type HistoryItem = z.infer<typeof historyItemSchema>;
type HistoryContent = Omit<HistoryItem, 'id' | 'createdAt'>;

export interface HistoryStore extends CollectionStore<HistoryItem> {
  /** Records a dictionary look-up, unless history is off. Call it when a result opens, not on each keystroke. */
  recordLookup: (lookup: Omit<HistoryContent, 'kind'>) => void;
}

function isSameQuery(first: HistoryContent, second: HistoryContent): boolean {
  return (
    first.kind === second.kind &&
    first.lang === second.lang &&
    first.query === second.query &&
    first.entryId === second.entryId
  );
}

/** Creates the history, which records each successful translation of `translation` by itself. */
export function createHistoryStore(
  persistence: Persistence,
  { settings, translation }: { settings: SettingsStore; translation: TranslationStore },
): HistoryStore {
  const store = createCollectionStore(persistence, {
    name: 'history',
    schema: historyItemSchema,
    maxRecordCount: MAX_HISTORY_ITEM_COUNT,
  });

  /** A query has one item for each local day, so a change of dialect or addressee only updates that item. */
  function recordItem(content: HistoryContent): void {
    if (!settings.getState().historyEnabled) return;
    const { id, createdAt } = createRecordIdentity();
    const existingItem = store
      .getState()
      .records.find((item) => isSameQuery(item, content) && isSameDay(item.createdAt, createdAt));
    store.put({ ...content, id: existingItem?.id ?? id, createdAt });
  }

  translation.onSettled(({ status, sourceText, sourceLang, targetText, dialect }) => {
    if (status !== 'done') return;
    recordItem({
      kind: 'translate',
      query: sourceText,
      lang: sourceLang,
      dialect,
      resultPreview: targetText,
    });
  });

  return { ...store, recordLookup: (lookup) => recordItem({ ...lookup, kind: 'dictionary' }) };
}
