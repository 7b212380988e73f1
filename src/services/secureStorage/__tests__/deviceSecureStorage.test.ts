import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceSecureStorage } from '../deviceSecureStorage';

let mockCredentials: { username: string; password: string } | false;

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async () => mockCredentials,
  setGenericPassword: async (username: string, password: string) => {
    mockCredentials = { username, password };
  },
  resetGenericPassword: async () => {
    mockCredentials = false;
  },
}));

const SESSION = { userId: 'user', sessionToken: 'token' };

beforeEach(() => deviceSecureStorage.writeSession(SESSION));

test('reads the session that it wrote', async () => {
  expect(await deviceSecureStorage.readSession()).toEqual(SESSION);
});

test('ignores a Keychain item from before the app was reinstalled', async () => {
  await AsyncStorage.clear();

  expect(await deviceSecureStorage.readSession()).toBeNull();
});

test('deleteSession removes the Keychain item', async () => {
  await deviceSecureStorage.deleteSession();

  expect(mockCredentials).toBe(false);
});
