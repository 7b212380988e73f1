import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { requestAppleCredentials } from '../requestAppleCredentials';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-nonce' }));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: jest.fn(), Error: { CANCELED: '1001' }, Operation: {}, Scope: {} },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: {},
    Scope: {},
  },
}));

const SETTINGS = { servicesId: 'com.lotlight.web', redirectUri: 'https://lotlight.test/callback' };

test('resolves to null when the iOS sheet is canceled', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest
    .mocked(appleAuth.performRequest)
    .mockRejectedValue(Object.assign(new Error(), { code: '1001' }));

  expect(await requestAppleCredentials(SETTINGS)).toBeNull();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('returns the token and code with the nonce that Apple was given', async () => {
    jest
      .mocked(appleAuthAndroid.signIn)
      .mockResolvedValue({ id_token: 'token', code: 'code', state: '' });

    const credentials = await requestAppleCredentials(SETTINGS);

    expect(credentials).toEqual({
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'random-nonce',
    });
    expect(appleAuthAndroid.configure).toHaveBeenCalledWith(
      expect.objectContaining({ nonce: 'random-nonce' }),
    );
  });

  test('resolves to null when the web flow is canceled', async () => {
    jest.mocked(appleAuthAndroid.signIn).mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));

    expect(await requestAppleCredentials(SETTINGS)).toBeNull();
  });

  test('rejects with providerDisabled without a Services ID', async () => {
    const request = requestAppleCredentials({ ...SETTINGS, servicesId: '' });

    await expect(request).rejects.toMatchObject({ code: 'providerDisabled' });
  });
});
