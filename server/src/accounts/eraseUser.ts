import { and, eq, inArray, or } from 'drizzle-orm';
import { identities, users } from '../database/appSchema/accounts.ts';
import { magicLinks } from '../database/appSchema/auth.ts';
import type { Database } from '../database/openDatabase.ts';
import { runWithPragma } from '../database/runWithPragma.ts';

const CHECKPOINT_RETRY_DELAY_MS = 60_000;

/** The WAL holds earlier versions of the pages that `secure_delete` has overwritten. */
function truncateWriteAheadLog(database: Database): void {
  const connection = database.$client;
  if (!connection.open) return;

  // A reader in another process, such as a backup, blocks the truncation. Waiting for it would
  // stall every request, so the truncation is retried later instead.
  const isBusy = runWithPragma(
    connection,
    'busy_timeout',
    0,
    () => connection.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 1,
  );
  if (isBusy) setTimeout(() => truncateWriteAheadLog(database), CHECKPOINT_RETRY_DELAY_MS).unref();
}

/** Deletes the user's row, which cascades to every table with `ownerColumns`. */
export function eraseUser(appDatabase: Database, userId: string): void {
  const displayedEmail = appDatabase
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  const provenEmails = appDatabase
    .select({ email: identities.subject })
    .from(identities)
    .where(and(eq(identities.userId, userId), eq(identities.provider, 'email')));

  appDatabase.transaction(transaction => {
    // A link requested before the account existed has no `userId` to cascade from.
    transaction
      .delete(magicLinks)
      .where(or(inArray(magicLinks.email, displayedEmail), inArray(magicLinks.email, provenEmails)))
      .run();
    transaction.delete(users).where(eq(users.id, userId)).run();
  });
  truncateWriteAheadLog(appDatabase);
}
