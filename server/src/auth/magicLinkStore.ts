import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, lte, type SQL } from 'drizzle-orm';
import { magicLinks } from '../database/appSchema/auth.ts';
import type { StoreDependencies } from '../dependencies.ts';
import { ProblemError } from '../http/problems.ts';
import { generateSixDigitCode, generateToken, hashSecret } from './secrets.ts';

export const LINK_LIFETIME_MINUTES = 15;
const MAX_FAILED_ATTEMPTS_PER_CODE = 5;
/** Within `RETENTION_HOURS`, so that requesting more emails does not allow more guesses. */
const MAX_FAILED_ATTEMPTS_PER_ADDRESS = 10;
const RETENTION_HOURS = 24;

export interface MagicLinkStore {
  createLink(email: string, userId: string | null): { token: string; code: string };
  /** Counts the links created for `email` in the last `LINK_LIFETIME_MINUTES`. */
  countRecentLinks(email: string): number;
  expireLink(token: string): void;
  /** Returns the address that `token` proves and deletes all its links, or throws a problem. */
  consumeToken(token: string): string;
  /** Like `consumeToken`. Only the newest code is accepted, so one guess tests one code. */
  consumeCode(email: string, code: string): string;
  deleteStaleLinks(): void;
}

type MagicLink = typeof magicLinks.$inferSelect;

export function buildStaleLinkFilter(now: Date): SQL {
  return lte(magicLinks.createdAt, subHours(now, RETENTION_HOURS).toISOString());
}

export function createMagicLinkStore({ appDatabase, clock }: StoreDependencies): MagicLinkStore {
  function listLinksSince(email: string, startTime: Date): MagicLink[] {
    return appDatabase
      .select()
      .from(magicLinks)
      .where(and(eq(magicLinks.email, email), gt(magicLinks.createdAt, startTime.toISOString())))
      .orderBy(desc(magicLinks.id))
      .all();
  }

  function isUnexpired(link: MagicLink): boolean {
    return link.expiresAt > clock().toISOString();
  }

  function deleteLinks(email: string): void {
    appDatabase.delete(magicLinks).where(eq(magicLinks.email, email)).run();
  }

  return {
    createLink(email, userId) {
      const token = generateToken();
      const code = generateSixDigitCode();
      const now = clock();
      appDatabase
        .insert(magicLinks)
        .values({
          tokenHash: hashSecret(token),
          codeHash: hashSecret(code),
          email,
          userId,
          createdAt: now.toISOString(),
          expiresAt: addMinutes(now, LINK_LIFETIME_MINUTES).toISOString(),
        })
        .run();
      return { token, code };
    },

    countRecentLinks(email) {
      return listLinksSince(email, subMinutes(clock(), LINK_LIFETIME_MINUTES)).length;
    },

    expireLink(token) {
      appDatabase
        .update(magicLinks)
        .set({ expiresAt: clock().toISOString() })
        .where(eq(magicLinks.tokenHash, hashSecret(token)))
        .run();
    },

    consumeToken(token) {
      const link = appDatabase
        .select()
        .from(magicLinks)
        .where(eq(magicLinks.tokenHash, hashSecret(token)))
        .get();
      if (!link || !isUnexpired(link)) throw new ProblemError('linkExpired');
      deleteLinks(link.email);
      return link.email;
    },

    consumeCode(email, code) {
      const links = listLinksSince(email, subHours(clock(), RETENTION_HOURS));
      const newestLink = links.find(isUnexpired);
      if (!newestLink) throw new ProblemError('linkExpired');

      const totalFailedAttempts = links.reduce((sum, link) => sum + link.failedAttemptCount, 0);
      if (
        newestLink.failedAttemptCount >= MAX_FAILED_ATTEMPTS_PER_CODE ||
        totalFailedAttempts >= MAX_FAILED_ATTEMPTS_PER_ADDRESS
      ) {
        throw new ProblemError('tooManyAttempts');
      }

      if (newestLink.codeHash !== hashSecret(code)) {
        appDatabase
          .update(magicLinks)
          .set({ failedAttemptCount: newestLink.failedAttemptCount + 1 })
          .where(eq(magicLinks.id, newestLink.id))
          .run();
        throw new ProblemError('codeIncorrect');
      }
      deleteLinks(email);
      return email;
    },

    deleteStaleLinks() {
      appDatabase.delete(magicLinks).where(buildStaleLinkFilter(clock())).run();
    },
  };
}
