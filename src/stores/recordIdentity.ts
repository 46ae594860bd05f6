import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';
import { z } from 'zod';

const ID_LENGTH = 21;

// Hermes has no global `crypto`, which nanoid's default generator needs.
const createId = customRandom(urlAlphabet, ID_LENGTH, (size) => getRandomValues(new Uint8Array(size)));

/** The schema fields that every record of a collection has. */
export const identityShape = { id: z.string(), createdAt: z.iso.datetime() };

/** Returns the `id` and `createdAt` of a new record. */
export function createRecordIdentity(): { id: string; createdAt: string } {
  return { id: createId(), createdAt: new Date().toISOString() };
}
