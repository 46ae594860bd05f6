import { Directory, File, Paths } from 'expo-file-system';

export interface SpeechFile {
  name: string;
  uri: string;
  /** In bytes. */
  size: number;
  lastModified: number | null;
  delete: () => void;
}

/** The directory of synthesized clips. Calls are synchronous, so that no write can outlive a deletion. */
export interface SpeechFiles {
  listFiles: () => SpeechFile[];
  /** Returns the file's URI. */
  writeFile: (name: string, content: Uint8Array) => string;
}

/** The system may empty the cache directory at any time. */
function openDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'speech');
  directory.create({ idempotent: true });
  return directory;
}

export const deviceSpeechFiles: SpeechFiles = {
  listFiles: () =>
    openDirectory()
      .list()
      .filter((item) => item instanceof File),
  writeFile: (name, content) => {
    const file = new File(openDirectory(), name);
    file.writeSync(content);
    return file.uri;
  },
};
