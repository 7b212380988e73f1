import AsyncStorage from '@react-native-async-storage/async-storage';

/** The part of the device's key-value storage that belongs to one user. */
export interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  listKeys: () => Promise<string[]>;
  /** Removes every key and ignores later writes, which requests in flight can still make. */
  eraseAll: () => Promise<void>;
}

/** `onWriteFailed` replaces a rejection, because cache and outbox writes are not awaited. */
export function createAccountStorage(userId: string, onWriteFailed: () => void): AccountStorage {
  const prefix = `account:${userId}:`;
  let isErased = false;

  async function listPrefixedKeys(): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  return {
    getItem: key => AsyncStorage.getItem(prefix + key),
    async setItem(key, value) {
      if (!isErased) await AsyncStorage.setItem(prefix + key, value).catch(onWriteFailed);
    },
    removeItem: key => AsyncStorage.removeItem(prefix + key),
    listKeys: async () => (await listPrefixedKeys()).map(key => key.slice(prefix.length)),
    async eraseAll() {
      isErased = true;
      await AsyncStorage.multiRemove(await listPrefixedKeys());
    },
  };
}
