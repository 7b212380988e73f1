import type { AuthProvider } from '../accounts/profileSchema.ts';
import type { ProfileService } from '../accounts/profileService.ts';
import type { Identity, User, UserStore } from '../accounts/userStore.ts';
import type { AppDependencies } from '../dependencies.ts';
import { ProblemError } from '../http/problems.ts';
import type { MagicLinkCredentials, Session } from './authSchemas.ts';
import type { MagicLinkStore } from './magicLinkStore.ts';
import { renderSignInEmail } from './renderSignInEmail.ts';
import type { SessionStore } from './sessionStore.ts';

export interface SignInService {
  sendMagicLink(email: string): Promise<void>;
  /** Signs in the owner of the proven address, creating the account on first use. */
  verifyMagicLink(credentials: MagicLinkCredentials): Session;
  /** Also records `authProvider` as the user's latest sign-in method. */
  startSession(user: User, authProvider: AuthProvider): Session;
}

interface SignInDependencies extends Pick<AppDependencies, 'mailer' | 'publicUrl' | 'rateLimits'> {
  magicLinks: MagicLinkStore;
  profiles: ProfileService;
  sessions: SessionStore;
  users: UserStore;
}

export function createSignInService(dependencies: SignInDependencies): SignInService {
  const { mailer, publicUrl, rateLimits, magicLinks, profiles, sessions, users } = dependencies;

  function startSession(user: User, authProvider: AuthProvider): Session {
    users.updateUser(user.id, { authProvider });
    return {
      sessionToken: sessions.createSession(user.id),
      profile: profiles.getProfile({ ...user, authProvider }),
    };
  }

  return {
    async sendMagicLink(email) {
      magicLinks.deleteStaleLinks();
      if (magicLinks.countRecentLinks(email) >= rateLimits.emailsPerAddress) {
        throw new ProblemError('rateLimited');
      }

      const user = users.findUserByIdentity({ provider: 'email', subject: email });
      const { token, code } = magicLinks.createLink(email, user?.id ?? null);
      const link = `${publicUrl}/auth/open?token=${token}`;
      try {
        await mailer.sendEmail({ to: email, ...renderSignInEmail(link, code) });
      } catch (cause) {
        // Otherwise the undelivered code would supersede one that the user did receive.
        magicLinks.expireLink(token);
        throw new ProblemError('mailUnavailable', { cause });
      }
    },

    verifyMagicLink(credentials) {
      const email =
        'token' in credentials
          ? magicLinks.consumeToken(credentials.token)
          : magicLinks.consumeCode(credentials.email, credentials.code);
      const identity: Identity = { provider: 'email', subject: email };
      const user = users.findUserByIdentity(identity) ?? users.createUser(identity, email);
      return startSession(user, 'email');
    },

    startSession,
  };
}
