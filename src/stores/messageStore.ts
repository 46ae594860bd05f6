import { z } from 'zod';

import { DIALECTS } from '../dialect/dialects';
import { truncateText } from '../text/characterLimit';
import { type CollectionStore, createCollectionStore } from './persistence/collectionStore';
import type { Persistence } from './persistence/persistence';
import { createRecordIdentity, identityShape } from './recordIdentity';

/** The server's limits, in Unicode code points. */
export const MESSAGE_LIMITS = { text: 2000, sourceText: 1000, targetText: 2000 } as const;

const correctionShape = { sourceText: z.string(), targetText: z.string(), dialect: z.enum(DIALECTS) };

const subjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('feedback') }),
  z.object({ kind: z.literal('entryCorrection'), entryId: z.string(), ...correctionShape }),
  z.object({ kind: z.literal('translationCorrection'), ...correctionShape }),
]);

const messageSchema = z.object({
  ...identityShape,
  subject: subjectSchema,
  text: z.string(),
  /** The server rejected the message. It stays until the user sends it again or discards it. */
  isRefused: z.boolean(),
});

/** What a message is about. */
export type MessageSubject = z.infer<typeof subjectSchema>;
export type Message = z.infer<typeof messageSchema>;
export type MessageStore = CollectionStore<Message>;

/** Holds the messages that the server has not stored yet. */
export function createMessageStore(persistence: Persistence): MessageStore {
  return createCollectionStore(persistence, { name: 'messages', schema: messageSchema });
}

/** The server rejects a null character, which pasted text can contain. */
function cleanText(text: string, limit: number): string {
  return truncateText(text.replaceAll('\0', '').trim(), limit);
}

export function createMessage(subject: MessageSubject, text: string): Message {
  return {
    ...createRecordIdentity(),
    subject:
      subject.kind === 'feedback'
        ? subject
        : {
            ...subject,
            sourceText: cleanText(subject.sourceText, MESSAGE_LIMITS.sourceText),
            targetText: cleanText(subject.targetText, MESSAGE_LIMITS.targetText),
          },
    text: cleanText(text, MESSAGE_LIMITS.text),
    isRefused: false,
  };
}
