import type { Sharing } from '../../src/services/sharing';

interface SharingStandIn extends Sharing {
  sharedTexts: string[];
  /** File content by file name. */
  sharedFiles: Map<string, string>;
}

export function createSharingStandIn(): SharingStandIn {
  const sharedTexts: string[] = [];
  const sharedFiles = new Map<string, string>();
  return {
    sharedTexts,
    sharedFiles,
    shareText: (text) => {
      sharedTexts.push(text);
      return Promise.resolve();
    },
    shareCsvFile: (fileName, content) => {
      sharedFiles.set(fileName, content);
      return Promise.resolve();
    },
    deleteSharedFiles: () => sharedFiles.clear(),
  };
}
