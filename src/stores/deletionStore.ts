import { z } from 'zod';

import { type CollectionStore, createCollectionStore } from './persistence/collectionStore';
import type { Persistence } from './persistence/persistence';
import { identityShape } from './recordIdentity';

// A request that has ended no longer holds the old installId.
const deletionSchema = z.discriminatedUnion('status', [
  z.object({ ...identityShape, status: z.literal('pending'), installId: z.uuid() }),
  z.object({ ...identityShape, status: z.enum(['completed', 'refused']) }),
]);

export type Deletion = z.infer<typeof deletionSchema>;
export type DeletionStore = CollectionStore<Deletion>;

/** Holds the requests for the deletion of an install's data on the server. They survive the local wipe. */
export function createDeletionStore(persistence: Persistence): DeletionStore {
  return createCollectionStore(persistence, {
    name: 'deletions',
    schema: deletionSchema,
    isRetainedOnReset: true,
  });
}

/** Returns the request that Settings reports: a completed one never hides one that is not. */
export function selectReportedDeletion({ records }: { records: readonly Deletion[] }): Deletion | undefined {
  const findByStatus = (status: Deletion['status']) => records.find((record) => record.status === status);
  return findByStatus('pending') ?? findByStatus('refused') ?? records[0];
}
