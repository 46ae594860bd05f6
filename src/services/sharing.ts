import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface Sharing {
  /** Opens the system's share sheet. Dismissing the sheet is not an error. */
  shareText: (text: string) => Promise<void>;
  /** Opens the share sheet with a file. The file stays in the cache, since the receiver may read it later. */
  shareCsvFile: (fileName: string, content: string) => Promise<void>;
  /** Deletes the files that `shareCsvFile` wrote. */
  deleteSharedFiles: () => void;
}

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const deviceSharing: Sharing = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareCsvFile: async (fileName, content) => {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  deleteSharedFiles: () => {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
