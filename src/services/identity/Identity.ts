import type { AppleCredentials, GoogleCredentials } from '../api/generated/schema';

export type IdentityProvider = 'apple' | 'google';

/** Each function shows the provider's sign-in sheet, and resolves to null if the user cancels. */
export interface Identity {
  requestAppleCredentials: () => Promise<AppleCredentials | null>;
  requestGoogleCredentials: () => Promise<GoogleCredentials | null>;
}
