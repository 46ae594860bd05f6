import type { SpeechFile, SpeechFiles } from '../../src/services/speechFiles';

/** Keeps the files in memory, as data URIs that a browser can play. */
export function createSpeechFilesStandIn(): SpeechFiles {
  const files = new Map<string, SpeechFile>();
  let writeCount = 0;
  return {
    listFiles: () => [...files.values()],
    writeFile: (name, content) => {
      const uri = `data:audio/mpeg;base64,${btoa(Array.from(content, (byte) => String.fromCharCode(byte)).join(''))}`;
      writeCount += 1;
      files.set(name, {
        name,
        uri,
        size: content.byteLength,
        lastModified: writeCount,
        delete: () => files.delete(name),
      });
      return uri;
    },
  };
}
