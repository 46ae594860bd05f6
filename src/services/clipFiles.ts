import { Directory, File, Paths } from 'expo-file-system';

/** A recording is a temporary file in the cache. It becomes a clip when the user submits it with a fix. */
export interface ClipFiles {
  deleteRecording: (recordingUri: string) => void;
  /** Moves the recording to where the system does not evict it, and returns the clip's `audioKey`. */
  retainRecording: (recordingUri: string) => Promise<string>;
  /** Returns the clip as a value for `FormData.append`, or null if its file is missing. */
  getUploadPart: (audioKey: string) => Blob | null;
  deleteClip: (audioKey: string) => void;
  /** Deletes every recording, and every clip that is not in `retainedKeys`. */
  deleteAllExcept: (retainedKeys: readonly string[]) => void;
}

// expo-audio records into this directory on Android, and the recognizer is configured to do the same.
const getRecordingDirectory = () => new Directory(Paths.cache, 'Audio');
const getClipDirectory = () => new Directory(Paths.document, 'clips');
// `audioKey` is a file name, because iOS changes the app's absolute paths with each update.
const getClipFile = (audioKey: string) => new File(getClipDirectory(), audioKey);

function createDirectory(directory: Directory): Directory {
  directory.create({ idempotent: true });
  return directory;
}

export const createRecordingDirectory = () => createDirectory(getRecordingDirectory());

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export const deviceClipFiles: ClipFiles = {
  deleteRecording: (recordingUri) => deleteFile(new File(recordingUri)),
  retainRecording: async (recordingUri) => {
    const file = new File(recordingUri);
    await file.move(createDirectory(getClipDirectory()));
    return file.name;
  },
  getUploadPart: (audioKey) => {
    const { exists, uri } = getClipFile(audioKey);
    // React Native streams a part of this shape from disk. The server detects the format from the content.
    return exists ? ({ uri, name: audioKey, type: 'application/octet-stream' } as unknown as Blob) : null;
  },
  deleteClip: (audioKey) => deleteFile(getClipFile(audioKey)),
  deleteAllExcept: (retainedKeys) => {
    // This runs at launch, so it creates nothing: that would throw on a full disk.
    [getRecordingDirectory(), getClipDirectory()]
      .flatMap((directory) => (directory.exists ? directory.list() : []))
      .filter(({ name }) => !retainedKeys.includes(name))
      .forEach((file) => file.delete());
  },
};
