import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStorage } from './SecureStorage';

const SERVICE = 'com.lotlight.app.session';

export const deviceSecureStorage: SecureStorage = {
  async readSession() {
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
  },
  async deleteSession() {
    await resetGenericPassword({ service: SERVICE });
  },
};
