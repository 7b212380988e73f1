import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from '../src/services/secureStorage/SecureStorage';

const STORAGE_KEY = 'dev:session';

export const fakeSecureStorage: SecureStorage = {
  readSession: async () => JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null'),
  writeSession: session => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  deleteSession: () => AsyncStorage.removeItem(STORAGE_KEY),
};
