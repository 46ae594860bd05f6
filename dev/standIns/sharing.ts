import type { Sharing } from '../../src/services/sharing';

export function createSharingStandIn(): Sharing & { sharedTexts: string[] } {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    shareText: (text) => {
      sharedTexts.push(text);
      return Promise.resolve();
    },
  };
}
