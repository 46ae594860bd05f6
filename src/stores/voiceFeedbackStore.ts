import { z } from 'zod';

import { DIALECTS } from '../dialect/dialects';
import type { Services } from '../services/Services';
import { LANGUAGES } from '../text/languages';
import { type CollectionStore, createCollectionStore } from './persistence/collectionStore';
import type { Persistence } from './persistence/persistence';
import { createRecordIdentity, identityShape } from './recordIdentity';

/** Records that have left the queue are kept only as the source of the recognizer's vocabulary. */
const MAX_SETTLED_COUNT = 200;

const voiceFeedbackSchema = z.object({
  ...identityShape,
  lang: z.enum(LANGUAGES),
  dialect: z.enum(DIALECTS),
  rawTranscript: z.string(),
  aiTranscript: z.string().nullable(),
  finalText: z.string(),
  verdict: z.enum(['correct', 'fixed']),
  audioKey: z.string().nullable(),
  synced: z.boolean(),
  isRefused: z.boolean().default(false),
});

export type VoiceFeedback = z.infer<typeof voiceFeedbackSchema>;

type Review = Pick<VoiceFeedback, 'lang' | 'dialect' | 'rawTranscript' | 'aiTranscript' | 'finalText'>;

export interface VoiceFeedbackStore extends CollectionStore<VoiceFeedback> {
  /** Queues `review` and takes over the recording, which is kept only if `finalText` is a fix. */
  submit: (review: Review, recordingUri: string | null) => Promise<void>;
  /** Takes `record` out of the queue and deletes its clip. */
  settle: (record: VoiceFeedback, outcome: 'synced' | 'refused') => void;
  /** Deletes the audio that no record refers to, such as a recording that was open when the app was killed. */
  deleteUnusedAudio: () => void;
}

export function isFeedbackQueued({ synced, isRefused }: VoiceFeedback): boolean {
  return !synced && !isRefused;
}

export function createVoiceFeedbackStore(
  persistence: Persistence,
  { clipFiles }: Services,
): VoiceFeedbackStore {
  const store = createCollectionStore(persistence, { name: 'voiceFeedback', schema: voiceFeedbackSchema });

  async function submit(review: Review, recordingUri: string | null): Promise<void> {
    const verdict = review.finalText === (review.aiTranscript ?? review.rawTranscript) ? 'correct' : 'fixed';
    let audioKey: string | null = null;
    if (recordingUri) {
      // The text of a fix is useful even if the system has evicted its recording.
      if (verdict === 'fixed') audioKey = await clipFiles.retainRecording(recordingUri).catch(() => null);
      if (!audioKey) clipFiles.deleteRecording(recordingUri);
    }
    store.put({ ...createRecordIdentity(), ...review, verdict, audioKey, synced: false, isRefused: false });
  }

  return {
    ...store,
    submit,
    settle: (record, outcome) => {
      store.put({
        ...record,
        audioKey: null,
        synced: outcome === 'synced',
        isRefused: outcome === 'refused',
      });
      if (record.audioKey) clipFiles.deleteClip(record.audioKey);
      const settledRecords = store.getState().records.filter((candidate) => !isFeedbackQueued(candidate));
      settledRecords.slice(MAX_SETTLED_COUNT).forEach(({ id }) => store.remove(id));
    },
    deleteUnusedAudio: () =>
      clipFiles.deleteAllExcept(store.getState().records.flatMap(({ audioKey }) => audioKey ?? [])),
  };
}
