import type { Stores } from '../stores/createStores';
import { createRecordIdentity } from '../stores/recordIdentity';

/** Resolves to whether the wipe is written to storage. The app continues with a new installId. */
async function wipeLocalData(stores: Stores): Promise<boolean> {
  const { detection, persistence, speech, translation, voiceFeedback } = stores;
  // Cleared first, because resetting the dialect would send the current text for translation again.
  translation.clearInput();
  const isWritten = await persistence.reset();
  voiceFeedback.deleteUnusedAudio();
  speech.clearCache();
  // The reset turns auto on, whose switch must show whether the location permission is granted.
  void detection.detectIsland();
  return isWritten;
}

/** Queues the deletion on the server and wipes the phone. Resolves to whether both are written to storage. */
export async function deleteUserData(stores: Stores): Promise<boolean> {
  const { deletions, messages, persistence, settings, voiceFeedback } = stores;
  messages.clear();
  voiceFeedback.clear();

  const endedDeletions = deletions.getState().records.filter(({ status }) => status !== 'pending');
  endedDeletions.forEach(({ id }) => deletions.remove(id));
  deletions.put({ ...createRecordIdentity(), status: 'pending', installId: settings.getState().installId });
  // The request is written before the wipe replaces the installId, which would otherwise be lost in a crash.
  await persistence.flush();
  return wipeLocalData(stores);
}

/** Finishes the wipe if the app was killed after it had stored the request. */
export function resumeInterruptedWipe(stores: Stores): void {
  const { installId } = stores.settings.getState();
  const { records } = stores.deletions.getState();
  if (records.some((deletion) => deletion.status === 'pending' && deletion.installId === installId)) {
    void wipeLocalData(stores);
  }
}
