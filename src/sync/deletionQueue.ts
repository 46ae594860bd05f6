import { getErrorCode } from '../api/apiError';
import { requestDeletion } from '../api/install';
import type { Services } from '../services/Services';
import type { Stores } from '../stores/createStores';
import type { Deletion } from '../stores/deletionStore';
import { startRetryLoop } from './retryLoop';

type PendingDeletion = Extract<Deletion, { status: 'pending' }>;

/** Repeats each pending request until the server reports completion. Returns the function that stops it. */
export function startDeletionQueue(
  { connectivity, httpClient, serverEvents }: Services,
  { deletions, installSession }: Stores,
): () => void {
  const socketClosers = new Map<string, () => void>();
  let isStopped = false;

  async function fetchStatus(installId: string, accessToken: string): Promise<Deletion['status']> {
    if (await requestDeletion(httpClient, installId, accessToken)) return 'completed';
    // The socket only shortens the wait. If it drops, the backoff timer repeats the request.
    if (!isStopped && !socketClosers.has(installId)) {
      socketClosers.set(installId, serverEvents.subscribe(accessToken, loop.trigger));
    }
    return 'pending';
  }

  async function advanceDeletion({ installId, ...deletion }: PendingDeletion): Promise<boolean> {
    const status = await installSession
      .runAuthorized(installId, (accessToken) => fetchStatus(installId, accessToken))
      .catch((error: unknown) => {
        // If the keystore has lost the secret, no retry can succeed.
        if (getErrorCode(error) === 'secret_mismatch') return 'refused' as const;
        throw error;
      });
    if (status === 'pending') return false;

    socketClosers.get(installId)?.();
    socketClosers.delete(installId);
    await installSession.deleteCredentials(installId);
    deletions.put({ ...deletion, status });
    return true;
  }

  const loop = startRetryLoop(connectivity, () =>
    deletions
      .getState()
      .records.filter((deletion) => deletion.status === 'pending')
      .map((deletion) => () => advanceDeletion(deletion)),
  );
  const unsubscribe = deletions.subscribe(({ records }, { records: previousRecords }) => {
    if (records.length > previousRecords.length) loop.trigger();
  });

  return () => {
    isStopped = true;
    loop.stop();
    unsubscribe();
    socketClosers.forEach((closeSocket) => closeSocket());
  };
}
