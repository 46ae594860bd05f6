import { randomUUID } from 'expo-crypto';

import { getErrorCode, isAudioRefusal, isRefusal } from '../api/apiError';
import { uploadFeedback, uploadMessage } from '../api/uploads';
import { i18n } from '../locales/i18n';
import type { Services } from '../services/Services';
import type { Stores } from '../stores/createStores';
import type { Message } from '../stores/messageStore';
import type { CollectionStore } from '../stores/persistence/collectionStore';
import { isFeedbackQueued, type VoiceFeedback } from '../stores/voiceFeedbackStore';
import { type Job, startRetryLoop } from './retryLoop';

/** The keystore can lose the secret while the installId stays in storage. */
const UNUSABLE_INSTALL_CODES: unknown[] = ['secret_mismatch', 'install_deleted'];

interface Uploader<Item> {
  store: CollectionStore<Item>;
  isQueued: (record: Item) => boolean;
  upload: (record: Item, accessToken: string) => Promise<void>;
  settle: (record: Item, outcome: 'synced' | 'refused') => void;
}

function createFeedbackUploader(
  { httpClient, clipFiles }: Services,
  { voiceFeedback }: Stores,
): Uploader<VoiceFeedback> {
  return {
    store: voiceFeedback,
    isQueued: isFeedbackQueued,
    settle: voiceFeedback.settle,
    upload: async ({ audioKey, synced, isRefused, ...fields }, accessToken) => {
      const audio = audioKey ? clipFiles.getUploadPart(audioKey) : null;
      try {
        await uploadFeedback(httpClient, { ...fields, audio }, accessToken);
      } catch (error) {
        if (!audio || !isAudioRefusal(error)) throw error;
        await uploadFeedback(httpClient, { ...fields, audio: null }, accessToken);
      }
    },
  };
}

function createMessageUploader({ httpClient }: Services, { messages, toast }: Stores): Uploader<Message> {
  return {
    store: messages,
    isQueued: ({ isRefused }) => !isRefused,
    upload: ({ id, text, subject }, accessToken) =>
      uploadMessage(httpClient, { ...subject, id, text }, accessToken),
    settle: (message, outcome) => {
      if (outcome === 'synced') return messages.remove(message.id);
      messages.put({ ...message, isRefused: true });
      toast.show({ message: i18n.t('message.refusedToast'), tone: 'error' });
    },
  };
}

/** Uploads the queued messages and voice feedback, and returns the function that stops it. */
export function startUploadQueue(services: Services, stores: Stores): () => void {
  const { installSession, settings } = stores;

  function listJobs<Item>({ store, isQueued, upload, settle }: Uploader<Item>): Job[] {
    const createJob = (record: Item) => async () => {
      // "Delete my data" can remove the record at any await. It must then be neither sent nor stored again.
      const isStored = () => store.getState().records.includes(record);
      if (!isStored()) return true;
      let outcome: 'synced' | 'refused' = 'synced';
      try {
        await installSession.runAuthorized(settings.getState().installId, async (accessToken) => {
          if (isStored()) await upload(record, accessToken);
        });
      } catch (error) {
        if (isStored() && UNUSABLE_INSTALL_CODES.includes(getErrorCode(error))) {
          settings.update({ installId: randomUUID() });
          return false;
        }
        if (!isRefusal(error)) throw error;
        outcome = 'refused';
      }
      if (isStored()) settle(record, outcome);
      return true;
    };
    // Oldest first, because a later fix of the same word overrides an earlier one.
    return store.getState().records.filter(isQueued).reverse().map(createJob);
  }

  function subscribeToNewRecords<Item>({ store, isQueued }: Uploader<Item>): () => void {
    return store.subscribe(({ records }, { records: previousRecords }) => {
      if (records.some((record) => isQueued(record) && !previousRecords.includes(record))) loop.trigger();
    });
  }

  const messages = createMessageUploader(services, stores);
  const feedback = createFeedbackUploader(services, stores);
  const loop = startRetryLoop(services.connectivity, () => [...listJobs(messages), ...listJobs(feedback)]);
  const cleanups = [loop.stop, subscribeToNewRecords(messages), subscribeToNewRecords(feedback)];
  return () => cleanups.forEach((cleanUp) => cleanUp());
}
