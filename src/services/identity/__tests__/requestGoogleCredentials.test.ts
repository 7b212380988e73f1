import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';
import { requestGoogleCredentials } from '../requestGoogleCredentials';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };

test("returns the identity token and ends the SDK's own session", async () => {
  jest
    .mocked(GoogleSignin.signIn)
    .mockResolvedValue({ type: 'success', data: { idToken: 'token' } as User });

  expect(await requestGoogleCredentials(CLIENT_IDS)).toEqual({ identityToken: 'token' });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test('resolves to null when the sheet is canceled', async () => {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });

  expect(await requestGoogleCredentials(CLIENT_IDS)).toBeNull();
});

test.each(['webClientId', 'iosClientId'])(
  'rejects with providerDisabled without %s',
  async name => {
    const request = requestGoogleCredentials({ ...CLIENT_IDS, [name]: '' });

    await expect(request).rejects.toMatchObject({ code: 'providerDisabled' });
  },
);
