import type { Identity } from './Identity';
import { requestAppleCredentials } from './requestAppleCredentials';
import { requestGoogleCredentials } from './requestGoogleCredentials';

export function createDeviceIdentity(apiUrl: string): Identity {
  return {
    requestAppleCredentials: () =>
      requestAppleCredentials({
        servicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
        redirectUri: `${apiUrl}/auth/apple/callback`,
      }),
    requestGoogleCredentials: () =>
      requestGoogleCredentials({
        webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
        iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      }),
  };
}
