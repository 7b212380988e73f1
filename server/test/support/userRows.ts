import { randomUUID } from 'node:crypto';
import { entitlements } from '../../src/database/appSchema/entitlements.ts';
import { savedReports } from '../../src/database/appSchema/saved.ts';
import { START_TIME, type TestServer } from './startTestServer.ts';

export function insertEntitlement(
  server: TestServer,
  userId: string,
  overrides: Partial<typeof entitlements.$inferInsert> = {},
) {
  server.appDatabase
    .insert(entitlements)
    .values({ id: randomUUID(), userId, tier: 'tier1', source: 'support', ...overrides })
    .run();
}

export function insertSavedReport(
  server: TestServer,
  userId: string,
  vin: string,
  label = 'Saved',
) {
  server.appDatabase
    .insert(savedReports)
    .values({ id: randomUUID(), userId, vin, label, createdAt: START_TIME })
    .run();
}
