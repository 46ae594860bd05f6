import { setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
}

export const deviceClipboard: Clipboard = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
};
