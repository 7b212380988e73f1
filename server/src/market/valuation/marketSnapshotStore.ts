import { and, eq, sql } from 'drizzle-orm';
import { marketSnapshots } from '../../database/appSchema/marketSnapshots.ts';
import { runWithPragma } from '../../database/runWithPragma.ts';
import type { StoreDependencies } from '../../dependencies.ts';
import type { MarketSnapshot } from './marketSnapshot.ts';

interface SnapshotKey {
  vin: string;
  zip: string;
  /** A snapshot of sample listings is not found once real listings have replaced them. */
  isSample: boolean;
}

interface MarketSnapshotStore {
  /** Does not return an expired snapshot. */
  findSnapshot(key: SnapshotKey): MarketSnapshot | undefined;
  saveSnapshot(key: SnapshotKey, snapshot: MarketSnapshot): void;
}

export function createMarketSnapshotStore({
  appDatabase,
  clock,
}: StoreDependencies): MarketSnapshotStore {
  const vin = sql.placeholder('vin');
  const zip = sql.placeholder('zip');
  const selectRow = appDatabase
    .select()
    .from(marketSnapshots)
    .where(and(eq(marketSnapshots.vin, vin), eq(marketSnapshots.zip, zip)))
    .prepare();
  const upsertRow = appDatabase
    .insert(marketSnapshots)
    .values({
      vin,
      zip,
      isSample: sql.placeholder('isSample'),
      expiresAt: sql.placeholder('expiresAt'),
      document: sql.placeholder('document'),
    })
    .onConflictDoUpdate({
      target: [marketSnapshots.vin, marketSnapshots.zip],
      set: {
        isSample: sql`excluded.is_sample`,
        expiresAt: sql`excluded.expires_at`,
        document: sql`excluded.document`,
      },
    })
    .prepare();

  return {
    findSnapshot(key) {
      const row = selectRow.get({ ...key });
      return row?.isSample === key.isSample && row.expiresAt > clock() ? row.document : undefined;
    },

    saveSnapshot(key, document) {
      // A snapshot that a power loss undoes is built again, so its commit does not wait for the disk.
      runWithPragma(appDatabase.$client, 'synchronous', 'NORMAL', () =>
        upsertRow.run({ ...key, expiresAt: new Date(document.expiresAtMs), document }),
      );
    },
  };
}
