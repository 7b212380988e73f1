import type { Identity, User, UserStore } from '../accounts/userStore.ts';
import type { AppDependencies } from '../dependencies.ts';
import { ProblemError } from '../http/problems.ts';
import { createAppleTokenStore } from './appleTokenStore.ts';
import type { AppleCredentials, GoogleCredentials, Session } from './authSchemas.ts';
import { APPLE_CALLBACK_PATH, createAppleProvider } from './providers/appleProvider.ts';
import type { IdentityClaims } from './providers/createTokenVerifier.ts';
import { createGoogleVerifier, isEmailHostedByGoogle } from './providers/googleProvider.ts';
import type { SignInService } from './signInService.ts';

export interface ProviderSignInService {
  signInWithGoogle(credentials: GoogleCredentials): Promise<Session>;
  signInWithApple(credentials: AppleCredentials): Promise<Session>;
}

interface ProviderSignInDependencies extends Pick<
  AppDependencies,
  'appDatabase' | 'clock' | 'identity' | 'publicUrl'
> {
  signIn: SignInService;
  users: UserStore;
}

export function createProviderSignInService(
  dependencies: ProviderSignInDependencies,
): ProviderSignInService {
  const { clock, identity: settings, publicUrl, signIn, users } = dependencies;
  const verifyGoogleToken = settings.google && createGoogleVerifier(settings.google, clock);
  const apple = settings.apple && createAppleProvider(settings.apple, clock);
  const appleTokens = createAppleTokenStore(dependencies);

  /** Only an address that the provider proves can reach an account or be reserved for one. */
  function findOrCreateUser(provider: 'google' | 'apple', claims: IdentityClaims): User {
    const { subject, verifiedEmail } = claims;
    const providerIdentity: Identity = { provider, subject };
    const identities = [providerIdentity];
    if (verifiedEmail && (provider === 'apple' || isEmailHostedByGoogle(claims))) {
      identities.push({ provider: 'email', subject: verifiedEmail });
    }

    const user =
      identities.map(identity => users.findUserByIdentity(identity)).find(Boolean) ??
      users.createUser(providerIdentity, verifiedEmail);
    users.linkIdentities(user.id, identities);
    return user;
  }

  return {
    async signInWithGoogle({ identityToken, nonce }) {
      if (!verifyGoogleToken) {
        throw new ProblemError('providerDisabled', { detail: 'GOOGLE_CLIENT_IDS is not set' });
      }
      const claims = await verifyGoogleToken(identityToken, nonce);
      return signIn.startSession(findOrCreateUser('google', claims), 'google');
    },

    async signInWithApple(credentials) {
      if (!apple) {
        throw new ProblemError('providerDisabled', { detail: 'APPLE_SIGN_IN_KEY_PATH is not set' });
      }
      const grant = await apple.verifyCredentials(credentials, publicUrl + APPLE_CALLBACK_PATH);
      const user = findOrCreateUser('apple', grant);
      appleTokens.saveToken(user.id, grant);
      return signIn.startSession(user, 'apple');
    },
  };
}
