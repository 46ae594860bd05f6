import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** AsyncStorage's `multiGet` compares each key with every other, so one call takes quadratic time. */
export const MAX_KEYS_PER_READ = 250;

export const deviceStorage: KeyValueStorage = {
  ...AsyncStorage,
  multiGet: async (keys) => {
    const entries = [];
    // Sequential, because AsyncStorage merges concurrent calls into one.
    for (let startIndex = 0; startIndex < keys.length; startIndex += MAX_KEYS_PER_READ) {
      entries.push(...(await AsyncStorage.multiGet(keys.slice(startIndex, startIndex + MAX_KEYS_PER_READ))));
    }
    return entries;
  },
};
