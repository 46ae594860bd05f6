import { Share } from 'react-native';

export interface Sharing {
  /** Opens the system's share sheet. Dismissing the sheet is not an error. */
  shareText: (text: string) => Promise<void>;
}

export const deviceSharing: Sharing = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
