import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { SpeechClip, SpeechRequest } from '../api/speech';
import type { SpeechFiles } from '../services/speechFiles';

/** About 500 sentences. */
export const MAX_CACHE_BYTES = 5_000_000;

export function createClipKey({ text, dialect }: SpeechRequest): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${dialect}:${text}`);
}

/** Each file is named `{key}-{lexicon version}.mp3`, so the cache needs no index that could go stale. */
export function createClipCache(files: SpeechFiles) {
  const findFile = (key: string) => files.listFiles().find(({ name }) => name.startsWith(key));

  /** Returns the clip's URI, after deleting the clips of other lexicon versions and the oldest excess. */
  function storeClip(key: string, { audio, lexiconVersion }: SpeechClip): string {
    const suffix = `-${lexiconVersion.replace(/\W/g, '_')}.mp3`;
    const newestFirst = files
      .listFiles()
      .map((file) => ({ file, modifiedAt: file.lastModified ?? 0 }))
      .sort((first, second) => second.modifiedAt - first.modifiedAt);
    let totalBytes = audio.byteLength;
    for (const { file } of newestFirst) {
      totalBytes += file.size;
      if (!file.name.endsWith(suffix) || totalBytes > MAX_CACHE_BYTES) file.delete();
    }
    return files.writeFile(key + suffix, audio);
  }

  return {
    storeClip,
    findClipUri: (key: string): string | undefined => findFile(key)?.uri,
    deleteClip: (key: string): void => findFile(key)?.delete(),
    clear: (): void => files.listFiles().forEach((file) => file.delete()),
  };
}
