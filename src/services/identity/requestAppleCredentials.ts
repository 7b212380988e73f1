import {
  appleAuth,
  appleAuthAndroid,
  type AppleRequestResponse,
} from '@invertase/react-native-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { ApiError } from '../api/ApiError';
import type { AppleCredentials } from '../api/generated/schema';

interface WebFlowSettings {
  servicesId?: string;
  redirectUri: string;
}

type Authorization = Pick<AppleRequestResponse, 'identityToken' | 'authorizationCode'>;

async function authorizeOnIos(nonce: string): Promise<Authorization | null> {
  try {
    return await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonce,
    });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function authorizeOnAndroid(
  nonce: string,
  { servicesId, redirectUri }: WebFlowSettings,
): Promise<Authorization | null> {
  if (!servicesId) throw new ApiError('providerDisabled');
  appleAuthAndroid.configure({
    clientId: servicesId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce,
  });
  try {
    const response = await appleAuthAndroid.signIn();
    return { identityToken: response.id_token ?? null, authorizationCode: response.code };
  } catch (error) {
    // The Android module reports cancellation in `message`, not in `code`.
    if (error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  }
}

export async function requestAppleCredentials(
  webFlowSettings: WebFlowSettings,
): Promise<AppleCredentials | null> {
  const nonce = randomUUID();
  const authorization =
    Platform.OS === 'ios'
      ? await authorizeOnIos(nonce)
      : await authorizeOnAndroid(nonce, webFlowSettings);
  if (!authorization) return null;

  const { identityToken, authorizationCode } = authorization;
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple returned no identityToken or no authorizationCode');
  }
  return { identityToken, authorizationCode, nonce };
}
