import AsyncStorage from '@react-native-async-storage/async-storage';

/** The groups capture the user ID and the key. */
const ENTRY_PATTERN = /^account:([^:]+):(.*)/;

/** A full disk fails each of the hundreds of writes of a background sync. */
const FAILURE_REPORT_INTERVAL_MS = 60_000;

/** The part of the device's key-value storage that belongs to one user. */
export interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  listKeys: () => Promise<string[]>;
  /** Ignores later writes, which requests in flight can still make after a sign-out. */
  disableWrites: () => void;
}

/** `onWriteFailed` replaces a rejection, because cache and outbox writes are not awaited. */
export function createAccountStorage(userId: string, onWriteFailed: () => void): AccountStorage {
  const prefix = `account:${userId}:`;
  let isWritable = true;
  let lastReportTime = -Infinity;

  function reportWriteFailure(): void {
    if (Date.now() - lastReportTime < FAILURE_REPORT_INTERVAL_MS) return;
    lastReportTime = Date.now();
    onWriteFailed();
  }

  return {
    getItem: key => AsyncStorage.getItem(prefix + key),
    async setItem(key, value) {
      if (isWritable) await AsyncStorage.setItem(prefix + key, value).catch(reportWriteFailure);
    },
    removeItem: key => AsyncStorage.removeItem(prefix + key),
    async listKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
    disableWrites() {
      isWritable = false;
    },
  };
}

/** Removes each entry, of any account, for which `isRetained` returns false. */
export async function eraseAccountEntries(
  isRetained: (entry: { userId: string; key: string }) => boolean,
): Promise<void> {
  const erasedKeys = (await AsyncStorage.getAllKeys()).filter(prefixedKey => {
    const [, userId, key] = ENTRY_PATTERN.exec(prefixedKey) ?? [];
    return userId !== undefined && key !== undefined && !isRetained({ userId, key });
  });
  await AsyncStorage.multiRemove(erasedKeys);
}
