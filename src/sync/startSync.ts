import type { Services } from '../services/Services';
import type { Stores } from '../stores/createStores';
import { resumeInterruptedWipe } from './dataDeletion';
import { startDeletionQueue } from './deletionQueue';
import { startUploadQueue } from './uploadQueue';

/** Starts the background work once the stores are loaded, and returns the function that stops it. */
export function startSync(services: Services, stores: Stores): () => void {
  resumeInterruptedWipe(stores);
  stores.voiceFeedback.deleteUnusedAudio();
  const stopDeletionQueue = startDeletionQueue(services, stores);
  const stopUploadQueue = startUploadQueue(services, stores);
  return () => {
    stopDeletionQueue();
    stopUploadQueue();
  };
}
