import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lte } from 'drizzle-orm';
import { LINK_LIFETIME_MINUTES } from '../auth/magicLinkStore.ts';
import { generateToken, hashSecret } from '../auth/secrets.ts';
import { deletionLinks } from '../database/appSchema/auth.ts';
import type { AppDependencies } from '../dependencies.ts';
import type { EmailContent } from '../mail/mailer.ts';
import { renderActionEmail } from '../mail/renderActionEmail.ts';
import type { UserStore } from './userStore.ts';

/** Lets a user without the app prove their address in order to delete their account. */
export interface DeletionLinkService {
  /** Emails one link per account of `email`, up to `rateLimits.emailsPerAddress` unexpired ones. */
  sendLinks(email: string): Promise<void>;
  findUserId(token: string): string | undefined;
}

function renderDeletionEmail(link: string): EmailContent {
  return renderActionEmail({
    subject: 'Delete your Lotlight account',
    introduction: `Open this link within ${LINK_LIFETIME_MINUTES} minutes to confirm.`,
    buttonLabel: 'Review and delete',
    link,
    footnote: "If you didn't ask for this, ignore this email and nothing will be deleted.",
  });
}

export function createDeletionLinkService(
  { appDatabase, clock, mailer, publicUrl, rateLimits }: AppDependencies,
  users: UserStore,
): DeletionLinkService {
  async function sendLink(userId: string, email: string): Promise<void> {
    const links = appDatabase
      .select()
      .from(deletionLinks)
      .where(eq(deletionLinks.userId, userId))
      .all();
    if (links.length >= rateLimits.emailsPerAddress) return;

    const token = generateToken();
    const expiresAt = addMinutes(clock(), LINK_LIFETIME_MINUTES).toISOString();
    appDatabase
      .insert(deletionLinks)
      .values({ tokenHash: hashSecret(token), userId, expiresAt })
      .run();
    const link = `${publicUrl}/delete-account/confirm?token=${token}`;
    await mailer.sendEmail({ to: email, ...renderDeletionEmail(link) });
  }

  return {
    async sendLinks(email) {
      const now = clock().toISOString();
      appDatabase.delete(deletionLinks).where(lte(deletionLinks.expiresAt, now)).run();
      for (const user of users.listUsersByEmail(email)) await sendLink(user.id, email);
    },

    findUserId(token) {
      const isUnexpired = gt(deletionLinks.expiresAt, clock().toISOString());
      return appDatabase
        .select()
        .from(deletionLinks)
        .where(and(eq(deletionLinks.tokenHash, hashSecret(token)), isUnexpired))
        .get()?.userId;
    },
  };
}
