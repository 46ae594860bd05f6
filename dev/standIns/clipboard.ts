import type { Clipboard } from '../../src/services/clipboard';

export function createClipboardStandIn(): Clipboard & { copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    copyText: (text) => {
      copiedTexts.push(text);
      return Promise.resolve();
    },
  };
}
