import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStorage } from './SecureStorage';

const SERVICE = 'com.lotlight.app.session';

/** iOS keeps Keychain items when the app is deleted. This flag is deleted with the app. */
const HAS_SESSION_KEY = 'hasSession';

export const deviceSecureStorage: SecureStorage = {
  async readSession() {
    if ((await AsyncStorage.getItem(HAS_SESSION_KEY)) === null) return null;
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials
      ? { userId: credentials.username, sessionToken: credentials.password }
      : null;
  },
  async writeSession({ userId, sessionToken }) {
    await setGenericPassword(userId, sessionToken, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(HAS_SESSION_KEY, 'true');
  },
  async deleteSession() {
    await Promise.all([
      AsyncStorage.removeItem(HAS_SESSION_KEY),
      resetGenericPassword({ service: SERVICE }),
    ]);
  },
};
