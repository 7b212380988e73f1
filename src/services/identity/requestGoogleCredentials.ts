import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { ApiError } from '../api/ApiError';
import type { GoogleCredentials } from '../api/generated/schema';

interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

/** The credentials have no nonce, because this library cannot pass one to Google. */
export async function requestGoogleCredentials({
  webClientId,
  iosClientId,
}: GoogleClientIds): Promise<GoogleCredentials | null> {
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) {
    throw new ApiError('providerDisabled');
  }
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  // Otherwise the SDK keeps the profile on the device and skips the account chooser next time.
  await GoogleSignin.signOut();
  const { idToken } = response.data;
  if (!idToken) throw new Error('GoogleSignin.signIn returned no idToken');
  return { identityToken: idToken };
}
